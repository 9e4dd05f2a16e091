"""Runs one JSON command `[name, ...arguments]` per line of standard input, and prints each result as JSON."""

import json
import sys
from uuid import uuid4

from sqlalchemy import delete, insert, update

from plana.app import create_app
from plana.auth.models import ClientType
from plana.auth.service import create_session, create_tokens
from plana.core.database import db
from plana.core.epoch import DatabaseEpoch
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
    return {
        "deviceTokens": [create_device_tokens(fellow.user) for _ in range(DEVICE_COUNT)],
        "fellowId": str(fellow.user.id),
        "fellowToken": fellow.access_token,
        "directorToken": director.access_token,
        "directorMemberId": str(director.membership.id),
    }


def create_backup(user_id):
    backups_by_user_id[user_id] = {
        collection: collection.load_rows(collection.build_owner_condition(user_id)) for collection in COLLECTIONS
    }


def restore_backup(user_id):
    """Return the synced rows of `user_id` to the latest backup, or to none, and change the database epoch."""
    for collection in reversed(COLLECTIONS):
        db.session.execute(delete(collection.model.__table__).where(collection.build_owner_condition(user_id)))
    for collection, rows in backups_by_user_id.get(user_id, {}).items():
        if rows:
            db.session.execute(insert(collection.model.__table__), rows)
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
