"""Taking an account's data out, and deleting the account."""

from io import BytesIO

from flask import Blueprint, Response, send_file, stream_with_context

from kasrat.routes.support.authentication import get_current_user
from kasrat.routes.support.endpoint import declare_endpoint
from kasrat.services import account_deletion, account_export, log_export

blueprint = Blueprint("account", __name__)


@blueprint.get("/me/export.csv")
@declare_endpoint()
def export_log() -> Response:
    content = BytesIO(log_export.export_log(get_current_user()))
    return send_file(content, "text/csv", as_attachment=True, download_name="kasrat-log.csv")


@blueprint.get("/me/export.json")
@declare_endpoint()
def export_account() -> Response:
    return Response(
        stream_with_context(account_export.stream_account_export(get_current_user().id)),
        mimetype="application/json",
        headers={"Content-Disposition": "attachment; filename=kasrat-account.json"},
    )


@blueprint.delete("/me")
@declare_endpoint()
def delete_account() -> None:
    account_deletion.delete_account(get_current_user())
