from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from kasrat.routes.support.authentication import get_current_user
from kasrat.routes.support.endpoint import declare_endpoint
from kasrat.schemas.load_tables import LoadTableListResponse
from kasrat.schemas.programs import (
    CreateProgramRequest,
    ProgramListQuery,
    ProgramListResponse,
    ProgramResponse,
    ProgramTargetRequest,
    ProgramWorkoutListResponse,
    PublishProgramRequest,
    SaveProgramRequest,
    StarterPlanListResponse,
)
from kasrat.services import (
    load_tables,
    program_drafts,
    program_publishing,
    program_queries,
    starter_plans,
)

blueprint = Blueprint("programs", __name__)


@blueprint.get("/programs")
@declare_endpoint()
def list_programs(query: ProgramListQuery) -> ProgramListResponse:
    return program_queries.list_programs(get_current_user(), query)


@blueprint.post("/programs")
@declare_endpoint(status=HTTPStatus.CREATED)
def create_program(json: CreateProgramRequest) -> ProgramResponse:
    return _build_response(program_drafts.create_program(get_current_user(), json, json).id)


@blueprint.get("/programs/<uuid:program_id>")
@declare_endpoint()
def get_program(program_id: UUID) -> ProgramResponse:
    return _build_response(program_id)


@blueprint.put("/programs/<uuid:program_id>")
@declare_endpoint()
def save_program(program_id: UUID, json: SaveProgramRequest) -> ProgramResponse:
    return _build_response(program_drafts.save_program(get_current_user(), program_id, json).id)


@blueprint.delete("/programs/<uuid:program_id>")
@declare_endpoint()
def delete_program_draft(program_id: UUID) -> None:
    program_drafts.delete_draft(get_current_user(), program_id)


@blueprint.post("/programs/<uuid:program_id>/publish")
@declare_endpoint()
def publish_program(program_id: UUID, json: PublishProgramRequest) -> ProgramResponse:
    program = program_publishing.publish_program(get_current_user(), program_id, json)
    return _build_response(program.id)


@blueprint.post("/programs/<uuid:program_id>/revise")
@declare_endpoint()
def revise_program(program_id: UUID) -> ProgramResponse:
    return _build_response(program_drafts.revise_program(get_current_user(), program_id).id)


@blueprint.post("/programs/<uuid:program_id>/archive")
@declare_endpoint()
def archive_program(program_id: UUID) -> ProgramResponse:
    return _build_response(program_publishing.archive_program(get_current_user(), program_id).id)


@blueprint.post("/programs/<uuid:program_id>/copy")
@declare_endpoint(status=HTTPStatus.CREATED)
def copy_program(program_id: UUID, json: ProgramTargetRequest) -> ProgramResponse:
    return _build_response(program_drafts.copy_program(get_current_user(), program_id, json).id)


@blueprint.get("/programs/<uuid:program_id>/workouts")
@declare_endpoint()
def list_program_workouts(program_id: UUID) -> ProgramWorkoutListResponse:
    return program_queries.list_program_workouts(get_current_user(), program_id)


@blueprint.get("/starter-plans")
@declare_endpoint()
def list_starter_plans() -> StarterPlanListResponse:
    return starter_plans.list_starter_plans()


@blueprint.post("/starter-plans/<plan_id>/copy")
@declare_endpoint(status=HTTPStatus.CREATED)
def copy_starter_plan(plan_id: str, json: ProgramTargetRequest) -> ProgramResponse:
    return _build_response(starter_plans.copy_starter_plan(get_current_user(), plan_id, json).id)


@blueprint.get("/users/<uuid:user_id>/load-tables")
@declare_endpoint()
def list_load_tables(user_id: UUID) -> LoadTableListResponse:
    return load_tables.list_load_tables(get_current_user(), user_id)


def _build_response(program_id: UUID) -> ProgramResponse:
    return program_queries.get_program(get_current_user(), program_id)
