from kasrat.models.history_import import HistoryImport
from tests.access.table import AccessRow, Call, build_shared_row
from tests.imports.samples import HEVY_KG, build_form
from tests.support.factories import save_row


def arrange_upload(_client):
    return Call(options={"data": build_form(HEVY_KG)})


def arrange_import(client):
    history_import = HistoryImport(
        user_id=client.user_id,
        file_name="log.csv",
        workout_count=0,
        set_count=0,
        created_exercise_ids=[],
    )
    return Call({"import_id": save_row(history_import).id})


ROWS = [
    build_shared_row("POST", "/imports/preview", arrange_upload),
    build_shared_row("POST", "/imports", arrange_upload),
    build_shared_row("GET", "/imports"),
    AccessRow("DELETE", "/imports/<uuid:import_id>", arrange_import, owner_status=204),
]
