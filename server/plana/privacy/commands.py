"""The operator's privacy commands."""

from uuid import UUID

import click
from flask.cli import with_appcontext

from plana.core.database import db
from plana.core.errors import NotFoundError
from plana.privacy.erasure import erase_user


@click.command("erase-user")
@click.argument("user_id", type=click.UUID)
@with_appcontext
def run_erase_user(user_id: UUID) -> None:
    """Erase USER_ID now, without a cancellation period or a mail."""
    try:
        erase_user(user_id)
    except NotFoundError as error:
        raise click.ClickException(f"No user has the id {user_id}") from error
    db.session.commit()
