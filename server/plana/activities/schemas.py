from uuid import UUID

from plana.activities.models import ActivityType
from plana.schemas import CalendarDate, Timestamp
from plana.sync.collection import SyncItem


class ActivityItem(SyncItem):
    type: ActivityType
    date: CalendarDate
    created_at: Timestamp


class ActivityRecord(ActivityItem):
    fellow_id: UUID
    program_id: UUID
