"""Titles for the scholarly activities, the graduate's signed log, and a second-year fellow's waiting request."""

from datetime import UTC, date, datetime, time
from itertools import cycle

from sqlalchemy import select

from dev.seed.admissions import get_user
from plana.attestations.models import SignOffRequest
from plana.attestations.signing import sign_request
from plana.attestations.snapshots import compute_digest, load_period_records, load_snapshot
from plana.core.database import db
from plana.directory.memberships import Membership
from plana.logbook.activities.models import Activity

# The (title, venue) pairs of each activity type.
ACTIVITY_DETAILS = {
    "publication": [
        ("Primary buckling in young phakic patients", "Lakeside Eye Journal"),
        ("Five-year outcomes of inverted ILM flaps", "Midwest Retina Reports"),
    ],
    "presentation": [
        ("Timing of silicone oil removal", "Regional retina meeting"),
        ("Scleral fixation without sutures", "Fellows’ research day"),
        ("Wide-field imaging in ROP screening", "Department grand rounds"),
    ],
    "conference": [("Regional retina meeting", "Chicago"), ("Vitreoretinal fellows’ course", "Boston")],
}


def load_membership(email: str) -> Membership:
    return db.session.scalars(select(Membership).filter_by(user_id=get_user(email).id)).one()


def add_activity_details() -> None:
    for activity_type, details in ACTIVITY_DETAILS.items():
        query = select(Activity).filter_by(type=activity_type).order_by(Activity.fellow_id, Activity.date)
        for activity, (title, venue) in zip(db.session.scalars(query), cycle(details)):
            activity.title, activity.venue = title, venue


def add_request(fellow: Membership, end_date: date) -> SignOffRequest:
    request = SignOffRequest(
        fellow_id=fellow.user_id, program_id=fellow.program_id, start_date=fellow.fellowship_start, end_date=end_date
    )
    request.case_count = len(load_period_records(request).cases)
    db.session.add(request)
    db.session.flush()
    return request


def seed_signed_logs() -> None:
    add_activity_details()
    director, graduate = load_membership("ada.okafor@example.org"), load_membership("elena.petrova@example.org")
    request = add_request(graduate, graduate.fellowship_end)
    attestation = sign_request(request, compute_digest(load_snapshot(request)), director.user, director)
    attestation.signed_date = graduate.fellowship_end
    attestation.signed_at = datetime.combine(graduate.fellowship_end, time(23), UTC)
    attestation.is_link_enabled = True

    second_year = load_membership("femi.adeyemi@example.org")
    add_request(second_year, date(second_year.fellowship_start.year + 1, 6, 30))
