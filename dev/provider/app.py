"""The market data stand-in, which serves sample data in the provider's wire format."""

from fastapi import Depends, FastAPI, Request
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from dev.provider import calendar_routes, documents, research_routes
from dev.provider.calendar import SampleCalendar
from dev.provider.calls import routes as call_routes
from dev.provider.dependencies import check_api_key
from quarterbell.core.clock import Clock

AUTHENTICATED_ROUTERS = (calendar_routes.router, research_routes.router, call_routes.router)


def create_provider_app(api_key: str, clock: Clock) -> FastAPI:
    app = FastAPI(title="Market data stand-in")
    app.state.api_key = api_key
    app.state.clock = clock
    app.state.calendar = SampleCalendar()
    for router in AUTHENTICATED_ROUTERS:
        app.include_router(router, dependencies=[Depends(check_api_key)])
    app.include_router(documents.router)

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        return JSONResponse({"error": error.detail}, error.status_code)

    return app
