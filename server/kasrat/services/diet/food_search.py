from typing import Any

from sqlalchemy import ColumnElement, and_, false, func, select

from kasrat.access.clients import get_client_for_coach
from kasrat.access.foods import build_food_visibility_filter
from kasrat.domain.diet.preferences import JAIN_VARIANT_ID_SUFFIX, FoodPreferences
from kasrat.domain.diet.search import split_search_terms
from kasrat.domain.enums import Allergen, DietType
from kasrat.models.base import db
from kasrat.models.food import Food
from kasrat.models.user import User
from kasrat.schemas.foods import FoodListQuery, FoodListResponse, FoodOrigin, FoodResponse
from kasrat.services.diet.profiles import build_preferences, find_client_intake

PAGE_SIZE = 80
BASE_FOOD_ID = func.regexp_replace(Food.id, f"{JAIN_VARIANT_ID_SUFFIX}$", "")


def list_foods(user: User, query: FoodListQuery) -> FoodListResponse:
    terms = split_search_terms(query.query)
    preferences = _get_preferences(user, query)
    offset = int(query.cursor)
    statement = (
        select(Food)
        .where(build_food_visibility_filter(user), Food.deleted_at.is_(None))
        .where(*_build_query_filters(query, terms), *_build_preference_filters(preferences))
        .order_by(*_build_ordering(terms, preferences), Food.sort_index, Food.name, Food.id)
        .offset(offset)
        .limit(PAGE_SIZE + 1)
    )
    # Jain variants would double most results, so they appear only where they are asked for.
    if preferences.diet_type is not DietType.JAIN and "jain" not in terms and not query.ids:
        statement = statement.where(~Food.id.endswith(JAIN_VARIANT_ID_SUFFIX))
    foods = db.session.scalars(statement).all()
    return FoodListResponse(
        items=[FoodResponse.model_validate(food) for food in foods[:PAGE_SIZE]],
        next_cursor=str(offset + PAGE_SIZE) if len(foods) > PAGE_SIZE else None,
    )


def _get_preferences(user: User, query: FoodListQuery) -> FoodPreferences:
    if query.client_id:
        return build_preferences(find_client_intake(get_client_for_coach(user, query.client_id)))
    allergens = frozenset(Allergen(name) for name in query.allergens.split(",") if name)
    return FoodPreferences(query.diet_type or DietType.NONVEG, allergens)


def _build_query_filters(query: FoodListQuery, terms: list[str]) -> list[ColumnElement[bool]]:
    filters = [Food.search_terms.contains(f" {term}") for term in terms]
    if query.query and not terms:
        filters.append(false())
    if query.role:
        filters.append(Food.role == query.role)
    if query.origin:
        is_custom = Food.owner_id.is_not(None)
        filters.append(is_custom if query.origin is FoodOrigin.CUSTOM else ~is_custom)
    if query.daily_cuisine:
        filters.append(Food.daily_cuisines.contains([query.daily_cuisine]))
    if query.ids:
        filters.append(Food.id.in_(query.ids.split(",")))
    return filters


def _build_preference_filters(preferences: FoodPreferences) -> list[ColumnElement[bool]]:
    filters = [Food.diet_tags.contains([preferences.diet_type])]
    if preferences.allergens:
        filters.append(~Food.allergens.overlap(sorted(preferences.allergens)))
    if excluded_ids := preferences.excluded_food_ids:
        filters += [Food.id.not_in(excluded_ids), BASE_FOOD_ID.not_in(excluded_ids)]
    return filters


def _build_ordering(terms: list[str], preferences: FoodPreferences) -> list[ColumnElement[Any]]:
    """Order by whole words of the name, then of an alias, then by the shorter name."""
    if not terms:
        confirmed_ids = preferences.confirmed_food_ids
        return [Food.id.in_(confirmed_ids).desc()] if confirmed_ids else []
    return [
        and_(*(Food.name_terms.contains(f" {term} ") for term in terms)).desc(),
        and_(*(Food.search_terms.contains(f" {term} ") for term in terms)).desc(),
        and_(*(Food.name_terms.contains(f" {term}") for term in terms)).desc(),
        Food.name_word_count.asc(),
    ]
