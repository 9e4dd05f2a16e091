"""Recognition of an erased user's tokens, also after a restore."""

from uuid import NAMESPACE_OID, UUID, uuid5

from sqlalchemy.dialects.postgresql import insert

from plana.core.database import Entity, db


class ErasedSubject(Entity):
    """`id` is the hash of an erased user's `auth_subject`, a random value that only their tokens still hold."""

    __tablename__ = "erased_subjects"


def hash_subject(auth_subject: str) -> UUID:
    return uuid5(NAMESPACE_OID, auth_subject)


def save_erased_subject(subject_hash: UUID) -> None:
    db.session.execute(insert(ErasedSubject).values(id=subject_hash).on_conflict_do_nothing())


def is_subject_erased(auth_subject: str) -> bool:
    return db.session.get(ErasedSubject, hash_subject(auth_subject)) is not None
