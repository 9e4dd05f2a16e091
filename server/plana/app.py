"""The application factory."""

from pathlib import Path
from traceback import format_tb
from typing import Any

from flask import Response, request
from flask_migrate import Migrate
from flask_openapi3 import Info, OpenAPI
from pydantic_core import to_json
from werkzeug.middleware.proxy_fix import ProxyFix

from plana.announcements.routes import blueprint as announcements_blueprint
from plana.attestations.routes import blueprint as signed_logs_blueprint
from plana.attestations.staff_routes import blueprint as sign_off_blueprint
from plana.auth.access import enforce_access_rule, find_write_rule, jwt_manager
from plana.auth.caller import get_caller
from plana.auth.lock.routes import blueprint as lock_blueprint
from plana.auth.routes import blueprint as auth_blueprint
from plana.core.access_log import record_route
from plana.core.blueprint import BEARER_SCHEME
from plana.core.database import db
from plana.core.errors import ErrorBody, build_validation_response, check_json_body, register_error_handlers
from plana.core.idempotency.service import IDEMPOTENCY_HEADER, run_view_once
from plana.core.mail.delivery import mail
from plana.core.response_headers import add_response_headers
from plana.core.schemas import Schema
from plana.core.settings import Settings
from plana.core.timeouts import register_request_timeouts
from plana.enrollment.accounts.routes import blueprint as accounts_blueprint
from plana.enrollment.admin_programs.commands import program_commands
from plana.enrollment.admin_programs.routes import blueprint as admin_programs_blueprint
from plana.enrollment.email_attendings.routes import blueprint as email_attendings_blueprint
from plana.enrollment.faculty.routes import blueprint as faculty_blueprint
from plana.enrollment.invitations.routes import blueprint as invitations_blueprint
from plana.enrollment.join_requests.routes import blueprint as join_requests_blueprint
from plana.enrollment.locations.routes import blueprint as locations_blueprint
from plana.enrollment.members.routes import blueprint as members_blueprint
from plana.enrollment.program_requests.routes import blueprint as program_requests_blueprint
from plana.enrollment.programs.routes import blueprint as programs_blueprint
from plana.enrollment.requirements.routes import blueprint as requirements_blueprint
from plana.feedback.attendings.routes import blueprint as attendings_blueprint
from plana.feedback.review.routes import blueprint as feedback_review_blueprint
from plana.feedback.routes import blueprint as feedback_blueprint
from plana.feedback.subscriptions.routes import blueprint as subscriptions_blueprint
from plana.health.routes import blueprint as health_blueprint
from plana.logbook.caller_lock import authorize_write_under_lock
from plana.logbook.catalog.routes import blueprint as catalog_blueprint
from plana.notifications.routes import blueprint as notifications_blueprint
from plana.oversight.leaves.routes import blueprint as leaves_blueprint
from plana.oversight.routes import blueprint as oversight_blueprint
from plana.privacy.link_routes import blueprint as privacy_links_blueprint
from plana.privacy.routes import blueprint as privacy_blueprint
from plana.restore.commands import sync_commands
from plana.scores.routes import blueprint as scores_blueprint
from plana.sync.routes import blueprint as sync_blueprint
from plana.website.routes import blueprint as website_blueprint
from plana.website.routes import serve_assets
from plana.worker import run_worker

PACKAGE_DIRECTORY = Path(__file__).parent
API_DESCRIPTION = (
    f"Any write accepts a random UUID in the `{IDEMPOTENCY_HEADER}` header. "
    "For a day, repeating a successful request with the same key returns its response and changes nothing."
)

BLUEPRINTS = [
    accounts_blueprint,
    admin_programs_blueprint,
    announcements_blueprint,
    attendings_blueprint,
    auth_blueprint,
    catalog_blueprint,
    faculty_blueprint,
    email_attendings_blueprint,
    feedback_blueprint,
    feedback_review_blueprint,
    health_blueprint,
    invitations_blueprint,
    join_requests_blueprint,
    leaves_blueprint,
    locations_blueprint,
    lock_blueprint,
    members_blueprint,
    notifications_blueprint,
    oversight_blueprint,
    privacy_blueprint,
    program_requests_blueprint,
    privacy_links_blueprint,
    programs_blueprint,
    requirements_blueprint,
    scores_blueprint,
    sign_off_blueprint,
    signed_logs_blueprint,
    subscriptions_blueprint,
    sync_blueprint,
    website_blueprint,
]


class Application(OpenAPI):
    def make_response(self, rv: Any) -> Response:
        """Let a view return a Schema or a dict for 200, or None for 204."""
        if isinstance(rv, Schema | dict):
            return Response(to_json(rv), mimetype="application/json")
        if rv is None:
            return Response(status=204)
        return super().make_response(rv)

    def run_view(self) -> Response:
        return self.make_response(super().dispatch_request())

    def dispatch_request(self) -> Response:
        """Commit after the view returns and before the response is sent. An exception discards the transaction."""
        write_rule = find_write_rule()
        if write_rule and IDEMPOTENCY_HEADER in request.headers:
            response = run_view_once(self.run_view, None if write_rule.is_anonymous else get_caller().user.id)
        else:
            response = self.run_view()
        db.session.commit()
        return response

    def log_exception(self, exc_info: Any) -> None:
        """Log the class and the traceback of an unhandled exception. Its message can quote a user's text."""
        error_class, _, traceback = exc_info
        self.logger.error("%s raised %s\n%s", request.endpoint, error_class.__name__, "".join(format_tb(traceback)))


def create_app(settings: Settings | None = None) -> Application:
    settings = settings or Settings()
    app = Application(
        "plana",
        info=Info(title="Plana API", description=API_DESCRIPTION, version="1.4.1"),
        security_schemes={BEARER_SCHEME: {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}},
        validation_error_model=ErrorBody,
        validation_error_callback=build_validation_response,
        doc_ui=False,
        static_folder=None,
        template_folder="core/mail/templates",
    )
    app.config.update(settings.build_flask_config(), PROVIDE_AUTOMATIC_OPTIONS=False)

    db.init_app(app)
    register_request_timeouts(app)
    Migrate(app, db, directory=str(PACKAGE_DIRECTORY.parent / "migrations"), render_as_batch=False)
    jwt_manager.init_app(app)
    mail.init_app(app)

    app.before_request(record_route)
    app.before_request(enforce_access_rule)
    # This hook reads the body, so a slow upload ends before the next hook takes a lock.
    app.before_request(check_json_body)
    app.before_request(authorize_write_under_lock)
    app.after_request(add_response_headers)
    register_error_handlers(app)
    for blueprint in BLUEPRINTS:
        app.register_api(blueprint)
    serve_assets(app, settings)
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=settings.trusted_proxy_count
    )
    app.cli.add_command(program_commands)
    app.cli.add_command(sync_commands)
    app.cli.add_command(run_worker)
    return app
