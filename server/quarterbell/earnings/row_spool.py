"""Regroups calendar rows from dates to companies on disk, so that memory use stays flat."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from pathlib import Path

from quarterbell.market_data.records import EarningsRow
from quarterbell.sync.context import BATCH_SIZE


class RowSpool:
    """Keeps one file in `directory` for each batch of `symbols`."""

    def __init__(self, directory: Path, symbols: Sequence[str]) -> None:
        self._paths = {
            symbol: directory / str(index // BATCH_SIZE) for index, symbol in enumerate(symbols)
        }
        for path in set(self._paths.values()):
            path.touch()

    def write_rows(self, rows: Iterable[EarningsRow]) -> None:
        lines_by_path = defaultdict(list)
        for row in rows:
            lines_by_path[self._paths[row.symbol]].append(row.model_dump_json() + "\n")
        for path, lines in lines_by_path.items():
            with path.open("a") as file:
                file.writelines(lines)

    def read_rows(self, symbols: Sequence[str]) -> dict[str, list[EarningsRow]]:
        rows_by_symbol = defaultdict(list)
        for path in {self._paths[symbol] for symbol in symbols}:
            for row in map(EarningsRow.model_validate_json, path.read_text().splitlines()):
                rows_by_symbol[row.symbol].append(row)
        return rows_by_symbol
