"""The request parameters and application state that the stand-in's routes share."""

from datetime import date, datetime
from http import HTTPStatus
from typing import Annotated

from fastapi import Depends, HTTPException, Query, Request

from dev.provider.calendar import SampleCalendar
from dev.provider.companies import SampleCompany, get_sample_companies


async def check_api_key(request: Request) -> None:
    if request.headers.get("X-Finnhub-Token") != request.app.state.api_key:
        raise HTTPException(HTTPStatus.UNAUTHORIZED, "Invalid API key")


async def _get_time(request: Request) -> datetime:
    now: datetime = request.app.state.clock()
    return now


async def _get_calendar(request: Request) -> SampleCalendar:
    calendar: SampleCalendar = request.app.state.calendar
    return calendar


async def _find_company(symbol: str) -> SampleCompany | None:
    return get_sample_companies().get(symbol)


Now = Annotated[datetime, Depends(_get_time)]
Calendar = Annotated[SampleCalendar, Depends(_get_calendar)]
RequestedCompany = Annotated[SampleCompany | None, Depends(_find_company)]
StartDate = Annotated[date, Query(alias="from")]
EndDate = Annotated[date, Query(alias="to")]
