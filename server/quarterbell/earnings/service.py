"""Calendar queries."""

from dataclasses import dataclass
from datetime import date
from typing import Annotated

from pydantic import FiniteFloat, StringConstraints, TypeAdapter
from sqlalchemy import ColumnElement, and_, func, or_, select, tuple_

from quarterbell.companies.cap_classes import CapClass
from quarterbell.companies.filters import (
    build_cap_condition,
    build_search_condition,
    build_symbols_condition,
)
from quarterbell.companies.models import SIZE_ORDER, Company
from quarterbell.core.pagination import Page, build_page, decode_cursor
from quarterbell.core.runtime import Runtime
from quarterbell.core.schemas import NO_NUL_PATTERN
from quarterbell.earnings.models import EarningsEvent, EventStatus
from quarterbell.earnings.rules import build_calendar_item, calculate_whole_percent
from quarterbell.earnings.schemas import BeatRate, CalendarDay, CalendarItem, SortOrder
from quarterbell.market_data.history import get_history_start

_SORT_KEY: TypeAdapter[tuple[date, float, str]] = TypeAdapter(
    tuple[date, FiniteFloat, Annotated[str, StringConstraints(pattern=NO_NUL_PATTERN)]]
)


@dataclass(frozen=True)
class CalendarFilter:
    start_date: date
    end_date: date
    cap: CapClass | None
    symbols: list[str] | None


def build_listed_condition(today: date) -> ColumnElement[bool]:
    """Exclude cancelled events, and old events that are stored only for their votes."""
    return and_(
        EarningsEvent.status != EventStatus.CANCELLED,
        EarningsEvent.date >= get_history_start(today),
    )


def list_calendar_items(
    runtime: Runtime,
    calendar_filter: CalendarFilter,
    *,
    search: str,
    order: SortOrder,
    limit: int,
    cursor: str | None,
) -> Page[CalendarItem]:
    is_ascending = order is SortOrder.ASCENDING
    event_date = EarningsEvent.date
    query = (
        select(EarningsEvent, Company)
        .join(Company)
        .where(_build_filter_condition(runtime, calendar_filter), build_search_condition(search))
        .order_by(event_date if is_ascending else event_date.desc(), SIZE_ORDER, EarningsEvent.id)
        .limit(limit + 1)
    )
    if cursor:
        last_date, *last_key = decode_cursor(cursor, _SORT_KEY)
        query = query.where(
            or_(
                event_date > last_date if is_ascending else event_date < last_date,
                and_(
                    event_date == last_date, tuple_(SIZE_ORDER, EarningsEvent.id) > tuple(last_key)
                ),
            )
        )
    with runtime.sessions() as session:
        items = [build_calendar_item(event, company) for event, company in session.execute(query)]
    return build_page(items, limit, lambda item: (item.date, -(item.market_cap or 0), item.id))


def list_calendar_days(runtime: Runtime, calendar_filter: CalendarFilter) -> Page[CalendarDay]:
    query = (
        select(EarningsEvent.date, func.count())
        .join(Company)
        .where(_build_filter_condition(runtime, calendar_filter))
        .group_by(EarningsEvent.date)
        .order_by(EarningsEvent.date)
    )
    with runtime.sessions() as session:
        rows = session.execute(query)
        return Page(items=[CalendarDay(date=day, count=count) for day, count in rows])


def get_beat_rate(runtime: Runtime, calendar_filter: CalendarFilter) -> BeatRate:
    surprise = EarningsEvent.eps_actual - EarningsEvent.eps_estimate
    query = (
        select(
            func.count().filter(surprise > 0),
            func.count().filter(surprise < 0),
            func.count().filter(surprise == 0),
        )
        .join_from(EarningsEvent, Company)
        .where(_build_filter_condition(runtime, calendar_filter))
    )
    with runtime.sessions() as session:
        beat_count, miss_count, in_line_count = session.execute(query).one()
    return BeatRate(
        beat_count=beat_count,
        miss_count=miss_count,
        in_line_count=in_line_count,
        beat_percent=calculate_whole_percent(beat_count, beat_count + miss_count + in_line_count),
    )


def _build_filter_condition(
    runtime: Runtime, calendar_filter: CalendarFilter
) -> ColumnElement[bool]:
    return and_(
        build_listed_condition(runtime.get_today()),
        EarningsEvent.date.between(calendar_filter.start_date, calendar_filter.end_date),
        build_cap_condition(calendar_filter.cap),
        build_symbols_condition(calendar_filter.symbols),
    )
