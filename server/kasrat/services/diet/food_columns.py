from collections.abc import Sequence
from typing import Any

from kasrat.catalog.foods.loader import load_synonyms
from kasrat.domain.diet.search import build_search_text, split_search_terms
from kasrat.schemas.foods import FoodSnapshot


def build_food_columns(food: FoodSnapshot, aliases: Sequence[str]) -> dict[str, Any]:
    """Return the columns of a `foods` row, with its search terms."""
    synonyms = load_synonyms()
    return dict(food) | {
        "portions": [portion.dump_document() for portion in food.portions],
        "name_terms": build_search_text([food.name], synonyms),
        "search_terms": build_search_text([food.name, *aliases], synonyms),
        "name_word_count": len(split_search_terms(food.name)),
    }
