"""The database epoch, which tells devices that the server has lost recent writes."""

from sqlalchemy import Integer, column, select

from plana.core.database import Entity, db


def load_database_epoch() -> str:
    # pg_restore gives the table a new OID, so the epoch changes even if the API starts before `finish-restore` has run.
    epoch_id, table_oid = db.session.execute(select(DatabaseEpoch.id, column("tableoid", Integer))).one()
    return f"{epoch_id.hex}-{table_oid}"


class DatabaseEpoch(Entity):
    """A single row whose `id` changes when the operator restores a backup."""

    __tablename__ = "database_epoch"
