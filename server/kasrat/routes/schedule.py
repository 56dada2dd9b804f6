from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from kasrat.domain.enums import AppointmentOutcome
from kasrat.routes.support.authentication import get_current_user
from kasrat.routes.support.endpoint import declare_endpoint
from kasrat.schemas.schedule import (
    AppointmentCreateRequest,
    AppointmentListResponse,
    AppointmentOutcomeRequest,
    AppointmentRangeQuery,
    AppointmentResponse,
    AppointmentTimeRequest,
    AthleteNextAppointmentResponse,
    ClientScheduleResponse,
    NextAppointmentResponse,
    RecurrenceRequest,
    ScheduleRuleCreateRequest,
    ScheduleRuleResponse,
)
from kasrat.services import appointment_responses, appointments, schedule, schedule_rules

blueprint = Blueprint("schedule", __name__)


@blueprint.get("/appointments")
@declare_endpoint()
def list_appointments(query: AppointmentRangeQuery) -> AppointmentListResponse:
    return schedule.list_appointments(get_current_user(), query)


@blueprint.get("/appointments/next")
@declare_endpoint()
def get_next_coach_appointment() -> NextAppointmentResponse:
    return schedule.get_next_coach_appointment(get_current_user())


@blueprint.get("/me/next-appointment")
@declare_endpoint()
def get_next_athlete_appointment() -> AthleteNextAppointmentResponse:
    return schedule.get_next_athlete_appointment(get_current_user())


@blueprint.get("/clients/<uuid:client_id>/schedule")
@declare_endpoint()
def get_client_schedule(client_id: UUID) -> ClientScheduleResponse:
    return schedule.get_client_schedule(get_current_user(), client_id)


@blueprint.post("/appointments")
@declare_endpoint(status=HTTPStatus.CREATED)
def create_appointment(json: AppointmentCreateRequest) -> AppointmentResponse:
    return appointments.create_appointment(get_current_user(), json)


@blueprint.get("/appointments/<uuid:appointment_id>")
@declare_endpoint()
def get_appointment(appointment_id: UUID) -> AppointmentResponse:
    return appointment_responses.load_appointment(get_current_user(), appointment_id)


@blueprint.delete("/appointments/<uuid:appointment_id>")
@declare_endpoint()
def delete_appointment(appointment_id: UUID) -> None:
    appointments.delete_appointment(get_current_user(), appointment_id)


@blueprint.put("/appointments/<uuid:appointment_id>/outcome")
@declare_endpoint()
def set_appointment_outcome(
    appointment_id: UUID, json: AppointmentOutcomeRequest
) -> AppointmentResponse:
    outcome = AppointmentOutcome(json.outcome)
    return appointments.set_outcome(get_current_user(), appointment_id, outcome)


@blueprint.post("/appointments/<uuid:appointment_id>/reschedule")
@declare_endpoint()
def reschedule_appointment(
    appointment_id: UUID, json: AppointmentTimeRequest
) -> AppointmentResponse:
    return appointments.reschedule_appointment(get_current_user(), appointment_id, json)


@blueprint.post("/schedule-rules")
@declare_endpoint(status=HTTPStatus.CREATED)
def create_schedule_rule(json: ScheduleRuleCreateRequest) -> ScheduleRuleResponse:
    return schedule_rules.create_rule(get_current_user(), json)


@blueprint.put("/appointments/<uuid:appointment_id>/future")
@declare_endpoint()
def update_future_occurrences(
    appointment_id: UUID, json: RecurrenceRequest
) -> ScheduleRuleResponse:
    return schedule_rules.update_future_occurrences(get_current_user(), appointment_id, json)


@blueprint.delete("/appointments/<uuid:appointment_id>/future")
@declare_endpoint()
def delete_future_occurrences(appointment_id: UUID) -> None:
    schedule_rules.delete_future_occurrences(get_current_user(), appointment_id)
