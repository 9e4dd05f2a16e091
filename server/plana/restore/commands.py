"""The operator's last step in restoring a backup."""

from collections.abc import Sequence
from uuid import uuid4

import click
from flask.cli import AppGroup
from sqlalchemy import exists, select, text, update

from plana.core.database import db
from plana.core.epoch import DatabaseEpoch
from plana.core.events.storage import check_event_log, get_log_directory, list_event_paths
from plana.directory.memberships import Membership
from plana.directory.programs import Program
from plana.enrollment.members.directors import IS_CONTINUING_DIRECTOR
from plana.privacy.service import restart_cancellation_periods
from plana.restore.replay import LogComparison, compare_log, replay_event
from plana.restore.revocation import revoke_open_grants

sync_commands = AppGroup("sync", help="Administer device sync.")


def list_programs_without_director() -> Sequence[str]:
    has_director = exists().where(Membership.program_id == Program.id, IS_CONTINUING_DIRECTOR)
    return db.session.scalars(select(Program.name).where(~has_director).order_by(Program.name)).all()


def check_log_completeness(comparison: LogComparison) -> None:
    problems = [f"{path.name} is damaged." for path in comparison.damaged_paths]
    if comparison.unlogged_count:
        problems.append(f"Events of the backup that the log lacks: {comparison.unlogged_count}.")
    if problems:
        raise click.ClickException(
            f"The event log is incomplete, so removed members can have access. {' '.join(problems)} "
            f"Copy the events of every host to {get_log_directory()} and run this command again."
        )


@sync_commands.command("finish-restore")
def finish_restore() -> None:
    """Prepare a restored database for use. Run it before starting the API and the worker."""
    check_event_log()
    click.echo(f"Events in {get_log_directory()}: {len(list_event_paths())}.")
    comparison = compare_log()
    db.session.execute(update(DatabaseEpoch).values(id=uuid4()))
    # A dump has no planner statistics, and until autovacuum collects them a join can scan all cases for each row.
    db.session.execute(text("ANALYZE"))
    revoke_open_grants()
    for event in comparison.lost_events:
        replay_event(event)
    restart_cancellation_periods()
    db.session.commit()

    click.echo(f"Events replayed: {len(comparison.lost_events)}.")
    click.echo("All sessions, open invitations, codes, links and leaderboard consents are revoked.")
    click.echo("Each device uploads its records again at its next sign-in.")
    for program_name in list_programs_without_director():
        click.echo(f"{program_name} needs a director. Invite one with `flask programs invite-director`.")
    check_log_completeness(comparison)
