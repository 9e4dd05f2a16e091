from contextlib import contextmanager

from sqlalchemy import event

from plana.core.database import db


@contextmanager
def record_statements():
    """Yield a list that receives each SQL statement executed inside the block, with its parameters bound."""
    statements = []

    def append_statement(_connection, cursor, *_):
        statements.append(cursor.query)

    event.listen(db.engine, "after_cursor_execute", append_statement)
    try:
        yield statements
    finally:
        event.remove(db.engine, "after_cursor_execute", append_statement)
