"""Runs one JSON command `[name, ...arguments]` per line of standard input, and prints each result as JSON."""

import json
import sys
from uuid import uuid4

from sqlalchemy import delete, insert, select, update

from plana.app import create_app
from plana.auth.models import ClientType
from plana.auth.service import create_session, create_tokens
from plana.core.database import db, load_dicts
from plana.core.epoch import DatabaseEpoch
from plana.directory.faculty import NameVariation
from plana.directory.memberships import Membership
from plana.sync.registry import COLLECTIONS
from tests.factories import create_member, create_test_program

DEVICE_COUNT = 2

backups_by_user_id = {}


def create_device_tokens(user):
    access_token, refresh_token = create_tokens(user, create_session(user, ClientType.APP))
    return {"accessToken": access_token, "refreshToken": refresh_token, "userId": str(user.id)}


def create_program():
    """Return the tokens of a new program's members. This is much faster than signing in."""
    program = create_test_program()
    fellow, director = (create_member(program, role, uuid4().hex) for role in ("fellow", "director"))
    create_backup(str(fellow.user.id))
    return {
        "deviceTokens": [create_device_tokens(fellow.user) for _ in range(DEVICE_COUNT)],
        "fellowId": str(fellow.user.id),
        "fellowToken": fellow.access_token,
        "directorToken": director.access_token,
        "directorMemberId": str(director.membership.id),
    }


def build_backup_conditions(user_id):
    """By table, the rows that a simulation changes: the name links of the program of `user_id`, and their records."""
    program_ids = select(Membership.program_id).where(Membership.user_id == user_id)
    return {NameVariation.__table__: NameVariation.program_id.in_(program_ids)} | {
        collection.model.__table__: collection.build_owner_condition(user_id) for collection in COLLECTIONS
    }


def create_backup(user_id):
    backups_by_user_id[user_id] = {
        table: load_dicts(select(table).where(condition))
        for table, condition in build_backup_conditions(user_id).items()
    }


def restore_backup(user_id):
    """Restore the latest backup of `user_id`, and change the database epoch."""
    for table, condition in reversed(build_backup_conditions(user_id).items()):
        db.session.execute(delete(table).where(condition))
    for table, rows in backups_by_user_id[user_id].items():
        if rows:
            db.session.execute(insert(table), rows)
    db.session.execute(update(DatabaseEpoch).values(id=uuid4()))


COMMANDS = {command.__name__: command for command in (create_program, create_backup, restore_backup)}

if __name__ == "__main__":
    app = create_app()
    for line in sys.stdin:
        name, *arguments = json.loads(line)
        with app.app_context():
            result = COMMANDS[name](*arguments)
            db.session.commit()
        print(json.dumps(result), flush=True)
