from decimal import Decimal

from dev.sample_data.people import SamplePeople
from kasrat.domain.diet.foods import FoodRole, PortionUnit
from kasrat.domain.enums import Allergen, DietType
from kasrat.schemas.diet import DietGenerateRequest
from kasrat.schemas.foods import FoodCreateRequest, FoodPortion
from kasrat.services.diet.custom_foods import create_custom_food
from kasrat.services.diet.drafts import sign_plan
from kasrat.services.diet.suggestions import generate_draft
from kasrat.services.health_screen import get_required_intake

CONFIRMED_FOOD_IDS = {
    "kabir": ["roti", "rice", "rajma", "chicken-curry", "boiled-egg", "aloo-paratha", "banana"],
    "priya": ["besan-chilla", "curd", "roti", "toor-dal", "palak-paneer", "papaya"],
    "rohan": ["methi-thepla", "gujarati-dal", "khakhra", "chaas", "roti"],
    "divya": ["idli", "sambar", "rice", "beans-poriyal"],
}
SIGNED_PLAN_CLIENT_KEYS = ("kabir", "rohan")


def add_sample_data(people: SamplePeople) -> None:
    for key, food_ids in CONFIRMED_FOOD_IDS.items():
        get_required_intake(people.athletes[key].id).confirmed_food_ids = food_ids
    create_custom_food(
        people.coach,
        FoodCreateRequest(
            name="Homemade sattu laddoo",
            role=FoodRole.SNACK,
            kcal100=Decimal(420),
            protein100=Decimal(15),
            carb100=Decimal(58),
            fat100=Decimal(14),
            diet_tags=[DietType.JAIN],
            allergens=[Allergen.MILK],
            portions=[FoodPortion(unit=PortionUnit.PIECE, grams=Decimal(30))],
        ),
    )
    for key in SIGNED_PLAN_CLIENT_KEYS:
        draft = generate_draft(people.coach, DietGenerateRequest(client_id=people.clients[key].id))
        sign_plan(people.coach, draft.id, draft.version)
