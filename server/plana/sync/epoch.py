"""The database epoch, which tells devices that the server has lost recent writes."""

from sqlalchemy import select

from plana.database import db
from plana.sync.models import DatabaseEpoch


def get_database_epoch() -> str:
    return db.session.scalars(select(DatabaseEpoch.id)).one().hex
