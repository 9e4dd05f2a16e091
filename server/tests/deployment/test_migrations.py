from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from flask_migrate import downgrade, upgrade

from plana.core.database import Base, db
from tests.enrollment.members.support import remove_member
from tests.factories import build_case
from tests.tables import load_all_rows

FIRST_RELEASE_REVISION = "0010"


def test_migrations_have_a_single_head(app):
    assert len(ScriptDirectory(app.extensions["migrate"].directory).get_heads()) == 1


def test_migrations_build_the_schema_of_the_models(app):
    assert compare_metadata(MigrationContext.configure(db.session.connection()), Base.metadata) == []


def test_upgrade_from_the_first_release_keeps_every_row(director, attending, fellow):
    fellow.push(cases=[build_case(fellow)])
    remove_member(director, attending)
    # The first release records no events.
    expected = load_all_rows() | {"committed_events": []}
    downgrade(revision=FIRST_RELEASE_REVISION)
    upgrade()
    assert load_all_rows() == expected
