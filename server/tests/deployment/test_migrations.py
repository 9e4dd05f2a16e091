from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory

from plana.database import Base, db


def test_migrations_have_a_single_head(app):
    assert len(ScriptDirectory(app.extensions["migrate"].directory).get_heads()) == 1


def test_migrations_build_the_schema_of_the_models(app):
    assert compare_metadata(MigrationContext.configure(db.session.connection()), Base.metadata) == []
