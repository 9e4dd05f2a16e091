"""The built website, served under /app/, and the files that associate it with the phone app."""

from wsgiref.headers import Headers

from flask import Flask, Response, abort, redirect, send_from_directory
from flask.typing import ResponseReturnValue
from whitenoise import WhiteNoise

from plana.auth.access import allow_anonymous
from plana.core.blueprint import create_blueprint
from plana.core.response_headers import SECURITY_HEADERS
from plana.core.settings import Settings, get_settings
from plana.website.app_association import build_android_association, build_apple_association

blueprint = create_blueprint("website")


@blueprint.route("/")
@allow_anonymous
def redirect_to_website() -> ResponseReturnValue:
    return redirect("/app/")


@blueprint.route("/app/", defaults={"screen_path": ""})
@blueprint.route("/app/<path:screen_path>")
@allow_anonymous
def get_page(screen_path: str) -> Response:
    """Return the same page for every `screen_path`. The app resolves the path to a screen."""
    file_name = screen_path if screen_path.startswith("assets/") else "index.html"
    return send_from_directory(get_settings().website_directory, file_name)


@blueprint.route("/.well-known/apple-app-site-association")
@allow_anonymous
def get_apple_association() -> ResponseReturnValue:
    team_id = get_settings().apple_team_id
    if team_id is None:
        abort(404)
    return build_apple_association(team_id)


@blueprint.route("/.well-known/assetlinks.json")
@allow_anonymous
def get_android_association() -> ResponseReturnValue:
    fingerprints = get_settings().android_certificate_fingerprints
    if fingerprints is None:
        abort(404)
    return build_android_association(fingerprints.split(","))


def add_asset_headers(headers: Headers, _path: str, _url: str) -> None:
    for name, value in SECURITY_HEADERS.items():
        headers[name] = value


def serve_assets(app: Flask, settings: Settings) -> None:
    """Serve the precompressed assets. Their file names contain a content hash, so they are cached indefinitely."""
    assets_directory = settings.website_directory / "assets"
    if assets_directory.is_dir():
        app.wsgi_app = WhiteNoise(  # type: ignore[method-assign]
            app.wsgi_app,
            root=assets_directory,
            prefix="/app/assets/",
            immutable_file_test=".",
            add_headers_function=add_asset_headers,
        )
