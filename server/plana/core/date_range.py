"""The date range of a staff query."""

from datetime import date

from pydantic import Field, ValidationInfo, field_validator
from pydantic_core import PydanticCustomError
from sqlalchemy import ColumnElement, SQLColumnExpression

from plana.core.errors import USER_MESSAGE_ERROR_TYPE
from plana.core.schemas import CalendarDate, Schema


class InclusiveDateRange(Schema):
    from_date: CalendarDate | None = Field(None, alias="from", description="Inclusive. Omit it for an open start.")
    to_date: CalendarDate | None = Field(None, alias="to", description="Inclusive. Omit it for an open end.")

    @field_validator("to_date")
    @classmethod
    def check_order(cls, to_date: date | None, info: ValidationInfo) -> date | None:
        from_date = info.data.get("from_date")
        if from_date and to_date and to_date < from_date:
            raise PydanticCustomError(USER_MESSAGE_ERROR_TYPE, "The end date can’t be before the start date.")
        return to_date

    @property
    def first_date(self) -> date:
        return self.from_date or date.min

    @property
    def last_date(self) -> date:
        return self.to_date or date.max

    def match_dates(self, column: SQLColumnExpression[date]) -> ColumnElement[bool]:
        return column.between(self.first_date, self.last_date)

    def remove_start(self) -> "InclusiveDateRange":
        """Return the range of everything up to `to_date`, over which progress accumulates."""
        return InclusiveDateRange(to_date=self.to_date)


ALL_DATES = InclusiveDateRange()
