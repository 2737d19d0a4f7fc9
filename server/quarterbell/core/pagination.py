"""Keyset pagination: a cursor is the encoded sort key of a page's last item."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from typing import Annotated, Generic, TypeVar

from fastapi import Query
from pydantic import TypeAdapter
from pydantic_core import to_json

from quarterbell.core.errors import InvalidRequestError
from quarterbell.core.schemas import ApiModel

MAX_PAGE_SIZE = 2000

ItemT = TypeVar("ItemT")
SortKeyT = TypeVar("SortKeyT")

LimitParameter = Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)]
CursorParameter = Annotated[str | None, Query(max_length=400)]


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None = None


def build_page(
    items: Sequence[ItemT], limit: int, get_sort_key: Callable[[ItemT], object]
) -> Page[ItemT]:
    """Build a page from the result of a query for `limit + 1` items."""
    if len(items) <= limit:
        return Page(items=list(items))
    cursor = urlsafe_b64encode(to_json(get_sort_key(items[limit - 1]))).decode()
    return Page(items=list(items[:limit]), next_cursor=cursor)


def decode_cursor(cursor: str, sort_key_adapter: TypeAdapter[SortKeyT]) -> SortKeyT:
    try:
        return sort_key_adapter.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidRequestError("cursor is not a nextCursor value of this list") from error
