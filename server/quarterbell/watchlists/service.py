"""Previews a watchlist import. It stores nothing."""

import csv
from collections import Counter
from itertools import islice

from sqlalchemy import select

from quarterbell.companies.models import Company
from quarterbell.companies.symbols import resolve_symbols
from quarterbell.core.errors import InvalidRequestError
from quarterbell.core.runtime import Runtime
from quarterbell.watchlists.classifier import extract_ticker
from quarterbell.watchlists.reader import Entry, read_entries
from quarterbell.watchlists.schemas import ImportedCompany, SkippedRow, SkipReason, WatchlistImport

MAX_ENTRY_COUNT = 20_000
MAX_SKIPPED_TEXT_LENGTH = 80


class EmptyFileError(InvalidRequestError):
    code = "empty_file"


class UnreadableFileError(InvalidRequestError):
    code = "unreadable_file"


class TooManyRowsError(InvalidRequestError):
    code = "too_many_rows"


class NoSymbolsError(InvalidRequestError):
    code = "no_symbols"


class NoCoveredSymbolsError(InvalidRequestError):
    code = "no_covered_symbols"


def preview_import(runtime: Runtime, content: bytes) -> WatchlistImport:
    # Symbols are ASCII, so a replaced byte can only affect a name or a note.
    text = content.decode("utf-8-sig", errors="replace")
    with runtime.sessions() as session:
        share_classes = set(
            session.scalars(select(Company.symbol).where(Company.symbol.contains(".")))
        )
    tickers = [(entry, extract_ticker(entry)) for entry in _read_entries(text, share_classes)]
    companies = _find_companies(
        runtime, {ticker for _, ticker in tickers if not isinstance(ticker, SkipReason)}
    )
    skipped_rows = [
        SkippedRow(
            line=entry.line,
            text=entry.text[:MAX_SKIPPED_TEXT_LENGTH],
            reason=ticker if isinstance(ticker, SkipReason) else SkipReason.NOT_COVERED,
        )
        for entry, ticker in tickers
        if ticker not in companies
    ]
    if not companies:
        raise _build_empty_result_error(skipped_rows)
    by_symbol = dict(sorted((company.symbol, company.name) for company in companies.values()))
    return WatchlistImport(
        symbols=list(by_symbol),
        companies=[ImportedCompany(symbol=symbol, name=name) for symbol, name in by_symbol.items()],
        skipped_rows=skipped_rows,
    )


def _read_entries(text: str, share_class_symbols: set[str]) -> list[Entry]:
    if not text.strip():
        raise EmptyFileError("file is empty")
    if "\x00" in text or text.startswith("%PDF"):
        raise UnreadableFileError(
            "file is a PDF or has NUL bytes, as workbooks and UTF-16 do; save it as CSV (UTF-8)"
        )
    if text.count("\n") > MAX_ENTRY_COUNT:
        raise TooManyRowsError(f"file has more than {MAX_ENTRY_COUNT} lines")
    try:
        entries = list(islice(read_entries(text, share_class_symbols), MAX_ENTRY_COUNT + 1))
    except csv.Error as error:
        raise UnreadableFileError(f"file is not valid CSV: {error}") from error
    if len(entries) > MAX_ENTRY_COUNT:
        raise TooManyRowsError(f"file has more than {MAX_ENTRY_COUNT} entries")
    return entries


def _find_companies(runtime: Runtime, tickers: set[str]) -> dict[str, Company]:
    """Map each of `tickers` that names a covered company to that company."""
    with runtime.sessions() as session:
        symbols = resolve_symbols(session, tickers)
        companies = session.scalars(select(Company).where(Company.symbol.in_(symbols.values())))
        covered = {company.symbol: company for company in companies if company.indexes}
    return {
        ticker: covered[symbol]
        for ticker, symbol in symbols.items()
        # `BRKB` is BRK.B, but the share class `BA.C` is not BAC.
        if symbol in covered and ("." in symbol or "." not in ticker)
    }


def _build_empty_result_error(skipped_rows: list[SkippedRow]) -> InvalidRequestError:
    counts = Counter(
        row.reason for row in skipped_rows if row.reason is not SkipReason.NOT_A_SYMBOL
    )
    if not counts:
        return NoSymbolsError("file has no symbols in a Symbol or Ticker column or in a plain list")
    summary = ", ".join(f"{count} {reason}" for reason, count in counts.most_common())
    return NoCoveredSymbolsError(f"file names no covered company; skipped entries: {summary}")
