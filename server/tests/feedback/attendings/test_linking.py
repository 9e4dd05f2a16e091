"""Linking and unlinking typed names."""

from tests.concurrency import run_concurrently
from tests.factories import build_case, create_member, create_test_program
from tests.feedback.attendings.support import MISSPELLING, link_name, push_misspelled_case, unlink_name
from tests.feedback.support import (
    answer_request,
    build_request,
    edit_record,
    get_member_id,
    pull_attending_id,
    pull_request,
    request_feedback,
)
from tests.notifications.support import enable_notifications
from tests.responses import list_ids, list_items, pick_fields
from tests.statements import record_statements


def test_link_reaches_past_cases_on_the_fellows_device(fellow, attending, director):
    push_misspelled_case(fellow)
    cursor = fellow.pull()["nextCursor"]
    link_name(director, get_member_id(attending), MISSPELLING)
    assert [case["attendingMemberId"] for case in fellow.pull(cursor)["cases"]] == [get_member_id(attending)]


def test_link_reaches_past_cases_in_the_attendings_list(fellow, attending, director):
    case = push_misspelled_case(fellow)
    link_name(director, get_member_id(attending), "MUNOS, M.D.")
    assert list_ids(attending, "/supervised-cases") == [case["id"]]


def test_link_moves_open_requests_to_the_inbox(fellow, attending, director):
    _, request = request_feedback(fellow, attendingName=MISSPELLING)
    link_name(director, get_member_id(attending), MISSPELLING)
    assert list_ids(attending, "/feedback/inbox") == [request["id"]]


def test_link_never_overwrites_an_offline_edit(fellow, attending, director):
    offline_edit = edit_record(push_misspelled_case(fellow), diagnosis="Macular hole")
    link_name(director, get_member_id(attending), MISSPELLING)
    fellow.push(cases=[offline_edit])
    [case] = fellow.pull()["cases"]
    assert pick_fields(case, "diagnosis", "attendingMemberId") == ("Macular hole", get_member_id(attending))


def test_cases_pushed_during_a_link_end_up_linked(fellow, attending, director):
    member_id = get_member_id(attending)
    cases = [build_case(fellow, attendingName=MISSPELLING) for _ in range(6)]
    pushes = [lambda case=case: fellow.push(cases=[case], feedbackRequests=[build_request(case)]) for case in cases]
    run_concurrently(*pushes[:3], lambda: link_name(director, member_id, MISSPELLING), *pushes[3:])
    page = fellow.pull()
    assert [record["attendingMemberId"] for record in page["cases"] + page["feedbackRequests"]] == [member_id] * 12


def test_link_does_not_change_other_programs(attending, director):
    other_fellow = create_member(create_test_program("Harborview"), "fellow", "Owen Park")
    case = push_misspelled_case(other_fellow)
    link_name(director, get_member_id(attending), MISSPELLING)
    assert pull_attending_id(other_fellow, case) is None


def test_link_runs_the_same_number_of_statements_for_any_number_of_cases(fellow, attending, director):
    enable_notifications(attending, "feedback_request")
    member_id = get_member_id(attending)

    def count_link_statements(name, case_count):
        cases = [build_case(fellow, attendingName=name) for _ in range(case_count)]
        fellow.push(cases=cases, feedbackRequests=[build_request(case) for case in cases[::5]])
        with record_statements() as statements:
            link_name(director, member_id, name)
        return len(statements)

    assert count_link_statements("Munos", 1) == count_link_statements("LM", 50)


def test_variation_belongs_to_one_member_per_program(attending, director):
    response = link_name(director, get_member_id(director), "Dr. Luis Munoz")
    assert (response.status_code, response.json["message"]) == (409, "This name is already linked to Luis Muñoz.")


def test_simultaneous_links_of_one_name_record_one(attending, director):
    member_ids = [get_member_id(attending), get_member_id(director)]
    links = [lambda member_id=member_id: link_name(director, member_id, MISSPELLING) for member_id in member_ids]
    assert sorted(response.status_code for response in run_concurrently(*links)) == [204, 409]


def test_name_without_a_letter_is_refused(attending, director):
    response = link_name(director, get_member_id(attending), "???")
    assert (response.status_code, response.json["field"]) == (422, "name")


def test_unlink_removes_the_case_from_the_attendings_list(fellow, attending, director):
    request_feedback(fellow)
    unlink_name(director, "luis munoz")
    assert list_ids(attending, "/supervised-cases") == []


def test_unlink_removes_access_to_the_case(fellow, attending, director):
    case, _ = request_feedback(fellow)
    unlink_name(director, "luis munoz")
    assert attending.client.get(f"/supervised-cases/{case['id']}").status_code == 404


def test_unlink_returns_open_requests_to_the_director(fellow, attending, director):
    _, request = request_feedback(fellow)
    unlink_name(director, "luis munoz")
    assert (list_ids(attending, "/feedback/inbox"), list_ids(director, "/feedback/unrouted")) == ([], [request["id"]])


def test_answer_keeps_its_author_when_the_name_is_linked_to_another_member(fellow, attending, director):
    _, request = request_feedback(fellow)
    answer_request(attending, request)
    unlink_name(director, "luis munoz")
    link_name(director, get_member_id(director), "Luis Muñoz")
    assert pull_request(fellow, request)["attendingMemberId"] == get_member_id(attending)


def test_author_sees_no_diagnosis_in_an_answer_after_an_unlink(fellow, attending, director):
    _, request = request_feedback(fellow)
    answer_request(attending, request)
    unlink_name(director, "luis munoz")
    [answer] = list_items(attending, "/feedback/answers")
    assert "Vitreous hemorrhage" not in answer.values()
