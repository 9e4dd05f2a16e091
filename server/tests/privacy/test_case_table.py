import pytest

from plana.privacy import case_table
from tests.factories import build_case
from tests.privacy.support import download_archive
from tests.sync.support import build_procedure
from tests.vectors import load_vectors


def read_lines(archive, file_name):
    return archive.read(file_name).decode("utf-8-sig").splitlines()


def test_case_is_written_in_the_words_of_the_app(fellow):
    details = {"stepKeys": ["sf6", "endolaser"], "eye": "left", "complicationKeys": ["lens_touch"]}
    fellow.push(cases=[build_case(fellow, patientCode="ZQ-17", privateNote="Slow down", **details)])
    assert read_lines(download_archive(fellow), "cases.csv") == [
        "Date,Procedure,Category,CPT,Diagnosis,Role,Location,Attending,"
        "Patient code,Steps,Eye,Complications,Private note,Custom procedure group,Custom procedure counts toward",
        "2026-07-14,PPV,PPV,67036,Vitreous hemorrhage,Primary,Other location,Dr. Luis Muñoz,"
        "ZQ-17,Endolaser; SF6,Left eye,Lens touch,Slow down,,",
    ]


@pytest.mark.parametrize(
    ("requirement_keys", "expected_credits"), [(["vitrectomy", "rd_repair"], "Vitrectomy; RD repair"), ([], "Nothing")]
)
def test_custom_procedure_has_the_group_and_credits_that_import_reads(fellow, requirement_keys, expected_credits):
    procedure = build_procedure(group="macula", requirementKeys=requirement_keys)
    fellow.push(procedures=[procedure], cases=[build_case(fellow, procedureId=procedure["id"])])
    _header, line = read_lines(download_archive(fellow), "cases.csv")
    assert line.split(",")[-2:] == ["Macula", expected_credits]


@pytest.mark.parametrize(("file_name", "expected_diagnosis"), [("cases.csv", "ERM"), ("deleted_cases.csv", "PVR")])
def test_deleted_cases_have_their_own_file(fellow, file_name, expected_diagnosis):
    deleted_case = build_case(fellow, diagnosis="PVR", deletedAt="2026-07-15T00:00:00.000Z")
    fellow.push(cases=[build_case(fellow, diagnosis="ERM"), deleted_case])
    _header, *lines = read_lines(download_archive(fellow), file_name)
    assert [line.split(",")[4] for line in lines] == [expected_diagnosis]


def test_archive_explains_its_files(fellow):
    assert read_lines(download_archive(fellow), "README.txt")[0] == "Your Plana data"


def test_labels_are_those_of_the_app():
    assert load_vectors("case_labels") == {
        "category": case_table.CATEGORY_LABELS,
        "role": case_table.ROLE_LABELS,
        "eye": case_table.EYE_LABELS,
        "step": case_table.STEP_LABELS,
        "complication": case_table.COMPLICATION_LABELS,
        "group": case_table.GROUP_LABELS,
        "credit": case_table.CREDIT_LABELS,
    }
