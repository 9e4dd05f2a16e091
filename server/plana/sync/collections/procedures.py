"""Sync rules of custom procedures and favorites."""

from functools import cached_property
from uuid import UUID

from sqlalchemy import bindparam, or_, select

from plana.core.database import db
from plana.core.errors import FieldError
from plana.logbook.procedures.models import Favorite, Procedure, ProcedureCategory, ProcedureGroup
from plana.logbook.procedures.schemas import FavoriteItem, FavoriteRecord, ProcedureItem, ProcedureRecord
from plana.sync.collections.base import Collection, RowValues
from plana.sync.edits import JsonFields
from plana.sync.limits import RecordLimit

CATEGORY_REQUIREMENT_KEYS = {
    ProcedureCategory.PPV: ["vitrectomy"],
    ProcedureCategory.SB: ["scleral_buckle"],
    ProcedureCategory.INJECTION: ["injection"],
    ProcedureCategory.LASER: ["laser"],
    ProcedureCategory.OTHER: [],
}
CATEGORY_GROUPS = {
    ProcedureCategory.PPV: ProcedureGroup.VITREOUS,
    ProcedureCategory.SB: ProcedureGroup.BUCKLE_ALONE,
    ProcedureCategory.INJECTION: ProcedureGroup.INJECTION,
    ProcedureCategory.LASER: ProcedureGroup.LASER,
    ProcedureCategory.OTHER: ProcedureGroup.OTHER,
}
PROCEDURE_IDS_QUERY = select(Procedure.id).where(
    or_(Procedure.owner_id.is_(None), Procedure.owner_id == bindparam("user_id"))
)


def load_procedure_ids(user_id: UUID) -> set[UUID]:
    """Return the ids of the catalog and of the custom procedures of `user_id`, deleted ones included."""
    return set(db.session.scalars(PROCEDURE_IDS_QUERY, {"user_id": user_id}))


def check_procedure_id(procedure_id: UUID, available_ids: set[UUID]) -> None:
    if procedure_id not in available_ids:
        raise FieldError("procedureId", "This procedure isn’t available. Choose another one.")


class ProcedureCollection(Collection[ProcedureItem]):
    name = "procedures"
    model = Procedure
    item_schema = ProcedureItem
    record_schema = ProcedureRecord
    record_limit = RecordLimit(20_000, "custom procedures")

    def resolve_columns(self, item: ProcedureItem, stored: RowValues | None) -> RowValues:
        keys = CATEGORY_REQUIREMENT_KEYS[item.category] if item.requirement_keys is None else item.requirement_keys
        return {"custom": True, "group": item.group or CATEGORY_GROUPS[item.category], "requirement_keys": keys}

    @classmethod
    def fill_omitted_fields(cls, pushed: JsonFields, stored: JsonFields) -> JsonFields:
        """A new category resets an omitted group and omitted requirement keys to its defaults."""
        is_category_changed = pushed.get("category", stored["category"]) != stored["category"]
        return stored | ({"group": None, "requirementKeys": None} if is_category_changed else {}) | pushed


class FavoriteCollection(Collection[FavoriteItem]):
    name = "favorites"
    model = Favorite
    item_schema = FavoriteItem
    record_schema = FavoriteRecord
    record_limit = RecordLimit(20_000, "favorites")

    @cached_property
    def procedure_ids(self) -> set[UUID]:
        return load_procedure_ids(self.context.user_id)

    def resolve_columns(self, item: FavoriteItem, stored: RowValues | None) -> RowValues:
        check_procedure_id(item.procedure_id, self.procedure_ids)
        return {}
