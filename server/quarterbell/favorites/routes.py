from fastapi import APIRouter, Response

from quarterbell.accounts.auth import CallerDependency
from quarterbell.companies.filters import SymbolsDependency
from quarterbell.core.runtime import RuntimeDependency
from quarterbell.favorites import calendar_export, service
from quarterbell.favorites.schemas import FavoriteEdits, FavoriteList

router = APIRouter(tags=["favorites"])


@router.get("/favorites")
def list_favorites(runtime: RuntimeDependency, caller: CallerDependency) -> FavoriteList:
    return service.list_favorites(runtime, caller.user_id)


@router.put("/favorites")
def update_favorites(
    runtime: RuntimeDependency, caller: CallerDependency, body: FavoriteEdits
) -> FavoriteList:
    """Apply additions and removals, and return the full list. Repeating a request is harmless."""
    return service.update_favorites(runtime, caller.user_id, body)


@router.get(
    "/favorites/calendar.ics",
    response_class=Response,
    responses={200: {"content": {"text/calendar": {"schema": {"type": "string"}}}}},
)
def export_favorites_calendar(runtime: RuntimeDependency, symbols: SymbolsDependency) -> Response:
    """The upcoming reports of `symbols` as all-day entries. Requires no token."""
    return Response(
        calendar_export.export_calendar(runtime, symbols or []),
        media_type="text/calendar",
        headers={"Content-Disposition": 'attachment; filename="quarterbell-earnings.ics"'},
    )
