"""Sync rules of activities."""

from plana.activities.models import Activity
from plana.activities.schemas import ActivityItem, ActivityRecord
from plana.members.fellowships import check_record_date
from plana.sync.collection import Collection, RowValues, is_date_changed


class ActivityCollection(Collection[ActivityItem]):
    name = "activities"
    model = Activity
    item_schema = ActivityItem
    record_schema = ActivityRecord

    def resolve_columns(self, item: ActivityItem, stored: RowValues | None) -> RowValues:
        fellowships = self.context.fellowships
        matching = (fellowship for fellowship in fellowships if fellowship.start <= item.date <= fellowship.last_date)
        fellowship = next(matching, fellowships[0])
        if is_date_changed(item, stored, "date"):
            check_record_date(item.date, fellowship, "date")
        if stored:
            return {"program_id": stored["program_id"], "created_at": stored["created_at"]}
        return {"program_id": fellowship.program_id}
