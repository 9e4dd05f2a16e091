"""The application factory."""

from importlib import import_module
from pathlib import Path
from traceback import format_tb
from typing import Any

from flask import Response, request
from flask_migrate import Migrate
from flask_openapi3 import Info, OpenAPI
from werkzeug.middleware.proxy_fix import ProxyFix

from plana.access_log import record_route
from plana.auth.access import enforce_access_rule, jwt_manager
from plana.blueprint import BEARER_SCHEME
from plana.database import db
from plana.errors import ErrorBody, build_validation_response, check_json_body, register_error_handlers
from plana.mail.delivery import mail
from plana.response_headers import add_response_headers
from plana.schemas import Schema
from plana.settings import Settings
from plana.website.routes import serve_assets
from plana.worker import run_worker

PACKAGE_DIRECTORY = Path(__file__).parent


class Application(OpenAPI):
    def make_response(self, rv: Any) -> Response:
        """Let a view return a Schema for 200, or None for 204."""
        if isinstance(rv, Schema):
            return Response(rv.model_dump_json(), mimetype="application/json")
        if rv is None:
            return Response(status=204)
        return super().make_response(rv)

    def dispatch_request(self) -> Response:
        """Commit after the view returns and before the response is sent. An exception discards the transaction."""
        response = self.make_response(super().dispatch_request())
        db.session.commit()
        return response

    def log_exception(self, exc_info: Any) -> None:
        """Log the class and the traceback of an unhandled exception. Its message can quote a user's text."""
        error_class, _, traceback = exc_info
        self.logger.error("%s raised %s\n%s", request.endpoint, error_class.__name__, "".join(format_tb(traceback)))


def register_resources(app: Application) -> None:
    """Register the `blueprint` of each plana/<resource>/routes.py."""
    for routes_path in sorted(PACKAGE_DIRECTORY.glob("*/routes.py")):
        app.register_api(import_module(f"plana.{routes_path.parent.name}.routes").blueprint)


def create_app(settings: Settings | None = None) -> Application:
    settings = settings or Settings()
    app = Application(
        "plana",
        info=Info(title="Plana API", version="1.1.0"),
        security_schemes={BEARER_SCHEME: {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}},
        validation_error_model=ErrorBody,
        validation_error_callback=build_validation_response,
        doc_ui=False,
        static_folder=None,
        template_folder="mail/templates",
    )
    app.config.update(settings.build_flask_config(), PROVIDE_AUTOMATIC_OPTIONS=False)

    db.init_app(app)
    Migrate(app, db, directory=str(PACKAGE_DIRECTORY.parent / "migrations"), render_as_batch=False)
    jwt_manager.init_app(app)
    mail.init_app(app)

    app.before_request(record_route)
    app.before_request(enforce_access_rule)
    app.before_request(check_json_body)
    app.after_request(add_response_headers)
    register_error_handlers(app)
    register_resources(app)
    serve_assets(app, settings)
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=settings.trusted_proxy_count
    )
    app.cli.add_command(run_worker)
    return app
