from uuid import uuid4

from kasrat.domain.enums import Equipment, LoadType, Muscle
from kasrat.models.exercise import Exercise
from tests.support.factories import save_row


def build_exercise_body(**fields):
    return {"name": "Sandbag toss", "primaryMuscle": "glutes", "equipment": "other"} | fields


def create_custom_exercise(owner, **columns):
    defaults = {
        "id": str(uuid4()),
        "owner_id": owner.id,
        "name": "Sandbag toss",
        "primary_muscle": Muscle.GLUTES,
        "equipment": Equipment.OTHER,
        "load_type": LoadType.WEIGHT,
    }
    return save_row(Exercise(**defaults | columns))
