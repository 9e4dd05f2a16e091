"""Two devices that change one case."""

import pytest
from pydantic.alias_generators import to_camel
from sqlalchemy import update

from plana.core.database import db
from plana.logbook.cases.models import Case
from tests.factories import build_case
from tests.responses import list_values
from tests.sync.support import LATER, TOMBSTONE, build_conflict

LATEST = "2026-07-14T18:00:00.002Z"
FINAL = "2026-07-14T18:00:00.003Z"
STALE_EPOCH = "before-the-restore:program"


@pytest.fixture
def case(fellow):
    """A case that both devices have."""
    item = build_case(fellow, role="primary", diagnosis="ERM")
    fellow.push(cases=[item])
    return item


def build_edit(item, updated_at, **changes):
    prior_values = {field: [item[field]] for field in changes}
    edit = {
        "changedFields": list(changes),
        "priorValues": prior_values,
        "changedAt": dict.fromkeys(changes, updated_at),
    }
    return item | changes | edit | {"updatedAt": updated_at}


def pull_case(fellow):
    [record] = fellow.pull()["cases"]
    return record


def pull_lost_values(fellow):
    return list_values(fellow.pull()["conflicts"], "lostValues")


@pytest.fixture
def changed_role(fellow, case):
    fellow.push(cases=[build_edit(case, LATER, role="assisting")])


@pytest.mark.usefixtures("changed_role")
class TestAfterAnotherDeviceChangedTheRole:
    def test_edit_of_another_field_keeps_both_changes(self, fellow, case):
        fellow.push(cases=[build_edit(case, LATEST, patientCode="A-17")], syncEpoch=fellow.pull()["syncEpoch"])
        record = pull_case(fellow)
        assert (record["role"], record["patientCode"]) == ("assisting", "A-17")

    def test_edit_of_another_field_returns_the_merged_record(self, fellow, case):
        [result] = fellow.push(cases=[build_edit(case, LATEST, patientCode="A-17")])
        assert result["record"] == pull_case(fellow)

    def test_edit_of_another_field_creates_no_conflict(self, fellow, case):
        fellow.push(cases=[build_edit(case, LATEST, patientCode="A-17")])
        assert pull_lost_values(fellow) == []

    def test_stale_epoch_replaces_every_field(self, fellow, case):
        fellow.push(cases=[build_edit(case, LATEST, patientCode="A-17")], syncEpoch=STALE_EPOCH)
        assert pull_case(fellow)["role"] == "primary"

    def test_stale_epoch_keeps_a_value_that_the_device_had_not_pulled_as_a_conflict(self, fellow, case):
        fellow.push(cases=[build_edit(case, LATEST, patientCode="A-17")], syncEpoch=STALE_EPOCH)
        assert pull_lost_values(fellow) == [{"role": "assisting"}]

    def test_stale_epoch_creates_no_conflict_for_a_version_that_the_device_had_pulled(self, fellow, case):
        edit = build_edit(case, LATEST, patientCode="A-17") | {"pullCursor": fellow.pull()["nextCursor"]}
        fellow.push(cases=[edit], syncEpoch=STALE_EPOCH)
        assert pull_lost_values(fellow) == []

    def test_epoch_of_an_earlier_program_is_not_stale(self, fellow, case):
        database_epoch, _ = fellow.pull()["syncEpoch"].split(":")
        fellow.push(cases=[build_edit(case, LATEST, patientCode="A-17")], syncEpoch=f"{database_epoch}:other")
        assert pull_case(fellow)["role"] == "assisting"


def test_concurrent_edit_of_one_field_keeps_the_replaced_value_as_a_conflict(fellow, case):
    fellow.push(cases=[build_edit(case, LATER, diagnosis="VMT")])
    fellow.push(cases=[build_edit(case, LATEST, diagnosis="FTMH")])
    assert pull_lost_values(fellow) == [{"diagnosis": "VMT"}]


def test_edit_of_a_known_value_creates_no_conflict(fellow, case):
    fellow.push(cases=[build_edit(case, LATER, diagnosis="VMT")])
    assert pull_lost_values(fellow) == []


def test_repeated_push_creates_one_conflict(fellow, case):
    fellow.push(cases=[build_edit(case, LATER, diagnosis="VMT")])
    for _ in range(2):
        fellow.push(cases=[build_edit(case, LATEST, diagnosis="FTMH")])
    assert len(pull_lost_values(fellow)) == 1


def test_edit_that_undoes_a_concurrent_deletion_creates_a_conflict(fellow, case):
    fellow.push(cases=[case | TOMBSTONE])
    fellow.push(cases=[build_edit(case, LATEST, diagnosis="VMT")])
    assert pull_lost_values(fellow) == [{"deletedAt": LATER}]


def test_deletion_of_a_concurrently_edited_case_creates_a_conflict(fellow, case):
    fellow.push(cases=[build_edit(case, LATER, diagnosis="VMT")])
    fellow.push(cases=[build_edit(case, LATEST, deletedAt=LATEST)])
    assert pull_lost_values(fellow) == [{"deletedAt": None, "diagnosis": "VMT"}]


def test_deletion_with_refused_content_also_creates_a_conflict(fellow, case):
    fellow.push(cases=[build_edit(case, LATER, role="assisting")])
    fellow.push(cases=[build_edit(case, LATEST, deletedAt=LATEST, diagnosis="MRN 4471")])
    assert pull_lost_values(fellow) == [{"deletedAt": None, "role": "assisting"}]


def test_deletion_of_a_known_version_creates_no_conflict(fellow, case):
    fellow.push(cases=[build_edit(case, LATER, deletedAt=LATER)])
    assert pull_lost_values(fellow) == []


class TestAfterAnotherDeviceRevertedAnUnacknowledgedEdit:
    @pytest.fixture
    def edit(self, fellow, case):
        item = build_edit(case, LATER, role="assisting")
        fellow.push(cases=[item])
        fellow.push(cases=[build_edit(item, LATEST, role="primary")])
        return item

    def test_repeated_push_names_the_reverted_field(self, fellow, edit):
        assert list_values(fellow.push(cases=[edit]), "laterFields") == [["role"]]

    def test_later_version_keeps_the_reverted_value_as_a_conflict(self, fellow, edit):
        fellow.push(cases=[edit | {"updatedAt": FINAL}])
        assert pull_lost_values(fellow) == [{"role": "primary"}]


def test_superseded_edit_of_another_field_has_no_later_fields(fellow, case):
    fellow.push(cases=[build_edit(case, LATEST, role="assisting")])
    assert list_values(fellow.push(cases=[build_edit(case, LATER, diagnosis="VMT")]), "laterFields") == [[]]


def test_undo_of_a_known_deletion_creates_no_conflict(fellow, case):
    fellow.push(cases=[case | TOMBSTONE])
    fellow.push(cases=[build_edit(case | TOMBSTONE, LATEST, deletedAt=None)])
    assert pull_lost_values(fellow) == []


def test_omitted_field_keeps_its_stored_value(fellow, case):
    fellow.push(cases=[case | {"updatedAt": LATER, "patientCode": "A-17"}])
    del case["patientCode"]
    fellow.push(cases=[case | {"updatedAt": LATEST}])
    assert pull_case(fellow)["patientCode"] == "A-17"


def test_dismissed_conflict_keeps_no_value(fellow):
    fellow.push(conflicts=[build_conflict() | TOMBSTONE])
    assert pull_lost_values(fellow) == [{}]


@pytest.mark.parametrize("lost_values", [{"diagnosis": "MRN 1234567"}, {"unknownField": "ERM"}, {"role": "chief"}])
def test_conflict_with_a_value_that_a_case_cannot_hold_is_refused(fellow, lost_values):
    [result] = fellow.push(conflicts=[build_conflict(lostValues=lost_values)])
    assert (result["status"], result["field"]) == (422, "lostValues")


def test_push_in_the_format_of_release_1_1_0_keeps_the_fields_that_it_lacks(fellow, case):
    details = {"stepKeys": ["sf6"], "eye": "left", "complicationKeys": ["lens_touch"], "privateNote": "Go slower"}
    fellow.push(cases=[build_edit(case, LATER, **details)])
    released_item = {field: value for field, value in case.items() if field not in details}
    fellow.push(cases=[released_item | {"updatedAt": LATEST, "role": "assisting"}])
    assert pull_case(fellow).items() >= (details | {"role": "assisting"}).items()


@pytest.mark.parametrize("column", ["diagnosis", "attending_name", "patient_code", "private_note"])
def test_case_with_stored_text_that_the_current_rule_refuses_stays_editable(fellow, case, column):
    db.session.execute(update(Case).values({column: "MRN 4471"}))
    fellow.push(cases=[case | {"updatedAt": LATER, to_camel(column): "MRN 4471", "role": "assisting"}])
    assert pull_case(fellow)["role"] == "assisting"


def test_deletion_after_a_refused_edit_leaves_a_tombstone_for_a_case_that_the_server_lacks(fellow):
    refused_edit = build_edit(build_case(fellow, diagnosis="ERM"), LATER, diagnosis="MRN 4471")
    fellow.push(cases=[refused_edit | TOMBSTONE])
    record = pull_case(fellow)
    assert (record["diagnosis"], record["deletedAt"]) == ("ERM", LATER)
