"""The operator's account commands."""

import click
from flask.cli import with_appcontext

from plana.core.commands import run_command_transaction
from plana.enrollment.accounts.schemas import NewUser
from plana.enrollment.accounts.users import create_account


@click.command("create-admin")
@click.option("--email", prompt=True, help="The address to sign in with. It must not have an account.")
@click.option("--name", prompt=True, help="The profile name.")
@click.password_option(help="Prompted for when omitted, which keeps it out of the shell history.")
@with_appcontext
def run_create_admin(email: str, name: str, password: str) -> None:
    """Create an app team account, which creates programs and publishes announcements."""
    with run_command_transaction():
        admin = create_account(NewUser(email=email, display_name=name, password=password), is_admin=True)
    click.echo(f"Created the admin {admin.email}.")
