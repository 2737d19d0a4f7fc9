"""Imports index constituents from a CSV file, for indexes that the provider does not list."""

import csv
from collections import defaultdict
from pathlib import Path

from sqlalchemy.orm import Session

from quarterbell.companies.membership import store_index_members
from quarterbell.companies.symbols import resolve_symbols
from quarterbell.core.response_cache import invalidate_cached_responses
from quarterbell.core.runtime import Runtime
from quarterbell.market_data.parsing import parse_rows
from quarterbell.market_data.records import Constituent, IndexMembers
from quarterbell.sync.lock import hold_sync_lock

INDEX_ALIASES = {"sp500": "^GSPC", "sp400": "^MID", "sp600": "^SP600"}

CsvRow = dict[str, str]


class ConstituentsFileError(Exception):
    pass


def import_constituents(runtime: Runtime, path: Path, index: str | None) -> dict[str, IndexMembers]:
    """A row belongs to `index`, else to its `index` column, else to the stem of `path`."""
    rows_by_index = defaultdict(list)
    for row in _read_rows(path):
        name = index or row.get("index") or path.stem
        rows_by_index[INDEX_ALIASES.get(name.lower(), name)].append(row)
    with hold_sync_lock(runtime, "companies"), runtime.sessions.begin() as session:
        members_by_index = {
            name: _parse_members(session, rows) for name, rows in rows_by_index.items()
        }
        if not any(members.constituents for members in members_by_index.values()):
            raise ConstituentsFileError(f"{path} has no valid value in a symbol or ticker column")
        store_index_members(session, members_by_index)
    invalidate_cached_responses(runtime)
    return members_by_index


def _read_rows(path: Path) -> list[CsvRow]:
    try:
        text = path.read_text(encoding="utf-8-sig")
        if "\x00" in text:
            raise csv.Error("it contains a NUL character")
        return [
            {column.strip().lower(): value.strip() for column, value in row.items() if column}
            for row in csv.DictReader(text.splitlines(), restval="")
        ]
    except (UnicodeDecodeError, csv.Error) as error:
        raise ConstituentsFileError(f"{path} is not a UTF-8 CSV file: {error}") from error


def _parse_members(session: Session, rows: list[CsvRow]) -> IndexMembers:
    spellings = [row.get("symbol") or row.get("ticker", "") for row in rows]
    stored_symbols = resolve_symbols(session, spellings)
    constituents = parse_rows(
        Constituent,
        (
            {"symbol": stored_symbols.get(spelling, spelling), "name": row.get("name")}
            for spelling, row in zip(spellings, rows, strict=True)
        ),
    )
    return IndexMembers(constituents, is_complete=len(constituents) == len(rows))
