from base64 import urlsafe_b64decode
from uuid import uuid4

from kasrat.models.base import Base
from kasrat.services.account_export import OMITTED_TABLE_NAMES, build_row_filters
from tests.support.check_in_factories import create_check_in, create_photo
from tests.support.factories import create_client, create_lifter
from tests.support.program_factories import create_draft, get_client_target
from tests.support.session_factories import log_session


def test_every_table_is_exported_or_deliberately_omitted(app):
    assert build_row_filters(uuid4()).keys() | OMITTED_TABLE_NAMES == Base.metadata.tables.keys()


def test_export_holds_only_the_users_own_sets(api, lifter_api):
    log_session(lifter_api, {"reps": 7})
    log_session(api.as_user(create_lifter()), {"reps": 3})

    assert [item["reps"] for item in lifter_api.get("/me/export.json").json["loggedSets"]] == [7]


def test_export_holds_the_photos(lifter, lifter_api):
    photo = create_photo(create_check_in(lifter))

    [exported_photo] = lifter_api.get("/me/export.json").json["checkInPhotos"]

    assert urlsafe_b64decode(exported_photo["content"]) == photo.content


def test_clients_export_omits_the_coachs_drafts_and_notes(api, lifter, lifter_api):
    client = create_client(user=lifter)
    create_draft(get_client_target(client))
    api.as_user(client.coach).post(f"/clients/{client.id}/notes", {"text": "Private"})

    export = lifter_api.get("/me/export.json").json

    assert (export["programs"], export["clientNotes"]) == ([], [])
