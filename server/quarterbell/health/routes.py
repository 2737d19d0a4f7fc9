from fastapi import APIRouter

from quarterbell.core.runtime import RuntimeDependency
from quarterbell.health import service
from quarterbell.health.schemas import Liveness, Readiness

router = APIRouter(tags=["health"])


@router.get("/health")
async def get_liveness() -> Liveness:
    return Liveness()


@router.get("/health/ready")
def get_readiness(runtime: RuntimeDependency) -> Readiness:
    """Return 503 without PostgreSQL. Public reads work without Redis, so that is only reported."""
    return service.get_readiness(runtime)
