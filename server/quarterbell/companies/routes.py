from fastapi import APIRouter

from quarterbell.companies import service
from quarterbell.companies.cap_classes import CapClass
from quarterbell.companies.filters import SymbolsDependency
from quarterbell.companies.schemas import CompanyDetail, CompanyOverview
from quarterbell.core.pagination import CursorParameter, LimitParameter, Page
from quarterbell.core.response_cache import CachedRoute
from quarterbell.core.runtime import RuntimeDependency
from quarterbell.core.schemas import SearchParameter

router = APIRouter(route_class=CachedRoute, tags=["companies"])


@router.get("/companies")
def list_companies(
    runtime: RuntimeDependency,
    symbols: SymbolsDependency,
    search: SearchParameter = "",
    cap: CapClass | None = None,
    limit: LimitParameter = 200,
    cursor: CursorParameter = None,
) -> Page[CompanyOverview]:
    """List companies by search rank, then by market cap."""
    return service.list_companies(
        runtime, search=search, symbols=symbols, cap=cap, limit=limit, cursor=cursor
    )


@router.get("/companies/{symbol:symbol}")
def get_company(runtime: RuntimeDependency, symbol: str) -> CompanyDetail:
    return service.get_company(runtime, symbol)
