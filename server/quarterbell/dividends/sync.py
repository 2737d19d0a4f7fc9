"""Syncs dividends from one year back to one year ahead."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import date, timedelta

from sqlalchemy import select

from quarterbell.dividends.models import Dividend
from quarterbell.market_data.history import get_history_start
from quarterbell.market_data.records import ProviderDividend
from quarterbell.sync.context import SyncContext


def sync_dividends(context: SyncContext) -> None:
    today = context.runtime.get_today()
    start_date, end_date = get_history_start(today), today + timedelta(days=365)
    for symbols in context.iterate_symbol_batches():
        replies = context.fetch_all(
            symbols, lambda symbol: context.provider.list_dividends(symbol, start_date, end_date)
        )
        # An empty reply can mean a range outside the provider plan, so it deletes nothing.
        replies = {symbol: rows for symbol, rows in replies.items() if rows}
        with context.begin_transaction() as session:
            stored = session.scalars(select(Dividend).where(Dividend.symbol.in_(replies)))
            unlisted = {(dividend.symbol, dividend.ex_date): dividend for dividend in stored}
            for symbol, rows in replies.items():
                for ex_date, payments in _group_by_ex_date(rows).items():
                    dividend = unlisted.pop((symbol, ex_date), None)
                    dividend = dividend or Dividend(symbol=symbol, ex_date=ex_date)
                    # Rows that repeat an amount are duplicates; other amounts are extra dividends.
                    dividend.amount = round(sum({payment.amount for payment in payments}), 6)
                    pay_dates = [payment.pay_date for payment in payments if payment.pay_date]
                    dividend.pay_date = min(pay_dates, default=None)
                    session.add(dividend)
            for dividend in unlisted.values():
                session.delete(dividend)


def _group_by_ex_date(rows: Iterable[ProviderDividend]) -> dict[date, list[ProviderDividend]]:
    groups = defaultdict(list)
    for row in rows:
        groups[row.ex_date].append(row)
    return groups
