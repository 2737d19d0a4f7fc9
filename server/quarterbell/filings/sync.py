"""Syncs one year of 10-K, 10-Q and 8-K filings, with the periods that they cover."""

from collections import defaultdict
from collections.abc import Mapping
from datetime import date, timedelta
from functools import partial

import structlog
from sqlalchemy import select

from quarterbell.filings.models import Filing, FilingForm
from quarterbell.market_data.history import get_history_start
from quarterbell.market_data.provider import ProviderError, ReportFrequency
from quarterbell.market_data.records import ProviderFiling
from quarterbell.sync.context import SyncContext

logger = structlog.get_logger()

AMENDMENT_SUFFIX = "/A"
REPORT_FREQUENCIES: dict[FilingForm, ReportFrequency] = {
    FilingForm.ANNUAL_REPORT: "annual",
    FilingForm.QUARTERLY_REPORT: "quarterly",
}
# The provider can list a filing, and especially its period, days after the filing date.
LISTING_DELAY = timedelta(days=7)
PERIOD_DELAY = timedelta(days=14)


def sync_filings(context: SyncContext) -> None:
    for symbols in context.iterate_symbol_batches():
        stored: dict[str, list[Filing]] = defaultdict(list)
        with context.runtime.sessions() as session:
            for filing in session.scalars(select(Filing).where(Filing.symbol.in_(symbols))):
                stored[filing.symbol].append(filing)
        changed = context.fetch_all(symbols, partial(_fetch_filings, context, dict(stored)))
        with context.begin_transaction() as session:
            for filings in changed.values():
                session.add_all(filings)
    if context.fetched_count:
        start_date = get_history_start(context.runtime.get_today())
        context.delete_rows(Filing, Filing.filed_date < start_date)


def _fetch_filings(
    context: SyncContext, stored_by_symbol: Mapping[str, list[Filing]], symbol: str
) -> list[Filing]:
    """Return the new filings of `symbol`, and the recent ones that lacked a period."""
    today = context.runtime.get_today()
    stored = stored_by_symbol.get(symbol, [])
    start_date = max([get_history_start(today), *(f.filed_date - LISTING_DELAY for f in stored)])
    rows = {
        row.access_number: row
        for row in context.provider.list_filings(symbol, start_date, today)
        if start_date <= row.filed_date <= today
    }
    stored_numbers = {filing.access_number for filing in stored}
    filings = [
        _create_filing(symbol, row) for key, row in rows.items() if key not in stored_numbers
    ]
    filings += [
        filing
        for filing in stored
        if filing.period_end_date is None and filing.filed_date >= today - PERIOD_DELAY
    ]
    for form, frequency in REPORT_FREQUENCIES.items():
        if pending := [filing for filing in filings if filing.form is form]:
            end_dates = _fetch_period_end_dates(context, symbol, frequency)
            for filing in pending:
                filing.period_end_date = end_dates.get(filing.access_number)
    return filings


def _create_filing(symbol: str, row: ProviderFiling) -> Filing:
    return Filing(
        symbol=symbol,
        access_number=row.access_number,
        form=FilingForm(row.form.removesuffix(AMENDMENT_SUFFIX)),
        is_amendment=row.form.endswith(AMENDMENT_SUFFIX),
        filed_date=row.filed_date,
        report_url=row.report_url,
    )


def _fetch_period_end_dates(
    context: SyncContext, symbol: str, frequency: ReportFrequency
) -> dict[str, date]:
    today = context.runtime.get_today()
    # A filing covers a period that ended up to a year before the filing date.
    start_date = get_history_start(get_history_start(today))
    try:
        periods = context.provider.list_filing_periods(symbol, frequency, start_date, today)
    except ProviderError as error:
        logger.warning("filing_periods_skipped", symbol=symbol, reason=str(error))
        return {}
    return {period.access_number: period.end_date for period in periods}
