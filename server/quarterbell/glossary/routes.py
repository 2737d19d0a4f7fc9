from fastapi import APIRouter

from quarterbell.core.pagination import Page
from quarterbell.core.response_cache import CachedRoute
from quarterbell.glossary import service
from quarterbell.glossary.schemas import GlossaryTerm

router = APIRouter(tags=["glossary"], route_class=CachedRoute)


@router.get("/glossary")
def list_glossary_terms() -> Page[GlossaryTerm]:
    """List every industry KPI, in one page."""
    return service.list_glossary_terms()
