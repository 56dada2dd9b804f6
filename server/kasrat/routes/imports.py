from uuid import UUID

from flask import Blueprint

from kasrat.routes.support.authentication import get_current_user
from kasrat.routes.support.endpoint import declare_endpoint
from kasrat.routes.support.request_body import IMPORT_LIMIT
from kasrat.schemas.imports import (
    HistoryImportListResponse,
    ImportPreviewResponse,
    ImportRequest,
    ImportResultResponse,
)
from kasrat.services import import_planning, imports

blueprint = Blueprint("imports", __name__)


@blueprint.post("/imports/preview")
@declare_endpoint(file_limit=IMPORT_LIMIT)
def preview_import(form: ImportRequest) -> ImportPreviewResponse:
    return import_planning.preview_import(get_current_user(), form)


@blueprint.post("/imports")
@declare_endpoint(file_limit=IMPORT_LIMIT)
def import_log(form: ImportRequest) -> ImportResultResponse:
    return imports.import_log(get_current_user(), form)


@blueprint.get("/imports")
@declare_endpoint()
def list_imports() -> HistoryImportListResponse:
    return imports.list_imports(get_current_user())


@blueprint.delete("/imports/<uuid:import_id>")
@declare_endpoint()
def undo_import(import_id: UUID) -> None:
    imports.undo_import(get_current_user(), import_id)
