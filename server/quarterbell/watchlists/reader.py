"""Finds the entries of a watchlist in a table or a plain list, whichever broker wrote it."""

import csv
import io
import re
from collections.abc import Container, Iterable, Iterator
from dataclasses import dataclass, field

DELIMITERS = ",;\t|"
# Normalized header names, in order of preference. The later ones can also head other columns.
SYMBOL_HEADERS = (
    "symbol", "ticker", "tickersymbol", "stocksymbol", "symbolticker", "symbolcusip",
    "securitysymbol", "stockticker", "symbols", "tickers", "financialinstrument", "instrument",
)  # fmt: skip
WORD_PATTERN = re.compile(r"([A-Z_]+:)?[$^]?[A-Z]{1,5}([./-][A-Z]{1,4}| [ABC])?\**", re.IGNORECASE)
# The OCC form `NVDA270219C200`, or a symbol and an expiry date followed by call or put.
OPTION_PATTERN = re.compile(
    r"[-+.]?[A-Z./]{1,6}(\s*\d{6}[CP]\d|\s.{0,40}\d.{0,40}\b(C|P|CALL|PUT)$)", re.IGNORECASE
)
LIST_SEPARATOR_PATTERN = re.compile(f"[{DELIMITERS}]")
LIST_MARKER_PATTERN = re.compile(
    r"^([-*•]|\d+[.)]|(symbol|ticker|stock|watchlist)s?:)\s+", re.IGNORECASE
)


@dataclass(frozen=True)
class Entry:
    line: int
    text: str
    # The cells of the entry's table row, by normalized header name.
    cells: dict[str, str] = field(default_factory=dict)


@dataclass(frozen=True)
class Row:
    line: int
    cells: list[str]


def read_entries(text: str, share_class_symbols: Container[str]) -> Iterable[Entry]:
    """Raise `csv.Error` for malformed text. `share_class_symbols` keeps `BRK B` in one piece."""
    tables = (_parse_rows(text, delimiter) for delimiter in DELIMITERS)
    rows = max(tables, key=_rank_table)
    if (header_name := _find_symbol_header(rows)) and (
        entries := list(_read_named_column(rows, header_name))
    ):
        return entries
    if (index := _find_symbol_column(rows)) is not None:
        return [Entry(row.line, cell) for row in rows if (cell := _get_cell(row, index))]
    return _read_list(text, share_class_symbols)


def _parse_rows(text: str, delimiter: str) -> list[Row]:
    reader = csv.reader(io.StringIO(text, newline=None), delimiter=delimiter, skipinitialspace=True)
    rows = (Row(reader.line_num, [cell.strip() for cell in cells]) for cells in reader)
    return [row for row in rows if any(row.cells)]


def _rank_table(rows: list[Row]) -> tuple[bool, int, int]:
    """The right delimiter isolates a symbol header, or else the most symbols."""
    symbol_count = sum(_is_symbol_shaped(cell) for row in rows for cell in row.cells)
    cell_count = sum(len(row.cells) for row in rows)
    return _find_symbol_header(rows) is not None, symbol_count, cell_count


def _get_cell(row: Row, index: int) -> str:
    return row.cells[index] if index < len(row.cells) else ""


def _is_symbol_shaped(text: str) -> bool:
    return WORD_PATTERN.fullmatch(text) is not None


def _normalize_header(cell: str) -> str:
    return re.sub(r"\(.*?\)|[^a-z]", "", cell[:80].lower())


def _find_symbol_header(rows: list[Row]) -> str | None:
    names = set(map(_normalize_header, {cell for row in rows for cell in row.cells}))
    return next((name for name in SYMBOL_HEADERS if name in names), None)


def _read_named_column(rows: list[Row], header_name: str) -> Iterator[Entry]:
    """Skip the title rows. Each repeated header starts a table with its own column order."""
    header: list[str] = []
    for row in rows:
        names = [_normalize_header(cell) for cell in row.cells]
        if header_name in names:
            header = names
        elif text := (cells := dict(zip(header, row.cells, strict=False))).get(header_name):
            yield Entry(row.line, text, cells)


def _find_symbol_column(rows: list[Row]) -> int | None:
    """Find the column with the most distinct symbols in a table that has no known header.

    Return None for a list, which has no column of numbers or names.
    """
    columns: dict[int, list[str]] = {}
    wide_rows = [row for row in rows if len(row.cells) > 1]
    for row in wide_rows:
        for index, cell in enumerate(row.cells):
            if cell:
                columns.setdefault(index, []).append(cell)
    has_data_column = any(
        sum(not _is_symbol_shaped(cell) for cell in cells) * 2 > len(rows)
        for cells in columns.values()
    )
    if len(wide_rows) < 2 or not has_data_column:
        return None
    return max(columns, key=lambda index: len(set(filter(_is_symbol_shaped, columns[index]))))


def _read_list(text: str, share_class_symbols: Container[str]) -> Iterator[Entry]:
    for line_number, line in enumerate(io.StringIO(text, newline=None), start=1):
        for item in LIST_SEPARATOR_PATTERN.split(line):
            phrase = LIST_MARKER_PATTERN.sub("", item.strip().strip("\"'[]"))
            # "#" starts a comment or a section title.
            if phrase and not phrase.startswith("#"):
                for word in _split_phrase(phrase, share_class_symbols):
                    yield Entry(line_number, word)


def _split_phrase(phrase: str, share_class_symbols: Container[str]) -> list[str]:
    """Split `AAPL MSFT`, separate `AAPL` from `Apple Inc`, and leave prose whole."""
    words: list[str] = []
    for word in phrase.split():
        if words and f"{words[-1]}.{word}".upper() in share_class_symbols:
            words[-1] += f".{word}"
        else:
            words.append(word)
    if OPTION_PATTERN.match(phrase):
        return [phrase]
    # A capitalized word marks a name, except where a phone keyboard capitalized the first letter.
    has_no_name = phrase[1:].islower() or all(word.isupper() or word.islower() for word in words)
    if has_no_name and all(map(_is_symbol_shaped, words)):
        return words
    first_word, *other_words = words
    if (
        other_words
        and len(first_word) > 1
        and first_word.isupper()
        and _is_symbol_shaped(first_word)
    ):
        return [first_word, " ".join(other_words)]
    return [phrase]
