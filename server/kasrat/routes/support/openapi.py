import re
from copy import deepcopy
from typing import Any

from flask import Flask
from pydantic.alias_generators import to_camel

from kasrat.routes.support.endpoint import api

ERROR_RESPONSE = {
    "description": "An error",
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorResponse"}}},
}


def build_openapi_document(app: Flask) -> dict[str, Any]:
    with app.app_context():
        document: dict[str, Any] = deepcopy(api.spec)
    for operations in document["paths"].values():
        for operation in operations.values():
            operation["responses"].pop("422", None)
            operation["responses"]["default"] = ERROR_RESPONSE
            for parameter in operation["parameters"]:
                if parameter["in"] == "path":
                    parameter["name"] = to_camel(parameter["name"])
    document["paths"] = {
        re.sub(r"{(\w+)}", lambda match: f"{{{to_camel(match[1])}}}", path): operations
        for path, operations in document["paths"].items()
    }
    return document
