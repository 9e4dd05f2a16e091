from uuid import uuid4

import pytest
from sqlalchemy import select

from plana.announcements.models import AnnouncementRead
from plana.auth.models import AuthSession, VerificationPurpose
from plana.core.database import db
from plana.core.dates import get_now
from plana.directory.faculty import FacultyAdmission
from plana.directory.invitations import Invitation
from plana.directory.leaves import Leave
from plana.enrollment.accounts.verification import create_code
from plana.enrollment.program_requests.models import ProgramRequest
from plana.notifications.models import (
    Device,
    Notification,
    NotificationDelivery,
    NotificationOffer,
    NotificationPreference,
    NotificationType,
)
from plana.scores.models import GameScore, LeaderboardConsent
from tests.attestations.support import add_signed_log_rows
from tests.factories import FELLOWSHIP_START, build_activity, build_case, build_record
from tests.privacy.support import download_archive
from tests.sync.support import build_conflict


def add_account_rows(actor):
    user_id, program_id = actor.user.id, actor.membership.program_id
    session_id = db.session.scalar(select(AuthSession.id).filter_by(user_id=user_id))
    create_code(VerificationPurpose.PASSWORD_RESET, actor.user.email, user_id)
    db.session.add_all(
        [
            *(NotificationPreference(user_id=user_id, type=value, enabled=True) for value in NotificationType),
            NotificationOffer(user_id=user_id, program_id=program_id),
            Device(user_id=user_id, auth_session_id=session_id, platform="ios"),
            AnnouncementRead(user_id=user_id, kind="whats_new", read_through=get_now()),
            ProgramRequest(
                user_id=user_id,
                name="Summit",
                time_zone="UTC",
                director_name="Imani Cole",
                director_email="imani@example.org",
            ),
            GameScore(user_id=user_id, game="laser_tear", score=100),
            LeaderboardConsent(user_id=user_id, is_granted=True, updated_at=get_now()),
            Invitation(
                program_id=program_id,
                email=actor.user.email,
                code_hash=uuid4().hex,
                role="attending",
                faculty_name=actor.user.display_name,
                expires_at=get_now(),
            ),
        ]
    )


def add_log(fellow, attending):
    procedure = build_record(name="Retinal graft", category="other")
    cases = [build_case(fellow, procedureId=procedure["id"], diagnosis="+PVD", patientCode="ZQ-17") for _ in range(2)]
    requests = [build_record(caseId=case["id"], note="How was my peel?") for case in cases]
    fellow.push(
        procedures=[procedure],
        favorites=[build_record(procedureId=procedure["id"])],
        cases=cases,
        feedbackRequests=requests,
        activities=[build_activity()],
        conflicts=[build_conflict(recordId=cases[0]["id"])],
    )
    response = attending.client.post(
        f"/feedback/requests/{requests[0]['id']}/answer",
        json={"zwischLevel": "passive_help", "comment": "Steady hands"},
    )
    assert response.status_code < 300


@pytest.fixture
def populated_users(fellow, attending):
    """Gives `fellow` and `attending` rows in every table that holds user data."""
    add_account_rows(fellow)
    add_account_rows(attending)
    add_log(fellow, attending)
    add_signed_log_rows(fellow)
    db.session.add(Leave(member_id=fellow.membership.id, start_date=FELLOWSHIP_START, end_date=FELLOWSHIP_START))
    db.session.add(FacultyAdmission(member_id=attending.membership.id, full_name="Luis Muñoz"))
    deliveries = db.session.execute(
        select(Device.id, Notification.id).join(Notification, Notification.user_id == Device.user_id)
    )
    db.session.add_all([NotificationDelivery(device_id=row[0], notification_id=row[1]) for row in deliveries])
    download_archive(fellow)
    download_archive(attending)
