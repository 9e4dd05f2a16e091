"""An attending's supervised cases."""

import pytest

from tests.factories import build_case, create_member
from tests.feedback.support import COMMENT, LATER, NOTE, answer_request, edit_record, push_case, request_feedback
from tests.responses import list_ids, list_items, pick_fields


def test_attending_sees_only_undeleted_cases_that_name_them(fellow, attending, director):
    own_case = build_case(fellow)
    fellow.push(cases=[own_case, build_case(fellow, deletedAt=LATER), build_case(fellow, attendingName="Ada Okafor")])
    assert list_ids(attending, "/supervised-cases") == [own_case["id"]]


def test_director_is_also_an_attending(fellow, director):
    case, request = request_feedback(fellow, attendingName="Ada Okafor")
    assert list_ids(director, "/supervised-cases") == [case["id"]]
    assert list_ids(director, "/feedback/inbox") == [request["id"]]


def test_pages_list_every_case_once_latest_first(fellow, attending):
    fellow.push(cases=[build_case(fellow, surgeryDate=f"2026-07-0{index % 3 + 1}") for index in range(60)])
    first_page = attending.client.get("/supervised-cases").json
    cases = first_page["items"] + list_items(attending, "/supervised-cases", cursor=first_page["nextCursor"])
    assert len({case["id"] for case in cases}) == 60
    assert [case["surgeryDate"] for case in cases] == ["2026-07-03"] * 20 + ["2026-07-02"] * 20 + ["2026-07-01"] * 20


def test_cases_are_filtered_by_fellow(program, fellow, attending):
    case, _ = request_feedback(fellow)
    request_feedback(create_member(program, "fellow", "Hana Cho"))
    assert list_ids(attending, "/supervised-cases", fellowId=fellow.user.id) == [case["id"]]


def test_cases_are_counted_by_fellow(fellow, attending):
    fellow.push(cases=[build_case(fellow), build_case(fellow, role="assisting")])
    [counts] = list_items(attending, "/supervised-fellows")
    assert pick_fields(counts, "name", "caseCount", "primaryCount") == ("Maya Raman", 2, 1)


def test_case_includes_the_attendings_own_answer(fellow, attending):
    case, request = request_feedback(fellow)
    answer_request(attending, request)
    details = attending.client.get(f"/supervised-cases/{case['id']}").json
    assert pick_fields(details, "note", "zwischLevel", "comment") == (NOTE, "passive_help", COMMENT)


def test_case_omits_the_answer_of_its_previous_attending(program, fellow, attending):
    case, request = request_feedback(fellow)
    answer_request(attending, request)
    next_attending = create_member(program, "attending", "Linh Do")
    fellow.push(cases=[edit_record(case, attendingName="Linh Do")])
    [details] = list_items(next_attending, "/supervised-cases")
    assert pick_fields(details, "note", "zwischLevel", "comment") == (None, None, None)


@pytest.mark.parametrize("changes", [{"role": "assisting"}, {"deletedAt": LATER}, {"attendingName": "Pat Lee"}])
def test_change_of_a_supervised_case_tells_the_attendings_device_to_refresh(fellow, attending, changes):
    case = push_case(fellow)
    previous_version = attending.client.get("/sync/status").json["unreadVersion"]
    fellow.push(cases=[edit_record(case, **changes)])
    assert attending.client.get("/sync/status").json["unreadVersion"] != previous_version
