from kasrat.schemas.diet import DietGenerateRequest
from kasrat.schemas.foods import FoodCreateRequest
from kasrat.services.diet.custom_foods import create_custom_food
from kasrat.services.diet.drafts import sign_plan
from kasrat.services.diet.suggestions import generate_draft


def build_food_body(**fields):
    return {
        "name": "Nani's roti",
        "role": "bread",
        "kcal100": 300,
        "protein100": 10,
        "carb100": 55,
        "fat100": 4,
        "dietTags": ["vegan", "jain"],
        "allergens": ["gluten"],
        "portions": [{"unit": "roti", "grams": 40}],
    } | fields


def create_food(owner, **fields):
    return create_custom_food(owner, FoodCreateRequest.model_validate(build_food_body(**fields)))


def build_draft_body(*items, **fields):
    """Each item is (food id, unit, quantity)."""
    rows = [{"foodId": food_id, "unit": unit, "qty": qty} for food_id, unit, qty in items]
    return {
        "targets": {"kcal": 2200, "proteinG": 110},
        "meals": [{"name": "Lunch", "items": rows}],
    } | fields


def create_diet_draft(client):
    return generate_draft(client.coach, DietGenerateRequest(client_id=client.id))


def create_signed_diet_plan(client):
    draft = create_diet_draft(client)
    return sign_plan(client.coach, draft.id, draft.version)
