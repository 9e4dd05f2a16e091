"""Database timeouts of API requests. Migrations, commands and the worker use the database's own settings."""

from flask import Flask, has_request_context
from sqlalchemy import event, func, select
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.pool import ConnectionPoolEntry

from plana.core.database import db
from plana.core.settings import get_settings

# Releases the locks of an API process that has stopped in the middle of a request.
IDLE_TRANSACTION_TIMEOUT_MS = 60_000


def apply_timeouts(connection: DBAPIConnection, pool_entry: ConnectionPoolEntry, _proxy: object) -> None:
    """Set the timeouts for a request, and reset them otherwise. In an API process this runs once per connection."""
    needs_timeouts = has_request_context()
    if pool_entry.info.get("has_timeouts", False) == needs_timeouts:
        return
    settings = get_settings()
    timeouts = {
        "lock_timeout": settings.lock_timeout_ms,
        "statement_timeout": settings.statement_timeout_ms,
        "idle_in_transaction_session_timeout": IDLE_TRANSACTION_TIMEOUT_MS,
    }
    statements = [f"SET {name} = {value}" if needs_timeouts else f"RESET {name}" for name, value in timeouts.items()]
    connection.cursor().execute(";".join(statements))
    connection.commit()
    pool_entry.info["has_timeouts"] = needs_timeouts


def register_request_timeouts(app: Flask) -> None:
    with app.app_context():
        event.listen(db.engine, "checkout", apply_timeouts)


def set_transaction_lock_timeout() -> None:
    """Give a transaction outside a request the lock timeout of requests."""
    db.session.execute(select(func.set_config("lock_timeout", str(get_settings().lock_timeout_ms), True)))
