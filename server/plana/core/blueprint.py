"""The OpenAPI settings that all resource blueprints share."""

from flask_openapi3 import APIBlueprint, Tag
from pydantic.alias_generators import to_camel

from plana.core.errors import ErrorBody

BEARER_SCHEME = "bearerToken"


def get_operation_id(*, name: str, **_route: str) -> str:
    return to_camel(name)


def create_blueprint(resource_name: str) -> APIBlueprint:
    return APIBlueprint(
        resource_name,
        __name__,
        abp_tags=[Tag(name=resource_name)],
        abp_responses={"422": ErrorBody, "default": ErrorBody},
        operation_id_callback=get_operation_id,
    )
