from fastapi import APIRouter

from quarterbell.accounts.auth import CallerDependency
from quarterbell.alerts import service
from quarterbell.alerts.schemas import AlertEdits, AlertState
from quarterbell.core.runtime import RuntimeDependency

router = APIRouter(tags=["alerts"])


@router.get("/alerts")
def get_alerts(runtime: RuntimeDependency, caller: CallerDependency) -> AlertState:
    return service.get_alerts(runtime, caller.user_id)


@router.put("/alerts")
def update_alerts(
    runtime: RuntimeDependency, caller: CallerDependency, body: AlertEdits
) -> AlertState:
    """Apply additions, removals and setting changes, and return the full state."""
    return service.update_alerts(runtime, caller.user_id, body)
