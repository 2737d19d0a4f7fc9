from fastapi import APIRouter

from quarterbell.companies.filters import SymbolsDependency
from quarterbell.core.pagination import CursorParameter, LimitParameter, Page
from quarterbell.core.response_cache import CachedRoute
from quarterbell.core.runtime import RuntimeDependency
from quarterbell.core.schemas import SearchParameter
from quarterbell.ratings import service
from quarterbell.ratings.models import RatingAction
from quarterbell.ratings.schemas import RatingItem, WeeklyRatingCounts

router = APIRouter(route_class=CachedRoute, tags=["ratings"])


@router.get("/ratings")
def list_ratings(
    runtime: RuntimeDependency,
    symbols: SymbolsDependency,
    symbol: str | None = None,
    action: RatingAction | None = None,
    search: SearchParameter = "",
    limit: LimitParameter = 50,
    cursor: CursorParameter = None,
) -> Page[RatingItem]:
    """List rating changes, newest first. `search` matches the company or the firm."""
    return service.list_ratings(
        runtime,
        spelling=symbol,
        symbols=symbols,
        action=action,
        search=search,
        limit=limit,
        cursor=cursor,
    )


@router.get("/ratings/weekly-counts")
def get_weekly_rating_counts(
    runtime: RuntimeDependency, symbols: SymbolsDependency
) -> WeeklyRatingCounts:
    """Count the upgrades and downgrades since Monday."""
    return service.get_weekly_rating_counts(runtime, symbols)
