"""The database epoch, which tells devices that the server has lost recent writes."""

from sqlalchemy import Integer, column, select

from plana.core.database import Entity, db


class DatabaseEpoch(Entity):
    """A single row whose `id` changes when the operator restores a backup."""

    __tablename__ = "database_epoch"


# pg_restore gives the table a new OID, so the epoch changes even if the API starts before `finish-restore` has run.
EPOCH_QUERY = select(DatabaseEpoch.id, column("tableoid", Integer))


def load_database_epoch() -> str:
    epoch_id, table_oid = db.session.execute(EPOCH_QUERY).one()
    return f"{epoch_id.hex}-{table_oid}"
