"""The database epoch, which tells devices that the server has lost recent writes."""

from sqlalchemy import Integer, column, select

from plana.database import db
from plana.sync.models import DatabaseEpoch


def get_database_epoch() -> str:
    # pg_restore gives the table a new OID, so the epoch changes even if the API starts before `finish-restore` has run.
    epoch_id, table_oid = db.session.execute(select(DatabaseEpoch.id, column("tableoid", Integer))).one()
    return f"{epoch_id.hex}-{table_oid}"
