"""Fixtures: an application on a temporary PostgreSQL database that the migrations build."""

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
from tests import factories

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
        mail_use_tls=False,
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
def app(migrated_app):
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
def program(app):
    return factories.create_test_program()


@pytest.fixture
def fellow(program):
    return factories.create_member(program, "fellow", "Maya Raman")


@pytest.fixture
def attending(program):
    return factories.create_member(program, "attending", "Luis Muñoz")


@pytest.fixture
def director(program):
    return factories.create_member(program, "director", "Ada Okafor")


@pytest.fixture
def coordinator(program):
    return factories.create_member(program, "coordinator", "Grace Whitfield")


@pytest.fixture
def admin(app):
    return factories.create_user("Alex Kim", is_admin=True)


@pytest.fixture
def other_program(app):
    return factories.create_test_program("Harborview")


@pytest.fixture
def other_director(other_program):
    return factories.create_member(other_program, "director", "Ruth Stein")
