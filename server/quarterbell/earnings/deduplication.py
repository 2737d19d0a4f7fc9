"""Reduces the provider's rows for one company to one row per report."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import date

from quarterbell.earnings.models import EarningsEvent, ReportSession
from quarterbell.market_data.records import EarningsRow

# Rows that have one fiscal period but are further apart are separate, mislabelled reports.
DUPLICATE_WINDOW_DAYS = 60
FIGURE_FIELDS = ("eps_estimate", "eps_actual", "revenue_estimate", "revenue_actual")


def is_same_period(row: EarningsRow, other: EarningsRow | EarningsEvent, window_days: int) -> bool:
    """Compare the fiscal periods, provided that the dates are at most `window_days` apart.

    The provider labels one fiscal year with either calendar year that it spans.
    """
    is_near = abs((row.date - other.date).days) <= window_days
    return is_near and row.quarter == other.quarter and abs(row.year - other.year) <= 1


def deduplicate_rows(rows: Iterable[EarningsRow], today: date) -> list[EarningsRow]:
    """Return the reports by date. The result does not depend on the order of `rows`."""
    rows_by_date = defaultdict(list)
    for row in rows:
        rows_by_date[row.date].append(row)
    # The provider can keep listing a superseded date beside the current one.
    candidates = sorted(
        map(_merge_rows, rows_by_date.values()),
        key=lambda row: (row.has_actuals, row.date >= today, row.has_estimates, row.date),
        reverse=True,
    )
    reports: list[EarningsRow] = []
    for row in candidates:
        if not any(is_same_period(row, report, DUPLICATE_WINDOW_DAYS) for report in reports):
            reports.append(row)
    return sorted(reports, key=lambda row: row.date)


def _merge_rows(rows: list[EarningsRow]) -> EarningsRow:
    merged, *others = sorted(rows, key=_rank_duplicate, reverse=True)
    for other in others:
        missing_fields = [field for field in FIGURE_FIELDS if getattr(merged, field) is None]
        if merged.session is ReportSession.UNKNOWN:
            missing_fields.append("session")
        merged = merged.model_copy(update={name: getattr(other, name) for name in missing_fields})
    return merged


def _rank_duplicate(row: EarningsRow) -> tuple[bool, bool, bool, int, str]:
    # The serialised row makes the order total.
    has_eps_actual = row.eps_actual is not None
    return has_eps_actual, row.has_actuals, row.has_estimates, row.year, row.model_dump_json()
