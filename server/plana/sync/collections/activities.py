"""Sync rules of activities."""

from plana.logbook.activities.models import Activity
from plana.logbook.activities.schemas import ActivityItem, ActivityRecord
from plana.sync.collections.base import Collection, RowValues, is_date_changed
from plana.sync.limits import RecordLimit


class ActivityCollection(Collection[ActivityItem]):
    name = "activities"
    model = Activity
    item_schema = ActivityItem
    record_schema = ActivityRecord
    record_limit = RecordLimit(200_000, "activities")

    def resolve_columns(self, item: ActivityItem, stored: RowValues | None) -> RowValues:
        fellowships = self.context.fellowships
        matching = (fellowship for fellowship in fellowships if fellowship.start <= item.date <= fellowship.last_date)
        fellowship = next(matching, fellowships[0])
        if is_date_changed(item, stored, "date"):
            self.context.check_record_date(item.date, fellowship, "date")
        return {
            # Only a new date can move an activity to another program; a change to the fellowship's dates cannot.
            "program_id": stored["program_id"] if stored and stored["date"] == item.date else fellowship.program_id,
            "created_at": stored["created_at"] if stored else item.created_at,
            "import_batch_id": stored["import_batch_id"] if stored else item.import_batch_id,
        }
