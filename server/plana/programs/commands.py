"""The operator's program commands."""

import click
from flask.cli import with_appcontext
from sqlalchemy import select

from plana.admin_programs.director_invitations import invite_director
from plana.admin_programs.schemas import DirectorInvitationBody
from plana.commands import run_command_transaction
from plana.database import db
from plana.programs.models import Program


@click.command("invite-director")
@click.argument("program_name")
@click.option("--email", prompt=True, help="The address that receives the invitation.")
@click.option("--name", prompt=True, help="The director's full name.")
@with_appcontext
def run_invite_director(program_name: str, email: str, name: str) -> None:
    """Invite anyone to direct PROGRAM_NAME, which must need a director."""
    program = db.session.scalar(select(Program).filter_by(name=program_name))
    if program is None:
        raise click.ClickException(f"No program has the name {program_name!r}")
    with run_command_transaction():
        invite_director(program, DirectorInvitationBody(director_name=name, director_email=email), admin=None)
    click.echo(f"Queued the invitation to {email}.")
