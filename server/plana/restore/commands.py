"""The operator's last step in restoring a backup."""

from uuid import uuid4

import click
from flask.cli import AppGroup
from sqlalchemy import delete, text, update

from plana.auth.models import AuthSession
from plana.core.database import db
from plana.core.epoch import DatabaseEpoch
from plana.core.mail.models import QueuedMail
from plana.privacy.service import restart_cancellation_periods

sync_commands = AppGroup("sync", help="Administer device sync.")


@sync_commands.command("finish-restore")
def finish_restore() -> None:
    """Prepare a restored database for use. Run it before starting the API and the worker."""
    db.session.execute(update(DatabaseEpoch).values(id=uuid4()))
    # The backup can hold sessions that were revoked, and mail that was sent, after it was made.
    db.session.execute(delete(AuthSession))
    db.session.execute(delete(QueuedMail))
    restart_cancellation_periods()
    # A dump has no planner statistics, and until autovacuum collects them a join can scan all cases for each row.
    db.session.execute(text("ANALYZE"))
    db.session.commit()
    click.echo("All sessions are revoked. Each device uploads its records again at its next sign-in.")
