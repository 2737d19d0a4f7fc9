from fastapi import APIRouter

from quarterbell.core.pagination import Page
from quarterbell.core.response_cache import CachedRoute
from quarterbell.core.runtime import RuntimeDependency
from quarterbell.quotes import service
from quarterbell.quotes.schemas import Candle, ScreenerRow

router = APIRouter(route_class=CachedRoute, tags=["quotes"])


@router.get("/quotes")
def list_quotes(runtime: RuntimeDependency) -> Page[ScreenerRow]:
    """List every covered company that has a quote in one page, largest first."""
    return service.list_screener_rows(runtime)


@router.get("/companies/{symbol:symbol}/candles")
def list_candles(runtime: RuntimeDependency, symbol: str) -> Page[Candle]:
    """List one year of daily closes, oldest first."""
    return service.list_candles(runtime, symbol)
