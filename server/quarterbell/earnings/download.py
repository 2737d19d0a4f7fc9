"""Downloads the provider's calendar for the covered companies, one date per request."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import date

from sqlalchemy import select

from quarterbell.companies.models import IS_COVERED, Company
from quarterbell.earnings.row_spool import RowSpool
from quarterbell.market_data.records import EarningsDay, EarningsRow
from quarterbell.sync.context import SyncContext

# One date can have hundreds of rows.
DATE_BATCH_SIZE = 24


@dataclass(frozen=True)
class _Recipient:
    """A covered company to which the rows of a provider symbol apply."""

    symbol: str
    uses_eps: bool


@dataclass
class Download:
    # The dates whose reply was neither failed nor truncated.
    loaded_dates: set[date] = field(default_factory=set)
    # The companies that had an invalid row.
    skipped_symbols: set[str] = field(default_factory=set)
    row_count: int = 0


def download_calendar(context: SyncContext, dates: Sequence[date], spool: RowSpool) -> Download:
    recipients = _load_recipients(context)

    def fetch_covered_rows(day: date) -> EarningsDay:
        reply = context.provider.get_earnings_day(day)
        return EarningsDay(
            rows=[
                _assign_row(row, recipient)
                for row in reply.rows
                for recipient in recipients.get(row.symbol, ())
            ],
            skipped_symbols={
                recipient.symbol
                for symbol in reply.skipped_symbols
                for recipient in recipients.get(symbol, ())
            },
            is_truncated=reply.is_truncated,
        )

    download = Download()
    for batch in context.split_into_batches(dates, DATE_BATCH_SIZE):
        for day, reply in context.fetch_all(batch, fetch_covered_rows).items():
            spool.write_rows(reply.rows)
            download.row_count += len(reply.rows)
            download.skipped_symbols |= reply.skipped_symbols
            if not reply.is_truncated:
                download.loaded_dates.add(day)
    return download


def _load_recipients(context: SyncContext) -> dict[str, list[_Recipient]]:
    query = select(Company.symbol, Company.substitute_symbol, Company.uses_substitute_eps)
    recipients = defaultdict(list)
    with context.runtime.sessions() as session:
        for symbol, substitute_symbol, uses_eps in session.execute(query.where(IS_COVERED)):
            recipients[symbol].append(_Recipient(symbol, uses_eps=True))
            if substitute_symbol:
                recipients[substitute_symbol].append(_Recipient(symbol, uses_eps))
    return recipients


def _assign_row(row: EarningsRow, recipient: _Recipient) -> EarningsRow:
    without_eps = {} if recipient.uses_eps else {"eps_estimate": None, "eps_actual": None}
    return row.model_copy(update={"symbol": recipient.symbol, **without_eps})
