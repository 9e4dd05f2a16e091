from tests.access.matrix import Entry, Request, expect_status, send_json

DIRECTOR = {"directorName": "Imani Cole", "directorEmail": "imani.cole@example.org"}


def build_successor_request(scenario, _actor):
    return Request(path={"programId": scenario.program.id}, json=DIRECTOR)


def build_program_request(scenario, _actor):
    return Request(path={"programId": scenario.program.id}, json={"name": "Summit Retina"})


ENTRIES = [
    Entry("PATCH /admin/programs/{programId}", expect_status(204, "admin"), build_program_request),
    Entry("DELETE /admin/programs/{programId}", expect_status(204, "admin"), build_program_request),
    Entry("GET /admin/programs", expect_status(200, "admin")),
    Entry(
        "POST /admin/programs",
        expect_status(200, "admin"),
        send_json(name="Summit Retina", timeZone="America/Denver", **DIRECTOR),
    ),
    Entry("POST /admin/programs/{programId}/director-invitation", expect_status(204, "admin"), build_successor_request),
    Entry(
        "DELETE /admin/programs/{programId}/director-invitation", expect_status(204, "admin"), build_successor_request
    ),
]
