"""What the operator's commands share."""

from collections.abc import Iterator
from contextlib import contextmanager

import click
from pydantic import ValidationError

from plana.core.database import db
from plana.core.errors import ApiError, convert_validation_error


@contextmanager
def run_command_transaction() -> Iterator[None]:
    """Commit after the block. A refusal inside it ends the command with its message and exit status 1."""
    try:
        yield
    except ValidationError as error:
        raise click.ClickException(convert_validation_error(error).message) from error
    except ApiError as error:
        raise click.ClickException(error.message) from error
    db.session.commit()
