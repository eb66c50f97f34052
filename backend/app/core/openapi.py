"""Builds the OpenAPI document from which the app's types are generated."""

from typing import Any

from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic import TypeAdapter
from pydantic.alias_generators import to_camel

from app.schemas.live import ClientMessage, ServerMessage

SOCKET_MESSAGES: dict[str, Any] = {"ClientMessage": ClientMessage, "ServerMessage": ServerMessage}


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


def build_openapi(app: FastAPI) -> dict[str, Any]:
    """Return the HTTP routes' document, with the messages of WS /live added as components."""
    document = app.openapi()
    schemas = dict(document["components"]["schemas"])
    for name, message_type in SOCKET_MESSAGES.items():
        schema = TypeAdapter(message_type).json_schema(ref_template="#/components/schemas/{model}")
        schemas = schema.pop("$defs") | schemas | {name: schema}
    components = document["components"] | {"schemas": dict(sorted(schemas.items()))}
    return document | {"components": components}
