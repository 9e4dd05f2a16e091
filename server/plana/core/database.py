"""The SQLAlchemy session and the base classes of all models."""

from collections.abc import Iterable
from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import (
    ARRAY,
    ColumnElement,
    DateTime,
    Enum,
    MetaData,
    Select,
    SmallInteger,
    SQLColumnExpression,
    Text,
    Uuid,
    any_,
    cast,
    func,
    literal,
    select,
)
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column, registry

# A SELECT statement with any columns.
Query = Select[*tuple[Any, ...]]


def get_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    registry = registry(
        metadata=metadata,
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            list[str]: ARRAY(Text),
            list[int]: ARRAY(SmallInteger),
            StrEnum: Enum(StrEnum, native_enum=False, length=32, values_callable=get_enum_values),
        },
    )


class Entity(Base):
    """A model whose primary key is a UUID."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def load_dicts(query: Query, parameters: dict[str, Any] | None = None) -> list[dict[str, Any]]:
    """Return the rows of `query` as dicts, which a Schema validates several times faster than Row objects."""
    result = db.session.execute(query, parameters)
    column_names = [str(name) for name in result.keys()]  # noqa: SIM118
    return [dict(zip(column_names, row, strict=True)) for row in result]


def load_json_rows(query: Query) -> list[dict[str, Any]]:
    """Like `load_dicts`, with ids and dates as strings. One JSON value decodes faster than thousands of rows."""
    return db.session.scalar(select(func.json_agg(query.subquery().table_valued()))) or []


def start_snapshot() -> None:
    """End the transaction that authentication has opened, and read the rest of the request from one snapshot."""
    db.session.commit()
    db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})


def format_id_array(ids: Iterable[UUID]) -> str:
    return "{" + ",".join(row_id.hex for row_id in ids) + "}"


def match_id_array(column: SQLColumnExpression[Any], id_array: ColumnElement[str]) -> ColumnElement[bool]:
    """The value of `id_array` is a result of `format_id_array`."""
    return column == any_(cast(id_array, ARRAY(Uuid)))


def match_any_id(column: SQLColumnExpression[Any], ids: Iterable[UUID]) -> ColumnElement[bool]:
    """Like `column.in_(ids)`, with one array parameter, which is faster for hundreds of ids."""
    return match_id_array(column, literal(format_id_array(ids)))
