from datetime import date
from typing import Annotated

from fastapi import APIRouter, Depends, Query

from quarterbell.companies.cap_classes import CapClass
from quarterbell.companies.filters import SymbolsDependency
from quarterbell.core.errors import InvalidRequestError
from quarterbell.core.pagination import CursorParameter, LimitParameter, Page
from quarterbell.core.response_cache import CachedRoute
from quarterbell.core.runtime import RuntimeDependency
from quarterbell.core.schemas import SearchParameter
from quarterbell.earnings import service
from quarterbell.earnings.schemas import BeatRate, CalendarDay, CalendarItem, SortOrder

router = APIRouter(route_class=CachedRoute, tags=["calendar"])


async def _parse_calendar_filter(
    symbols: SymbolsDependency,
    start_date: Annotated[date | None, Query(alias="from", description="Inclusive")] = None,
    end_date: Annotated[date | None, Query(alias="to", description="Inclusive")] = None,
    cap: CapClass | None = None,
) -> service.CalendarFilter:
    if start_date and end_date and start_date > end_date:
        raise InvalidRequestError(f"from ({start_date}) is later than to ({end_date})")
    return service.CalendarFilter(start_date or date.min, end_date or date.max, cap, symbols)


FilterDependency = Annotated[service.CalendarFilter, Depends(_parse_calendar_filter)]


@router.get("/calendar")
def list_calendar_items(
    runtime: RuntimeDependency,
    calendar_filter: FilterDependency,
    search: SearchParameter = "",
    order: SortOrder = SortOrder.ASCENDING,
    limit: LimitParameter = 500,
    cursor: CursorParameter = None,
) -> Page[CalendarItem]:
    """List reports by date, with the largest market cap first within a date."""
    return service.list_calendar_items(
        runtime, calendar_filter, search=search, order=order, limit=limit, cursor=cursor
    )


@router.get("/calendar/days")
def list_calendar_days(
    runtime: RuntimeDependency, calendar_filter: FilterDependency
) -> Page[CalendarDay]:
    """Count the reports of each date that has any."""
    return service.list_calendar_days(runtime, calendar_filter)


@router.get("/calendar/beat-rate")
def get_beat_rate(runtime: RuntimeDependency, calendar_filter: FilterDependency) -> BeatRate:
    return service.get_beat_rate(runtime, calendar_filter)
