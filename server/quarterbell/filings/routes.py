from fastapi import APIRouter

from quarterbell.core.pagination import CursorParameter, LimitParameter, Page
from quarterbell.core.response_cache import CachedRoute
from quarterbell.core.runtime import RuntimeDependency
from quarterbell.filings import service
from quarterbell.filings.models import FilingForm
from quarterbell.filings.schemas import FilingItem

router = APIRouter(route_class=CachedRoute, tags=["filings"])


@router.get("/filings")
def list_filings(
    runtime: RuntimeDependency,
    symbol: str,
    form: FilingForm | None = None,
    limit: LimitParameter = 200,
    cursor: CursorParameter = None,
) -> Page[FilingItem]:
    """List a company's filings, newest first. `form` includes its amendments."""
    return service.list_filings(runtime, symbol, form=form, limit=limit, cursor=cursor)
