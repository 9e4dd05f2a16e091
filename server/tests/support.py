"""Helpers for tests of concurrency and of SQL statement counts."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Barrier

from flask import current_app
from sqlalchemy import event

from plana.database import db


def run_concurrently(*functions):
    """Start `functions` together, each in its own thread and application context, and return their results."""
    barrier = Barrier(len(functions))

    def run_function(function, app_context):
        with app_context:
            barrier.wait()
            return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        futures = [executor.submit(run_function, function, current_app.app_context()) for function in functions]
        return [future.result() for future in futures]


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
