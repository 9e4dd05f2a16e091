"""Schemathesis fuzzing of every route, as the callers that it admits. FUZZ_EXAMPLE_COUNT=200 searches longer.

Generated ids would all answer 404, so each generated request keeps some values of the access matrix's valid request.
"""

import json
import os
from random import Random

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from sqlalchemy import delete

from plana.core.database import db
from plana.core.rate_limits.models import RateLimitCounter
from tests.access.matrix import Request
from tests.access.routes import ENTRIES, list_admitted_names
from tests.auth.support import build_authorization

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "10"))
CHECKS = [
    schemathesis.checks.not_a_server_error,
    schemathesis.checks.content_type_conformance,
    schemathesis.checks.response_schema_conformance,
]


def list_caller_names(entry):
    """A GET response depends on the caller. Input handling does not, so any other route gets one seeded caller."""
    admitted_names = list_admitted_names(entry)
    return admitted_names if entry.route.startswith("GET") else Random(entry.route).sample(admitted_names, 1)


CALLS = [
    pytest.param(entry, caller_name, id=f"{entry.route}-{caller_name}")
    for entry in ENTRIES
    for caller_name in list_caller_names(entry)
]


def convert_to_json_types(value):
    return json.loads(json.dumps(value, default=str))


@pytest.fixture(scope="module")
def api_schema(migrated_app):
    # Without security requirements, Schemathesis does not replace the caller's token with a generated one.
    config = schemathesis.Config.from_dict({"generation": {"with-security-parameters": False}})
    return schemathesis.openapi.from_dict(convert_to_json_types(migrated_app.api_doc), config=config)


def mix_values(data, valid_values, generated_values):
    """Return `generated_values`, with a random subset of `valid_values` in place of theirs."""
    if not valid_values or not isinstance(generated_values, dict):
        return generated_values
    return generated_values | {name: value for name, value in valid_values.items() if data.draw(st.booleans())}


@pytest.mark.parametrize(("entry", "caller_name"), CALLS)
def test_generated_request_gets_neither_a_5xx_nor_a_response_outside_the_schema(
    api_schema, client, scenario, entry, caller_name
):
    actor = None if caller_name == "anonymous" else getattr(scenario, caller_name)
    valid = Request(**convert_to_json_types(vars(entry.build_request(scenario, actor))))
    headers = (build_authorization(actor.access_token) if actor else {}) | (valid.headers or {})
    method, path = entry.route.split()
    operation = api_schema[path][method]

    def check_case(case):
        db.session.execute(delete(RateLimitCounter))
        case.call_and_validate(app=client.application, session=client, headers=headers, checks=CHECKS)

    # A request can change the database, so shrinking would not reproduce a failure.
    @seed(caller_name)
    @settings(max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck))
    @given(st.one_of(operation.as_strategy(mode) for mode in GenerationMode), st.data())
    def check_generated_cases(case, data):
        case.path_parameters = mix_values(data, valid.path, case.path_parameters)
        case.query = mix_values(data, valid.query, case.query)
        case.body = mix_values(data, valid.json, case.body)
        check_case(case)

    check_generated_cases()
    body = {"body": valid.json, "media_type": "application/json"} if valid.json is not None else {}
    check_case(operation.Case(path_parameters=valid.path, query=valid.query, **body))
