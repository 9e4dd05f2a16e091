from flask import current_app

from plana.auth.models import ClientType
from plana.auth.service import create_session, create_tokens
from plana.core.database import Base, db
from tests.tables import load_all_rows


def run_finish_restore():
    db.session.commit()
    with current_app.app_context():
        result = current_app.test_cli_runner().invoke(args=["sync", "finish-restore"], catch_exceptions=False)
    db.session.expire_all()
    return result


def finish_restore():
    """Return the command's output."""
    result = run_finish_restore()
    assert result.exit_code == 0, result.output
    return result.output


def sign_in_again(actor):
    actor.access_token, _ = create_tokens(actor.user, create_session(actor.user, ClientType.APP))
    actor.client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {actor.access_token}"
    return actor


class Backup:
    """A copy of all rows, which is much faster than pg_dump and pg_restore."""

    def __init__(self):
        self.rows = load_all_rows()

    def restore_rows(self):
        for table in reversed(Base.metadata.sorted_tables):
            db.session.execute(table.delete())
        for table in Base.metadata.sorted_tables:
            if rows := self.rows[table.name]:
                db.session.execute(table.insert(), [row._asdict() for row in rows])

    def restore(self):
        self.restore_rows()
        return finish_restore()
