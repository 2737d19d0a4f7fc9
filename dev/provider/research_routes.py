"""The provider's price, dividend, filing and rating endpoints."""

from datetime import datetime
from typing import Annotated, Literal

from fastapi import APIRouter, Query

from dev.provider.dependencies import EndDate, Now, RequestedCompany, StartDate
from dev.provider.dividends import list_sample_dividends
from dev.provider.filings import format_filing, format_financials, list_sample_filings
from dev.provider.prices import format_candles, format_quote, list_sample_candles
from dev.provider.ratings import list_sample_ratings
from quarterbell.core.clock import get_exchange_date

router = APIRouter()

Rows = list[dict[str, object]]


@router.get("/quote")
async def get_quote(company: RequestedCompany, now: Now) -> dict[str, object]:
    if company is None:
        return {"c": 0, "d": None, "dp": None, "h": 0, "l": 0, "o": 0, "pc": 0, "t": 0}
    return format_quote(company, now)


@router.get("/stock/candle")
async def get_candles(
    company: RequestedCompany,
    now: Now,
    start: Annotated[datetime, Query(alias="from")],
    end: Annotated[datetime, Query(alias="to")],
) -> dict[str, object]:
    if company is None:
        return {"s": "no_data"}
    return format_candles(company, list_sample_candles(company, start.date(), end.date(), now))


@router.get("/stock/dividend")
async def list_dividends(
    company: RequestedCompany, now: Now, start: StartDate, end: EndDate
) -> Rows:
    return list_sample_dividends(company, start, end, get_exchange_date(now)) if company else []


@router.get("/stock/upgrade-downgrade")
async def list_ratings(company: RequestedCompany, now: Now, start: StartDate, end: EndDate) -> Rows:
    return list_sample_ratings(company, start, min(end, get_exchange_date(now))) if company else []


@router.get("/stock/filings")
async def list_filings(company: RequestedCompany, now: Now, start: StartDate, end: EndDate) -> Rows:
    if company is None:
        return []
    filings = list_sample_filings(company, start, min(end, get_exchange_date(now)))
    return [format_filing(company, item) for item in filings if item.report.released_at <= now]


@router.get("/stock/financials-reported")
async def get_reported_financials(
    company: RequestedCompany,
    now: Now,
    freq: Literal["annual", "quarterly"],
    start: StartDate,
    end: EndDate,
) -> dict[str, object]:
    if company is None:
        return {"data": []}
    form = "10-K" if freq == "annual" else "10-Q"
    filings = list_sample_filings(company, start, min(end, get_exchange_date(now)))
    return {
        "symbol": company.symbol,
        "data": [format_financials(item) for item in filings if item.form.startswith(form)],
    }
