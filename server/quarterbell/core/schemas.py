"""The base model and parameter types that all routes share."""

from typing import Annotated

from fastapi import Query
from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

MAX_SEARCH_LENGTH = 100
# PostgreSQL text values cannot contain NUL.
NO_NUL_PATTERN = r"^[^\x00]*$"


class ApiModel(BaseModel):
    """A request or response body with camelCase field names."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


SearchParameter = Annotated[str, Query(max_length=MAX_SEARCH_LENGTH, pattern=NO_NUL_PATTERN)]
