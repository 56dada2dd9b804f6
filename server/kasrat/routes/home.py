from flask import Blueprint

from kasrat.routes.support.authentication import get_current_user
from kasrat.routes.support.endpoint import declare_endpoint
from kasrat.schemas.activity import (
    ActivityListResponse,
    GettingStartedResponse,
    UnansweredNoteListResponse,
)
from kasrat.schemas.base import PageQuery
from kasrat.services import activity_feed, getting_started, unanswered_notes

blueprint = Blueprint("home", __name__)


@blueprint.get("/activity")
@declare_endpoint()
def list_activity(query: PageQuery) -> ActivityListResponse:
    return activity_feed.list_activity(get_current_user(), query.cursor)


@blueprint.get("/unanswered-notes")
@declare_endpoint()
def list_unanswered_notes() -> UnansweredNoteListResponse:
    return unanswered_notes.list_unanswered_notes(get_current_user())


@blueprint.get("/getting-started")
@declare_endpoint()
def get_getting_started() -> GettingStartedResponse:
    return getting_started.get_getting_started(get_current_user())
