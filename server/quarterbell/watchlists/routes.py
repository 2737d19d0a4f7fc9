from fastapi import APIRouter, UploadFile

from quarterbell.core.runtime import RuntimeDependency
from quarterbell.watchlists import service
from quarterbell.watchlists.schemas import WatchlistImport

router = APIRouter(tags=["favorites"])


@router.post("/favorites/import")
def preview_watchlist_import(runtime: RuntimeDependency, file: UploadFile) -> WatchlistImport:
    """Read a broker's export or pasted text. Requires no token and stores nothing.

    Errors: 422 `empty_file`, `unreadable_file`, `too_many_rows`, `no_symbols` and
    `no_covered_symbols`; 413 above 1 MB.
    """
    return service.preview_import(runtime, file.file.read())
