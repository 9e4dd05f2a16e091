"""Creates PROGRAM_COUNT programs, and prints their tokens as JSON. This is much faster than signing in."""

import json
import sys
from uuid import uuid4

from plana.app import create_app
from plana.auth.models import ClientType
from plana.auth.service import create_session, create_tokens
from plana.core.database import db
from tests.factories import create_member, create_test_program

DEVICE_COUNT = 2


def create_device_tokens(user):
    access_token, refresh_token = create_tokens(user, create_session(user, ClientType.APP))
    return {"accessToken": access_token, "refreshToken": refresh_token, "userId": str(user.id)}


def create_program_tokens():
    program = create_test_program()
    fellow, director = (create_member(program, role, uuid4().hex) for role in ("fellow", "director"))
    return {
        "deviceTokens": [create_device_tokens(fellow.user) for _ in range(DEVICE_COUNT)],
        "fellowToken": fellow.access_token,
        "directorToken": director.access_token,
        "directorMemberId": str(director.membership.id),
    }


if __name__ == "__main__":
    with create_app().app_context():
        programs = [create_program_tokens() for _ in range(int(sys.argv[1]))]
        db.session.commit()
    print(json.dumps(programs))
