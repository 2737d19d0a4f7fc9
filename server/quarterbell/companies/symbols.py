"""Resolves the spellings of a ticker symbol to the stored dot form."""

import re
from collections.abc import Iterable
from typing import Annotated

from pydantic import StringConstraints
from sqlalchemy import func, select
from sqlalchemy.orm import Session
from starlette.convertors import StringConvertor, register_url_convertor

from quarterbell.companies.models import Company
from quarterbell.core.database import build_any_condition
from quarterbell.core.errors import NotFoundError

SYMBOL_PATTERN = r"^[A-Z0-9]{1,10}(\.[A-Z0-9]{1,4}){0,2}$"
CanonicalSymbol = Annotated[str, StringConstraints(pattern=SYMBOL_PATTERN)]

COMPACT_SYMBOL = func.replace(Company.symbol, ".", "")


class _SymbolConvertor(StringConvertor):
    """Matches `{symbol:symbol}` in a route path, including a share class such as `MOG/A`."""

    regex = "[^/]+(?:/[A-Za-z])?"


register_url_convertor("symbol", _SymbolConvertor())


class CompanyNotFoundError(NotFoundError):
    code = "company_not_found"

    def __init__(self) -> None:
        super().__init__("No company has the given symbol")


def normalize_symbol(spelling: str) -> str:
    """Convert `MOG-A`, `MOG/A`, `mog a` and `NYSE:MOG.A` to `MOG.A`."""
    ticker = spelling.rpartition(":")[2].upper()
    return ".".join(re.findall(r"[^\W_]+", ticker))


def get_compact_symbol(spelling: str) -> str:
    return normalize_symbol(spelling).replace(".", "")


def resolve_symbols(session: Session, spellings: Iterable[str]) -> dict[str, str]:
    """Map each of `spellings` that names a stored company to its symbol, with one query."""
    compact_symbols = {spelling: get_compact_symbol(spelling) for spelling in spellings}
    candidates = set(
        session.scalars(
            select(Company.symbol).where(
                build_any_condition(COMPACT_SYMBOL, compact_symbols.values())
            )
        )
    )
    by_compact_symbol = {get_compact_symbol(symbol): symbol for symbol in sorted(candidates)}
    resolved = {}
    for spelling, compact_symbol in compact_symbols.items():
        if (symbol := normalize_symbol(spelling)) in candidates:
            resolved[spelling] = symbol
        elif compact_symbol in by_compact_symbol:
            resolved[spelling] = by_compact_symbol[compact_symbol]
    return resolved


def resolve_symbol(session: Session, spelling: str) -> str:
    """Return the stored symbol for `spelling`, or raise `CompanyNotFoundError`."""
    symbol = resolve_symbols(session, [spelling]).get(spelling)
    if symbol is None:
        raise CompanyNotFoundError
    return symbol
