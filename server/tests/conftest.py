"""Fixtures: an application on a temporary PostgreSQL database that the migrations build."""

from shutil import rmtree
from uuid import uuid4

import pytest
from flask.testing import FlaskClient
from flask_migrate import upgrade
from hypothesis import settings as hypothesis_settings
from sqlalchemy import text

from dev.database import create_database, drop_database, get_database_url
from plana.app import create_app
from plana.core.database import Base, db
from plana.core.settings import Settings
from tests.scenario import Scenario

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")

# The migrations fill these tables. Custom procedures are deleted with their owners.
PRODUCT_DATA_TABLES = {"procedures", "database_epoch"}


class IsolatedClient(FlaskClient):
    """Commits the test's changes, then runs the request in its own application context and database session."""

    def open(self, *args, **kwargs):
        db.session.commit()
        with self.application.app_context():
            response = super().open(*args, **kwargs)
        db.session.expire_all()
        return response


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    database_url = get_database_url(f"plana_test_{uuid4().hex}")
    create_database(database_url)
    yield Settings(
        database_url=database_url,
        secret_key=uuid4().hex,
        public_url="http://localhost",
        website_directory=tmp_path_factory.mktemp("website"),
        event_log_directory=tmp_path_factory.mktemp("events"),
        mail_use_tls=False,
        # Tests hold locks on purpose, and a busy machine can be slow to release them.
        lock_timeout_ms=60_000,
        statement_timeout_ms=60_000,
    )
    drop_database(database_url)


@pytest.fixture(scope="session")
def migrated_app(settings):
    app = create_app(settings)
    app.test_client_class = IsolatedClient
    # The production log omits the message of an unhandled exception, which a failing test needs to show.
    app.config["PROPAGATE_EXCEPTIONS"] = True
    with app.app_context():
        upgrade()
    return app


@pytest.fixture
def app(migrated_app, settings):
    rmtree(settings.event_log_directory, ignore_errors=True)
    with migrated_app.app_context():
        yield migrated_app
        db.session.rollback()
        tables = [
            table.name for table in reversed(Base.metadata.sorted_tables) if table.name not in PRODUCT_DATA_TABLES
        ]
        db.session.execute(text(";".join(f"DELETE FROM {table}" for table in tables)))
        db.session.commit()


@pytest.fixture
def client(app):
    """An anonymous client."""
    return app.test_client()


@pytest.fixture
def scenario(app):
    return Scenario()


@pytest.fixture
def program(scenario):
    return scenario.program


@pytest.fixture
def fellow(scenario):
    return scenario.fellow


@pytest.fixture
def other_fellow(scenario):
    return scenario.other_fellow


@pytest.fixture
def attending(scenario):
    return scenario.attending


@pytest.fixture
def director(scenario):
    return scenario.director


@pytest.fixture
def coordinator(scenario):
    return scenario.coordinator


@pytest.fixture
def unaffiliated(scenario):
    return scenario.unaffiliated


@pytest.fixture
def admin(scenario):
    return scenario.admin


@pytest.fixture
def other_program(scenario):
    return scenario.other_program


@pytest.fixture
def other_director(scenario):
    return scenario.other_director
