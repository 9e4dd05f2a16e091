from tests.factories import build_case


def test_pushed_case_is_pulled_with_its_server_owned_fields(fellow, attending, program):
    case = build_case(fellow)
    assert fellow.push(cases=[case]) == [{"id": case["id"], "status": 200}]
    assert fellow.pull()["cases"] == [
        case
        | {
            "fellowId": str(fellow.user.id),
            "programId": str(program.id),
            "attendingMemberId": str(attending.membership.id),
        }
    ]
