from uuid import UUID

from plana.core.schemas import CalendarDate, Schema
from plana.oversight.schemas import FellowPath


class LeavePath(FellowPath):
    leave_id: UUID


class LeaveDates(Schema):
    """Both dates are inclusive."""

    start: CalendarDate
    end: CalendarDate
