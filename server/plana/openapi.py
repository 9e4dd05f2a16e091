"""Prints the OpenAPI document: python -m plana.openapi."""

import json
from secrets import token_hex
from typing import Any

from plana.app import Application, create_app
from plana.auth.access import allow_anonymous, get_access_rule
from plana.core.blueprint import BEARER_SCHEME, get_operation_id
from plana.core.settings import Settings


def build_document(app: Application) -> dict[str, Any]:
    """Return the document, with each operation's security derived from its access rule."""
    anonymous_operation_ids = {
        get_operation_id(name=view.__name__)
        for view in app.view_functions.values()
        if get_access_rule(view) == allow_anonymous
    }
    document = app.api_doc
    for path_item in document["paths"].values():
        for operation in path_item.values():
            is_anonymous = operation["operationId"] in anonymous_operation_ids
            operation["security"] = [] if is_anonymous else [{BEARER_SCHEME: []}]
    return document


if __name__ == "__main__":
    # Building the document opens no connection and signs nothing.
    unused_settings = Settings(database_url="postgresql://", secret_key=token_hex(), public_url="http://localhost")
    print(json.dumps(build_document(create_app(unused_settings)), indent=2, sort_keys=True))
