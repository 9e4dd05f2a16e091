from collections import Counter

from plana.auth.access import get_access_rule
from plana.core.schemas import Schema


def list_subclasses(base_class):
    return {subclass for child in base_class.__subclasses__() for subclass in {child, *list_subclasses(child)}}


def test_schema_names_are_unique(app):
    name_counts = Counter(schema.__name__ for schema in list_subclasses(Schema))
    assert [name for name, count in name_counts.items() if count > 1] == []


def test_every_api_route_is_documented_under_its_own_operation_id(app):
    api_endpoints = [endpoint for endpoint in app.view_functions if not endpoint.startswith("website.")]
    paths = app.api_doc["paths"].values()
    assert len({operation["operationId"] for path in paths for operation in path.values()}) == len(api_endpoints)


def test_every_route_has_an_access_rule(app):
    assert [endpoint for endpoint, view in app.view_functions.items() if get_access_rule(view) is None] == []
