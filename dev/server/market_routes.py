"""Dev routes that edit the stand-in's calendar and sync the affected dates."""

from datetime import date
from http import HTTPStatus

import httpx
from fastapi import APIRouter
from pydantic import Field
from tenacity import retry, retry_if_exception_type, stop_after_delay, wait_fixed

from quarterbell.companies.symbols import CompanyNotFoundError, normalize_symbol
from quarterbell.core.runtime import Runtime, RuntimeDependency
from quarterbell.core.schemas import ApiModel
from quarterbell.earnings.sync import sync_earnings_dates
from quarterbell.market_data.client import open_provider
from quarterbell.sync.context import SyncContext
from quarterbell.sync.lock import SyncInProgressError, hold_sync_lock

router = APIRouter(prefix="/dev", tags=["dev"])


class PublishResultRequest(ApiModel):
    symbol: str = Field(max_length=30)


class MoveDateRequest(PublishResultRequest):
    day_count: int = Field(ge=-60, le=60)


class SyncedDates(ApiModel):
    dates: list[date]


@router.post("/publish-result")
def publish_result(runtime: RuntimeDependency, request: PublishResultRequest) -> SyncedDates:
    """Publish the results of the company's next report, even if its date is in the future."""
    return _edit_calendar(runtime, "publish-result", request.symbol)


@router.post("/move-date")
def move_date(runtime: RuntimeDependency, request: MoveDateRequest) -> SyncedDates:
    return _edit_calendar(runtime, "move-date", request.symbol, day_count=request.day_count)


def _edit_calendar(runtime: Runtime, action: str, symbol: str, **parameters: int) -> SyncedDates:
    response = httpx.post(
        f"{runtime.settings.market_data_url.rstrip('/')}/control/{action}",
        params={"symbol": normalize_symbol(symbol), **parameters},
        headers={"X-Finnhub-Token": runtime.settings.market_data_api_key.get_secret_value()},
    )
    if response.status_code == HTTPStatus.NOT_FOUND:
        raise CompanyNotFoundError
    result = SyncedDates(dates=response.raise_for_status().json())
    _sync_dates(runtime, result.dates)
    return result


@retry(
    retry=retry_if_exception_type(SyncInProgressError),
    wait=wait_fixed(0.2),
    stop=stop_after_delay(15),
    reraise=True,
)
def _sync_dates(runtime: Runtime, dates: list[date]) -> None:
    with hold_sync_lock(runtime, "earnings"), open_provider(runtime) as provider:
        sync_earnings_dates(SyncContext(runtime, provider), dates)
