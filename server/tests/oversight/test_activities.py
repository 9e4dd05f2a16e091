from datetime import date, timedelta

from tests.oversight.support import DELETED_AT, get_view, log_activities


def test_activities_are_grouped_by_date_and_type(director, fellow):
    log_activities(fellow, {}, {}, {"deletedAt": DELETED_AT}, {"type": "laser", "date": "2026-07-20"})
    assert get_view(director, f"fellows/{fellow.user.id}/activities")["items"] == [
        {"id": "2026-07-20/laser", "date": "2026-07-20", "type": "laser", "count": 1},
        {"id": "2026-07-14/injection", "date": "2026-07-14", "type": "injection", "count": 2},
    ]


def test_the_second_page_of_activities_continues_after_the_first(director, fellow):
    log_activities(fellow, *({"date": str(date(2026, 7, 1) + timedelta(days=offset))} for offset in range(52)))
    path = f"fellows/{fellow.user.id}/activities"
    second_page = get_view(director, path, {"cursor": get_view(director, path)["nextCursor"]})
    assert [group["date"] for group in second_page["items"]] == ["2026-07-02", "2026-07-01"]
