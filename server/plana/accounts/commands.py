"""The operator's account commands."""

import click
from flask.cli import with_appcontext
from pydantic import ValidationError

from plana.accounts.schemas import NewUser
from plana.accounts.users import create_account
from plana.database import db
from plana.errors import ApiError, convert_validation_error


@click.command("create-admin")
@click.option("--email", prompt=True, help="The address to sign in with. It must not have an account.")
@click.option("--name", prompt=True, help="The profile name.")
@click.password_option(help="Prompted for when omitted, which keeps it out of the shell history.")
@with_appcontext
def create_admin(email: str, name: str, password: str) -> None:
    """Create an app team account, which creates programs and publishes announcements."""
    try:
        admin = create_account(NewUser(email=email, display_name=name, password=password), is_admin=True)
    except ValidationError as error:
        raise click.ClickException(convert_validation_error(error).message) from error
    except ApiError as error:
        raise click.ClickException(error.message) from error
    db.session.commit()
    click.echo(f"Created the admin {admin.email}.")
