from uuid import UUID

from flask import Blueprint, Response

from kasrat.routes.support.authentication import get_current_user
from kasrat.routes.support.endpoint import declare_endpoint
from kasrat.routes.support.request_body import IMAGE_LIMIT
from kasrat.schemas.reports import (
    ReportBrandingRequest,
    ReportBrandingResponse,
    ReportCommentRequest,
    ReportCommentResponse,
    ReportLogoUploadRequest,
    ReportPeriodQuery,
)
from kasrat.services import report_settings, reports

blueprint = Blueprint("reports", __name__)


@blueprint.get("/reports/<uuid:client_id>.pdf")
@declare_endpoint()
def get_report_pdf(client_id: UUID, query: ReportPeriodQuery) -> Response:
    pdf = reports.create_report_pdf(get_current_user(), client_id, query)
    return Response(pdf, mimetype="application/pdf", headers={"Cache-Control": "no-store"})


@blueprint.get("/reports/<uuid:client_id>/comment")
@declare_endpoint()
def get_report_comment(client_id: UUID) -> ReportCommentResponse:
    return report_settings.get_comment(get_current_user(), client_id)


@blueprint.put("/reports/<uuid:client_id>/comment")
@declare_endpoint()
def save_report_comment(client_id: UUID, json: ReportCommentRequest) -> ReportCommentResponse:
    return report_settings.save_comment(get_current_user(), client_id, json.text)


@blueprint.get("/me/branding")
@declare_endpoint()
def get_report_branding() -> ReportBrandingResponse:
    return report_settings.get_branding(get_current_user())


@blueprint.put("/me/branding")
@declare_endpoint()
def save_report_branding(json: ReportBrandingRequest) -> ReportBrandingResponse:
    return report_settings.save_branding(get_current_user(), json)


@blueprint.put("/me/branding/logo")
@declare_endpoint(file_limit=IMAGE_LIMIT)
def save_report_logo(form: ReportLogoUploadRequest) -> ReportBrandingResponse:
    return report_settings.save_logo(get_current_user(), form.file.read())


@blueprint.delete("/me/branding/logo")
@declare_endpoint()
def delete_report_logo() -> ReportBrandingResponse:
    return report_settings.delete_logo(get_current_user())
