"""Applies the provider's reports for one company to its stored events."""

from collections.abc import Container, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from itertools import count

from quarterbell.core.clock import get_exchange_date
from quarterbell.earnings.deduplication import DUPLICATE_WINDOW_DAYS, is_same_period
from quarterbell.earnings.models import EarningsEvent, EventStatus, ReportSession
from quarterbell.market_data.records import EarningsRow

AWAITING_RESULTS_DAYS = 14
MAX_MOVE_DAYS = 180


@dataclass(frozen=True)
class Listing:
    """What one sync established about the provider's calendar."""

    now: datetime
    loaded_dates: Container[date]
    # True when an event that is not listed on `loaded_dates` is known to be withdrawn.
    is_complete: bool


def reconcile_events(
    events: Sequence[EarningsEvent], rows: Sequence[EarningsRow], listing: Listing
) -> list[EarningsEvent]:
    """Update `events` in place, and return the new events for the rows that match none."""
    matches = _match_rows(events, rows)
    used_ids = {event.id for event in events}
    new_events = []
    for row in rows:
        event = matches.get(row.date)
        if event is None:
            event = _create_event(row, used_ids)
            new_events.append(event)
        if _can_apply_row(event, row, listing):
            _apply_row(event, row, listing)

    occupied_dates = {event.date for event in matches.values()}
    for event in events:
        if event.status is not EventStatus.SCHEDULED or event in matches.values():
            continue
        if event.date in occupied_dates or _is_withdrawn(event, listing):
            event.status = EventStatus.CANCELLED
    return new_events


def _match_rows(
    events: Sequence[EarningsEvent], rows: Sequence[EarningsRow]
) -> dict[date, EarningsEvent]:
    """Map row dates to events. Each criterion applies to what the stronger ones left."""
    matches: dict[date, EarningsEvent] = {}
    unmatched = sorted(events, key=lambda event: (event.status is EventStatus.CANCELLED, event.id))
    for is_match in (_is_unmoved, _is_moved, _has_same_date):
        for row in rows:
            event = next((event for event in unmatched if is_match(event, row)), None)
            if event and row.date not in matches:
                matches[row.date] = event
                unmatched.remove(event)
    return matches


def _is_unmoved(event: EarningsEvent, row: EarningsRow) -> bool:
    is_reported = event.status is EventStatus.REPORTED
    return event.date == row.date and (is_reported or is_same_period(row, event, 0))


def _is_moved(event: EarningsEvent, row: EarningsRow) -> bool:
    is_reported = event.status is EventStatus.REPORTED
    return is_same_period(row, event, DUPLICATE_WINDOW_DAYS if is_reported else MAX_MOVE_DAYS)


def _has_same_date(event: EarningsEvent, row: EarningsRow) -> bool:
    return event.date == row.date


def _create_event(row: EarningsRow, used_ids: Container[str]) -> EarningsEvent:
    # The plain id is taken when another report was first announced for this date.
    base_id = f"{row.symbol}-{row.date}"
    candidate_ids = (base_id if number == 1 else f"{base_id}-{number}" for number in count(1))
    return EarningsEvent(
        id=next(event_id for event_id in candidate_ids if event_id not in used_ids),
        symbol=row.symbol,
        date=row.date,
        session=row.session,
        year=row.year,
        quarter=row.quarter,
        status=EventStatus.SCHEDULED,
    )


def _can_apply_row(event: EarningsEvent, row: EarningsRow, listing: Listing) -> bool:
    """Until the event's own date is loaded, a row on another date may be a superseded one."""
    return (
        row.has_actuals
        or event.status is EventStatus.CANCELLED
        or event.date in listing.loaded_dates
    )


def _apply_row(event: EarningsEvent, row: EarningsRow, listing: Listing) -> None:
    if event.status is not EventStatus.REPORTED:
        _apply_schedule(event, row, listing.now)
        if row.has_actuals:
            event.status = EventStatus.REPORTED
        elif not _is_overdue(event, listing):
            event.status = EventStatus.SCHEDULED
        elif listing.is_complete:
            event.status = EventStatus.CANCELLED
    if row.eps_actual is not None:
        event.eps_actual = row.eps_actual
    if row.revenue_actual is not None:
        event.revenue_actual = round(row.revenue_actual)


def _apply_schedule(event: EarningsEvent, row: EarningsRow, now: datetime) -> None:
    if row.date != event.date or row.session is not ReportSession.UNKNOWN:
        event.session = row.session
    if row.date != event.date:
        event.previous_date, event.date, event.moved_at = event.date, row.date, now
    # A row without figures is often a duplicate that carries a wrong fiscal period.
    if row.has_estimates or row.has_actuals:
        event.year, event.quarter = row.year, row.quarter
    if row.eps_estimate is not None:
        event.eps_estimate = row.eps_estimate
    if row.revenue_estimate is not None:
        event.revenue_estimate = round(row.revenue_estimate)


def _is_overdue(event: EarningsEvent, listing: Listing) -> bool:
    return (get_exchange_date(listing.now) - event.date).days > AWAITING_RESULTS_DAYS


def _is_withdrawn(event: EarningsEvent, listing: Listing) -> bool:
    is_upcoming = event.date > get_exchange_date(listing.now) and event.date in listing.loaded_dates
    return listing.is_complete and (is_upcoming or _is_overdue(event, listing))
