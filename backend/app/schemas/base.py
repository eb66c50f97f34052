"""The base model and field types that the HTTP and socket schemas share."""

from typing import Literal

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel
from typing_extensions import TypeAliasType

Lang = TypeAliasType("Lang", Literal["zh", "en", "vi"])


class CamelModel(BaseModel):
    """A model whose JSON field names are camelCase."""

    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True
    )
