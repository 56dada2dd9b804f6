"""The exercises that a user can browse and pick."""

from collections import Counter
from functools import cache
from uuid import UUID

from sqlalchemy import cast, func, select, union
from sqlalchemy.dialects.postgresql import JSONB, JSONPATH

from kasrat.access.athletes import get_athlete_access
from kasrat.catalog.exercise_catalog import CatalogExercise, load_exercise_catalog
from kasrat.domain.enums import ClientStatus, Muscle, Role
from kasrat.domain.exercise_search import build_search_terms, matches_query, split_words
from kasrat.models.base import db
from kasrat.models.client import Client
from kasrat.models.exercise import Exercise, ExerciseGrant
from kasrat.models.exercise_result import AthleteExerciseStats, ExerciseResult
from kasrat.models.one_rep_max import OneRM
from kasrat.models.program import Program
from kasrat.models.user import User
from kasrat.schemas.exercises import ExerciseListResponse, ExerciseResponse, RecentExercisesResponse

MAX_RECENT_EXERCISE_COUNT = 24
RECENT_PROGRAM_COUNT = 2
FIRST_WEEK_EXERCISE_IDS_PATH = "$[*] ? (@.week == 1).exercises[*].exerciseId"


def list_exercises(viewer: User, query: str) -> ExerciseListResponse:
    items = [*_list_custom_exercises(viewer), *_list_catalog_exercises()]
    if query_words := split_words(query):
        items = [
            item
            for item in items
            if item.is_selectable and matches_query(item.search_terms, query_words)
        ]
    return ExerciseListResponse(items=items)


def list_recent_exercises(viewer: User, user_id: UUID) -> RecentExercisesResponse:
    """Return what the athlete logged last, then what the viewer's latest programs prescribe."""
    athlete = get_athlete_access(viewer, user_id).athlete
    logged_ids = db.session.scalars(
        select(AthleteExerciseStats.exercise_id)
        .join(AthleteExerciseStats.latest_result)
        .where(AthleteExerciseStats.user_id == athlete.id)
        .order_by(ExerciseResult.started_at.desc(), ExerciseResult.exercise_id)
        .limit(MAX_RECENT_EXERCISE_COUNT)
    ).all()
    path = cast(FIRST_WEEK_EXERCISE_IDS_PATH, JSONPATH)
    id_lists = db.session.scalars(
        select(func.jsonb_path_query_array(Program.days, path, type_=JSONB))
        .where(Program.owner_id == viewer.id)
        .order_by(Program.created_at.desc())
        .limit(RECENT_PROGRAM_COUNT)
    )
    exercise_ids = dict.fromkeys([*logged_ids, *(item for ids in id_lists for item in ids)])
    return RecentExercisesResponse(exercise_ids=list(exercise_ids)[:MAX_RECENT_EXERCISE_COUNT])


def build_exercise_response(
    exercise: Exercise | CatalogExercise, *, is_selectable: bool = True
) -> ExerciseResponse:
    response = ExerciseResponse.model_validate(exercise)
    response.is_selectable = is_selectable
    response.search_terms = build_search_terms(
        (exercise.name, *exercise.aliases), exercise.primary_muscle, exercise.equipment
    )
    return response


@cache
def _list_catalog_exercises() -> list[ExerciseResponse]:
    """Interleave the muscles, so that the most common exercise of each comes first."""
    catalog = load_exercise_catalog()
    totals = Counter(exercise.primary_muscle for exercise in catalog)
    positions: Counter[Muscle] = Counter()
    rank_by_id = {}
    for exercise in catalog:
        muscle = exercise.primary_muscle
        positions[muscle] += 1
        rank_by_id[exercise.id] = positions[muscle] / totals[muscle]
    ranked_exercises = sorted(catalog, key=lambda exercise: rank_by_id[exercise.id])
    return [build_exercise_response(exercise) for exercise in ranked_exercises]


def _list_custom_exercises(viewer: User) -> list[ExerciseResponse]:
    granted_ids = select(ExerciseGrant.exercise_id).where(ExerciseGrant.user_id == viewer.id)
    id_queries = [select(Exercise.id).where(Exercise.owner_id == viewer.id), granted_ids]
    if viewer.role is Role.TRAINER:
        # A coach sees a client's workouts and 1RMs, and so needs the exercises that they name.
        id_queries += [
            select(model.exercise_id)
            .join(Client, Client.user_id == model.user_id)
            .where(Client.coach_id == viewer.id, Client.status == ClientStatus.ACTIVE)
            for model in (AthleteExerciseStats, OneRM)
        ]
    rows = db.session.execute(
        select(Exercise, Exercise.id.in_(granted_ids))
        .where(Exercise.id.in_(union(*id_queries)), ~Exercise.vetted)
        .order_by(func.lower(Exercise.name))
    )
    return [
        build_exercise_response(
            exercise,
            is_selectable=not exercise.deleted_at
            and (is_granted or exercise.owner_id == viewer.id),
        )
        for exercise, is_granted in rows
    ]
