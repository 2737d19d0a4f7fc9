from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from http import HTTPStatus

from anyio import create_task_group
from fastapi import APIRouter, FastAPI, HTTPException, WebSocket

from quarterbell.core.runtime import RuntimeDependency
from quarterbell.live.hub import Hub
from quarterbell.live.protocol import serve_socket
from quarterbell.live.relay import relay_updates_forever
from quarterbell.live.schemas import LiveProtocol


@asynccontextmanager
async def _run_hub(app: FastAPI) -> AsyncIterator[None]:
    app.state.live_hub = hub = Hub(app.state.runtime)
    async with create_task_group() as tasks:
        tasks.start_soon(relay_updates_forever, app.state.runtime, hub)
        tasks.start_soon(hub.send_tallies_forever)
        yield
        tasks.cancel_scope.cancel()


router = APIRouter(tags=["live"], lifespan=_run_hub)


@router.websocket("/live")
async def stream_live_updates(runtime: RuntimeDependency, websocket: WebSocket) -> None:
    await serve_socket(runtime, websocket.app.state.live_hub, websocket)


@router.get("/live")
def describe_live_protocol() -> LiveProtocol:
    """A WebSocket endpoint: plain HTTP gets 426. The response schema describes its messages."""
    raise HTTPException(
        HTTPStatus.UPGRADE_REQUIRED, "Connect with a WebSocket", {"Upgrade": "websocket"}
    )
