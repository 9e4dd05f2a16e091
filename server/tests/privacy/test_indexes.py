"""Without an index, PostgreSQL scans the referencing table once for each row that erasure deletes."""

from sqlalchemy import PrimaryKeyConstraint, UniqueConstraint

from plana.core.database import Base
from plana.directory.users import User


def list_followed_foreign_keys(table):
    """Return the foreign keys that deleting a row of `table` checks, directly or through a cascade."""
    direct_keys = {key for other in Base.metadata.sorted_tables for key in other.foreign_keys if key.references(table)}
    cascade_tables = {key.parent.table for key in direct_keys if key.ondelete == "CASCADE"} - {table}
    return direct_keys.union(*map(list_followed_foreign_keys, cascade_tables))


def is_indexed(column):
    """Whether `column` is the first column of an index over all rows."""
    table = column.table
    indexes = [index for index in table.indexes if index.dialect_options["postgresql"]["where"] is None]
    constraints = [item for item in table.constraints if isinstance(item, PrimaryKeyConstraint | UniqueConstraint)]
    return any(index.columns.values()[0] is column for index in [*indexes, *constraints])


def test_every_foreign_key_that_erasure_follows_has_an_index(app):
    columns = {str(key.parent): key.parent for key in list_followed_foreign_keys(User.__table__)}
    assert "cases.procedure_id" in columns
    assert [name for name, column in columns.items() if not is_indexed(column)] == []
