"""The public pages that the app stores require."""

from flask import Blueprint, render_template

from kasrat.config import get_settings
from kasrat.routes.support.authentication import allow_anonymous

blueprint = Blueprint("legal_pages", __name__)


@blueprint.get("/privacy")
@allow_anonymous
def show_privacy_page() -> str:
    return render_template("public/privacy.html", support_email=get_settings().support_email)


@blueprint.get("/delete-account")
@allow_anonymous
def show_account_deletion_page() -> str:
    return render_template("public/delete_account.html")
