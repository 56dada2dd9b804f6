"""An athlete's load at each whole percent, so that the builder shows loads without a request."""

from uuid import UUID

from kasrat.access.athletes import get_athlete_access
from kasrat.domain.loads import EMPTY_BAR_BY_UNIT, list_loads_by_percent
from kasrat.domain.units import KG_DECIMAL_COUNT, convert_to_kg, round_half_up
from kasrat.models.user import User
from kasrat.schemas.load_tables import LoadTableListResponse, LoadTableResponse
from kasrat.services.one_rep_maxes import resolve_one_rep_maxes


def list_load_tables(viewer: User, user_id: UUID) -> LoadTableListResponse:
    athlete = get_athlete_access(viewer, user_id).athlete
    return LoadTableListResponse(
        unit=athlete.units,
        empty_bar_kg=convert_to_kg(EMPTY_BAR_BY_UNIT[athlete.units], athlete.units),
        items=[
            LoadTableResponse(
                exercise_id=exercise_id,
                one_rep_max_kg=round_half_up(one_rep_max.kg, KG_DECIMAL_COUNT),
                source=one_rep_max.source,
                date=one_rep_max.date,
                loads_kg=list_loads_by_percent(one_rep_max.kg, athlete.units),
            )
            for exercise_id, one_rep_max in resolve_one_rep_maxes(athlete).items()
        ],
    )
