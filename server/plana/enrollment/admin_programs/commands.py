"""The operator's program commands."""

import click
from flask.cli import AppGroup
from sqlalchemy import select

from plana.core.commands import run_command_transaction
from plana.core.database import db
from plana.directory.programs import Program
from plana.enrollment.admin_programs.director_invitations import invite_director
from plana.enrollment.admin_programs.schemas import DirectorInvitationBody

program_commands = AppGroup("programs", help="Administer programs.")


@program_commands.command("invite-director")
@click.argument("program_name")
@click.option("--email", prompt=True, help="The address that receives the invitation.")
@click.option("--name", prompt=True, help="The director's full name.")
def run_invite_director(program_name: str, email: str, name: str) -> None:
    """Invite anyone to direct PROGRAM_NAME, which must need a director."""
    program = db.session.scalar(select(Program).filter_by(name=program_name))
    if program is None:
        raise click.ClickException(f"No program has the name {program_name!r}")
    with run_command_transaction():
        invite_director(program, DirectorInvitationBody(director_name=name, director_email=email), admin=None)
    click.echo(f"Queued the invitation to {email}.")
