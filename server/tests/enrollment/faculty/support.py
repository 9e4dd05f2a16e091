from tests.feedback.attendings.support import get_directory


def list_picker_names(fellow):
    return [
        attending["name"] for attending in fellow.client.get("/catalog").json["attendings"] if attending["isActive"]
    ]


def list_admissions(staff):
    return get_directory(staff)["admissions"]


def confirm_admissions(director, admissions):
    return director.client.post("/faculty-confirmations", json={"items": admissions})


def confirm_everyone(director):
    assert confirm_admissions(director, list_admissions(director)).status_code == 204


def correct_name(staff, member_id, full_name, **fields):
    return staff.client.put(f"/attendings/{member_id}/name", json={"fullName": full_name} | fields)
