"""Syncs one year of analyst rating changes."""

import hashlib

from sqlalchemy import Date, cast, select

from quarterbell.market_data.history import get_history_start
from quarterbell.market_data.records import ProviderRating
from quarterbell.ratings.models import RatingChange
from quarterbell.sync.context import SyncContext


def sync_ratings(context: SyncContext) -> None:
    today = context.runtime.get_today()
    start_date = get_history_start(today)
    for symbols in context.iterate_symbol_batches():
        replies = context.fetch_all(
            symbols, lambda symbol: context.provider.list_ratings(symbol, start_date, today)
        )
        listed = {
            _build_rating_id(symbol, row): (symbol, row)
            for symbol, rows in replies.items()
            for row in rows
            if row.grade_time.date() >= start_date
        }
        with context.begin_transaction() as session:
            stored_ids = set(
                session.scalars(select(RatingChange.id).where(RatingChange.symbol.in_(replies)))
            )
            session.add_all(
                RatingChange(id=rating_id, symbol=symbol, **dict(row))
                for rating_id, (symbol, row) in listed.items()
                if rating_id not in stored_ids
            )
    if context.fetched_count:
        context.delete_rows(RatingChange, cast(RatingChange.grade_time, Date) < start_date)


def _build_rating_id(symbol: str, row: ProviderRating) -> str:
    identity = (symbol, row.firm, str(row.grade_time.date()), row.action, row.to_grade)
    return hashlib.sha256("\x00".join(identity).encode()).hexdigest()[:24]
