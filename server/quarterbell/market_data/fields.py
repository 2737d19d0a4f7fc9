"""Field types that normalise the provider's values and reject those that cannot be stored."""

from datetime import UTC, date, datetime
from decimal import Decimal
from typing import Annotated

from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
)
from pydantic.alias_generators import to_camel

from quarterbell.companies.symbols import CanonicalSymbol, normalize_symbol
from quarterbell.earnings.rules import round_to_hundredths


class WireModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, frozen=True)


def _remove_nul_characters(text: str) -> str:
    return text.replace("\x00", "")


def _normalize_symbol_value(value: object) -> object:
    return normalize_symbol(value) if isinstance(value, str) else value


def _remove_time_of_day(value: object) -> object:
    return value[:10] if isinstance(value, str) else value


def _convert_to_utc(instant: datetime) -> datetime:
    return instant.astimezone(UTC)


def _replace_invalid_value(value: object, validate: ValidatorFunctionWrapHandler) -> object:
    try:
        return validate(value)
    except ValidationError:
        return None


NONE_IF_INVALID = WrapValidator(_replace_invalid_value)

# PostgreSQL text and JSONB values cannot contain NUL.
StorableText = Annotated[str, AfterValidator(_remove_nul_characters)]
Label = Annotated[str, Field(max_length=300, pattern=r"^[^\x00]*[^\x00\s][^\x00]*$")]
OptionalLabel = Annotated[Label | None, NONE_IF_INVALID]
HttpsUrl = Annotated[str, Field(max_length=2000, pattern=r"^https://[^\x00\s]+$")]
Symbol = Annotated[CanonicalSymbol, BeforeValidator(_normalize_symbol_value)]
CalendarDate = Annotated[date, BeforeValidator(_remove_time_of_day)]
UnixTime = Annotated[
    datetime,
    Field(gt=datetime(1971, 1, 1, tzinfo=UTC), lt=datetime(2200, 1, 1, tzinfo=UTC)),
    AfterValidator(_convert_to_utc),
]
PositiveAmount = Annotated[float, Field(gt=1e-6, lt=1e12)]
Eps = Annotated[Decimal, Field(gt=-(10**9), lt=10**9), AfterValidator(round_to_hundredths)]
Revenue = Annotated[float, Field(gt=-1e15, lt=1e15), AfterValidator(round)]
