"""Validation of provider replies. An invalid row is skipped; an invalid envelope is an error."""

from collections.abc import Iterable
from typing import TypeVar

import structlog
from pydantic import BaseModel, JsonValue, ValidationError

from quarterbell.market_data.provider import ProviderError

logger = structlog.get_logger()

RecordT = TypeVar("RecordT", bound=BaseModel)


def require_object(body: JsonValue) -> dict[str, JsonValue]:
    if not isinstance(body, dict) or "error" in body:
        raise ProviderError("The reply is not the expected JSON object")
    return body


def require_array(value: JsonValue) -> list[JsonValue]:
    if not isinstance(value, list):
        raise ProviderError("The reply does not contain the expected JSON array")
    return value


def parse_record(model: type[RecordT], value: object) -> RecordT:
    try:
        return model.model_validate(value)
    except ValidationError as error:
        fields = sorted({str(problem["loc"][0]) for problem in error.errors() if problem["loc"]})
        raise ProviderError(f"{model.__name__} has invalid fields: {fields}") from None


def parse_row(model: type[RecordT], row: object) -> RecordT | None:
    try:
        return parse_record(model, row)
    except ProviderError as error:
        logger.warning("provider_row_skipped", reason=str(error), row=repr(row)[:300])
        return None


def parse_rows(model: type[RecordT], rows: Iterable[object]) -> list[RecordT]:
    return [record for row in rows if (record := parse_row(model, row)) is not None]
