"""Syncs earnings events and publishes the changes that open screens must show."""

from collections import defaultdict
from collections.abc import Container, Mapping, Sequence
from dataclasses import replace
from datetime import date, timedelta
from pathlib import Path
from tempfile import TemporaryDirectory

from sqlalchemy import exists, select

from quarterbell.companies.models import Company
from quarterbell.core.pagination import Page
from quarterbell.core.publisher import publish_live_update
from quarterbell.earnings.deduplication import deduplicate_rows
from quarterbell.earnings.download import download_calendar
from quarterbell.earnings.models import EarningsEvent
from quarterbell.earnings.reconciliation import Listing, reconcile_events
from quarterbell.earnings.row_spool import RowSpool
from quarterbell.earnings.rules import build_calendar_item
from quarterbell.holidays.trading_days import get_previous_trading_day
from quarterbell.market_data.history import get_history_start
from quarterbell.market_data.records import EarningsRow
from quarterbell.sync.context import SyncContext, SyncError
from quarterbell.votes.models import Vote

LOOKAHEAD_DAYS = 90


def sync_earnings(context: SyncContext) -> None:
    today = context.runtime.get_today()
    start_date = get_history_start(today)
    dates = list_dates(start_date, today + timedelta(days=LOOKAHEAD_DAYS))
    if not sync_earnings_dates(context, dates, can_cancel=True):
        raise SyncError("The provider listed no report of a covered company")
    _prune_events(context, start_date)


def poll_actuals(context: SyncContext) -> None:
    today = context.runtime.get_today()
    sync_earnings_dates(context, list_dates(get_previous_trading_day(today), today))


def list_dates(start_date: date, end_date: date) -> list[date]:
    return [start_date + timedelta(days=index) for index in range((end_date - start_date).days + 1)]


def sync_earnings_dates(
    context: SyncContext, dates: Sequence[date], *, can_cancel: bool = False
) -> int:
    """Store the reports on `dates` and return the row count. A failed date fails the sync last."""
    with context.runtime.sessions() as session:
        symbols = session.scalars(select(Company.symbol).order_by(Company.symbol)).all()
    with TemporaryDirectory() as directory:
        spool = RowSpool(Path(directory), symbols)
        download = download_calendar(context, dates, spool)
        missing_dates = set(dates) - download.loaded_dates
        listing = Listing(
            now=context.runtime.clock(),
            loaded_dates=download.loaded_dates,
            is_complete=can_cancel and not missing_dates and download.row_count > 0,
        )
        for batch in context.split_into_batches(symbols):
            rows = spool.read_rows(batch)
            if affected_symbols := batch if listing.is_complete else list(rows):
                _store_batch(context, affected_symbols, rows, listing, download.skipped_symbols)
    if missing_dates:
        raise SyncError(
            f"The replies for {len(missing_dates)} dates failed or were truncated, "
            f"first {min(missing_dates)}"
        )
    return download.row_count


def _store_batch(
    context: SyncContext,
    symbols: Sequence[str],
    rows_by_symbol: Mapping[str, list[EarningsRow]],
    listing: Listing,
    skipped_symbols: Container[str],
) -> None:
    today = context.runtime.get_today()
    changed_items = []
    with context.begin_transaction() as session:
        events_by_symbol = defaultdict(list)
        for event in session.scalars(
            select(EarningsEvent).where(EarningsEvent.symbol.in_(symbols))
        ):
            events_by_symbol[event.symbol].append(event)
        for company in session.scalars(select(Company).where(Company.symbol.in_(symbols))).all():
            events = events_by_symbol[company.symbol]
            initial_states = [_get_live_state(event) for event in events]
            rows = deduplicate_rows(rows_by_symbol.get(company.symbol, []), today)
            is_complete = listing.is_complete and company.symbol not in skipped_symbols
            session.add_all(
                reconcile_events(events, rows, replace(listing, is_complete=is_complete))
            )
            changed_items += [
                build_calendar_item(event, company)
                for event, initial_state in zip(events, initial_states, strict=True)
                if _get_live_state(event) != initial_state
            ]
    if changed_items:
        publish_live_update(context.runtime, "earnings", Page(items=changed_items))


def _get_live_state(event: EarningsEvent) -> tuple[object, ...]:
    return event.date, event.session, event.status, event.eps_actual, event.revenue_actual


def _prune_events(context: SyncContext, start_date: date) -> None:
    has_votes = exists().where(Vote.event_id == EarningsEvent.id)
    context.delete_rows(EarningsEvent, (EarningsEvent.date < start_date) & ~has_votes)
