"""The provider's transcript endpoints."""

from datetime import datetime, timedelta
from functools import cache
from typing import Annotated

from fastapi import APIRouter, Query

from dev.provider.calls.writer import CallWriter
from dev.provider.companies import SampleCompany, get_sample_companies
from dev.provider.dependencies import Now, RequestedCompany
from dev.provider.reports import SampleReport, list_released_reports

# Companies from this market cap, in USD millions, have a year of calls. Others have two.
FULL_HISTORY_MARKET_CAP = 200_000
CALL_DELAY = timedelta(hours=1)

router = APIRouter()


@router.get("/stock/transcripts/list")
async def list_transcripts(symbol: str, company: RequestedCompany, now: Now) -> dict[str, object]:
    reports = _list_reports_with_calls(company, now) if company else []
    return {"symbol": symbol, "transcripts": [_format_listing(report) for report in reports]}


@router.get("/stock/transcripts")
async def get_transcript(
    transcript_id: Annotated[str, Query(alias="id")], now: Now
) -> dict[str, object]:
    company = get_sample_companies().get(transcript_id.partition("_")[0])
    if company is None:
        return {}
    for index, report in enumerate(_list_reports_with_calls(company, now)):
        listing = _format_listing(report)
        if listing["id"] == transcript_id:
            is_extended = index == 0 and company is _get_largest_company()
            call = CallWriter(company, report).write_call(is_extended=is_extended)
            return listing | {"symbol": company.symbol} | call
    return {}


def _list_reports_with_calls(company: SampleCompany, now: datetime) -> list[SampleReport]:
    """List the reports that have a transcript, newest first."""
    call_count = 4 if company.market_cap >= FULL_HISTORY_MARKET_CAP else 2
    return list_released_reports(company, now - CALL_DELAY)[::-1][:call_count]


@cache
def _get_largest_company() -> SampleCompany:
    return max(get_sample_companies().values(), key=lambda company: company.market_cap)


def _format_listing(report: SampleReport) -> dict[str, object]:
    return {
        "id": f"{report.symbol}_{report.year}Q{report.quarter}",
        "title": f"{report.symbol} - Earnings Call Transcript Q{report.quarter} {report.year}",
        "time": f"{report.released_at + CALL_DELAY:%Y-%m-%d %H:%M:%S}",
        "year": report.year,
        "quarter": report.quarter,
    }
