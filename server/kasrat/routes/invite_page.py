from http import HTTPStatus

from flask import Blueprint, Response, jsonify, render_template

from kasrat.routes.support.authentication import allow_anonymous
from kasrat.services import invite_links

blueprint = Blueprint("invite_page", __name__)


@blueprint.get("/invite/<code>")
@allow_anonymous
def show_invite_page(code: str) -> tuple[str, HTTPStatus]:
    page = invite_links.build_invite_page(code)
    if page is None:
        return render_template("public/invite_invalid.html"), HTTPStatus.NOT_FOUND
    return render_template("public/invite.html", page=page), HTTPStatus.OK


@blueprint.get("/.well-known/assetlinks.json")
@allow_anonymous
def get_android_asset_links() -> Response:
    return jsonify(invite_links.build_android_asset_links())


@blueprint.get("/.well-known/apple-app-site-association")
@allow_anonymous
def get_apple_site_association() -> Response:
    return jsonify(invite_links.build_apple_site_association())
