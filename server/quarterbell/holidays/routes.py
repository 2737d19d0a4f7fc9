from fastapi import APIRouter

from quarterbell.core.pagination import Page
from quarterbell.core.response_cache import CachedRoute
from quarterbell.holidays.schemas import Holiday
from quarterbell.holidays.trading_days import HOLIDAYS

router = APIRouter(route_class=CachedRoute, tags=["holidays"])


@router.get("/holidays")
def list_holidays() -> Page[Holiday]:
    return Page(items=HOLIDAYS)
