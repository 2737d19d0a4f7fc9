"""The company filters that the calendar, company and rating lists share."""

from typing import Annotated

from fastapi import Depends, Query
from sqlalchemy import ColumnElement, and_, case, false, literal, true

from quarterbell.companies.cap_classes import CAP_BOUNDS, CapClass
from quarterbell.companies.models import Company
from quarterbell.companies.search_key import build_search_key
from quarterbell.companies.symbols import COMPACT_SYMBOL, get_compact_symbol, normalize_symbol
from quarterbell.core.database import build_any_condition
from quarterbell.core.errors import InvalidRequestError

MAX_SYMBOL_COUNT = 200
NO_MATCH_RANK = 4


async def _parse_symbols(
    symbols: Annotated[
        str | None, Query(max_length=4000, description="Up to 200 comma-separated symbols")
    ] = None,
) -> list[str] | None:
    if symbols is None:
        return None
    parsed = [symbol for spelling in symbols.split(",") if (symbol := normalize_symbol(spelling))]
    if len(parsed) > MAX_SYMBOL_COUNT:
        raise InvalidRequestError(f"symbols exceeds the limit of {MAX_SYMBOL_COUNT} symbols")
    return parsed


SymbolsDependency = Annotated[list[str] | None, Depends(_parse_symbols)]


def build_symbols_condition(symbols: list[str] | None) -> ColumnElement[bool]:
    return true() if symbols is None else build_any_condition(Company.symbol, symbols)


def build_cap_condition(cap: CapClass | None) -> ColumnElement[bool]:
    if cap is None:
        return true()
    lower, upper = CAP_BOUNDS[cap]
    return and_(Company.market_cap >= lower, Company.market_cap < upper)


def build_search_rank(search: str) -> ColumnElement[int]:
    """Rank companies by exact symbol, symbol prefix, name prefix, then any part of the name."""
    if not search.strip():
        return literal(0)
    symbol, name_key = get_compact_symbol(search), build_search_key(search)
    # Both keys are alphanumeric, so neither contains a LIKE wildcard.
    return case(
        (literal(symbol) == COMPACT_SYMBOL, 0),
        (COMPACT_SYMBOL.startswith(symbol) if symbol else false(), 1),
        (Company.name_search_key.startswith(name_key) if name_key else false(), 2),
        (Company.name_search_key.contains(name_key) if name_key else false(), 3),
        else_=NO_MATCH_RANK,
    )


def build_search_condition(search: str) -> ColumnElement[bool]:
    return build_search_rank(search) < NO_MATCH_RANK
