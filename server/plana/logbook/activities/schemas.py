from uuid import UUID

from plana.core.schemas import CalendarDate, Timestamp
from plana.logbook.activities.models import ActivityType
from plana.logbook.schemas import SyncItem


class ActivityItem(SyncItem):
    type: ActivityType
    date: CalendarDate
    created_at: Timestamp


class ActivityRecord(ActivityItem):
    fellow_id: UUID
    program_id: UUID
