from typing import Annotated
from uuid import UUID

from pydantic import Field

from plana.core.deidentification import Deidentified
from plana.core.schemas import CalendarDate, Text, Timestamp
from plana.logbook.activities.models import ActivityType, LaserType
from plana.logbook.schemas import SyncItem

ActivityText = Annotated[Text, Deidentified, Field(max_length=200)]


class ActivityItem(SyncItem):
    type: ActivityType
    date: CalendarDate
    title: ActivityText | None = None
    venue: ActivityText | None = None
    laser_type: LaserType | None = None
    import_batch_id: UUID | None = None
    created_at: Timestamp


class ActivityRecord(ActivityItem):
    title: str | None
    venue: str | None
    fellow_id: UUID
    program_id: UUID
