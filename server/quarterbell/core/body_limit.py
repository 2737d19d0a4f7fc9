"""Request body size limits. Starlette's own limiter replies in plain text without the limit."""

from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_JSON_BYTES = 256 * 1024
MAX_UPLOAD_BYTES = 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 4 * 1024


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            _check_body_size(Headers(scope=scope), received_byte_count)
            return message

        await self.app(scope, receive_within_limit if scope["type"] == "http" else receive, send)


def _check_body_size(headers: Headers, byte_count: int) -> None:
    if headers.get("content-type", "").startswith("multipart/form-data"):
        if byte_count > MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES:
            raise HTTPException(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, "Upload exceeds 1 MB")
    elif byte_count > MAX_JSON_BYTES:
        raise HTTPException(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, "Request body exceeds 256 KB")
