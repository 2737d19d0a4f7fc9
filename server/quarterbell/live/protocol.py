"""Serves one WebSocket: the greeting, subscriptions and outgoing messages."""

import asyncio
from contextlib import suppress

from anyio import create_task_group
from fastapi import WebSocket, WebSocketDisconnect, WebSocketException
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from quarterbell.accounts.auth import Caller, UnauthorizedError, authenticate_token
from quarterbell.core.runtime import Runtime
from quarterbell.core.schemas import ApiModel
from quarterbell.live.connection import Connection, encode_message
from quarterbell.live.hub import Hub
from quarterbell.live.schemas import (
    CloseCode,
    LiveAcknowledgement,
    LiveError,
    LiveHello,
    LiveReady,
    LiveSubscription,
)

MAX_SUBSCRIPTIONS = 50
HELLO_TIMEOUT_SECONDS = 10
RELAY_TIMEOUT_SECONDS = 2


async def serve_socket(runtime: Runtime, hub: Hub, websocket: WebSocket) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        caller = await _identify_caller(runtime, await _receive_hello(websocket))
        await _wait_for_relay(hub)
        connection = Connection(caller)
        hub.add_connection(connection)
        connection.send(encode_message(LiveReady()))
        try:
            async with create_task_group() as tasks:
                tasks.start_soon(_write_messages, websocket, connection)
                await _read_messages(websocket, hub, connection)
                tasks.cancel_scope.cancel()
        finally:
            hub.remove_connection(connection)


async def _receive_text(websocket: WebSocket) -> str:
    """Return the next frame's text. A binary frame reads as an empty, invalid message."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def _receive_hello(websocket: WebSocket) -> LiveHello:
    try:
        async with asyncio.timeout(HELLO_TIMEOUT_SECONDS):
            return LiveHello.model_validate_json(await _receive_text(websocket))
    except (TimeoutError, ValidationError) as error:
        raise WebSocketException(CloseCode.POLICY_VIOLATION, "Expected a hello message") from error


async def _identify_caller(runtime: Runtime, hello: LiveHello) -> Caller | None:
    if hello.token is None:
        return None
    try:
        return await run_in_threadpool(authenticate_token, runtime, hello.token)
    except UnauthorizedError as error:
        raise WebSocketException(CloseCode.UNAUTHORIZED, str(error)) from error
    except SQLAlchemyError as error:
        raise WebSocketException(CloseCode.TRY_AGAIN_LATER, "PostgreSQL is unavailable") from error


async def _wait_for_relay(hub: Hub) -> None:
    try:
        async with asyncio.timeout(RELAY_TIMEOUT_SECONDS):
            await hub.is_receiving.wait()
    except TimeoutError as error:
        raise WebSocketException(CloseCode.TRY_AGAIN_LATER, "Redis is unavailable") from error


async def _read_messages(websocket: WebSocket, hub: Hub, connection: Connection) -> None:
    with suppress(WebSocketDisconnect):
        while True:
            reply = _apply_subscription(hub, connection, await _receive_text(websocket))
            connection.send(encode_message(reply))


async def _write_messages(websocket: WebSocket, connection: Connection) -> None:
    with suppress(WebSocketDisconnect):
        while isinstance(item := await connection.outbox.get(), str):
            await websocket.send_text(item)
        await websocket.close(item)


def _apply_subscription(hub: Hub, connection: Connection, text: str) -> ApiModel:
    try:
        request = LiveSubscription.model_validate_json(text)
    except ValidationError:
        return LiveError(
            code="invalid_message",
            message="Expected subscribe or unsubscribe with topic earnings or tally:<eventId>",
        )
    if request.type == "unsubscribe":
        hub.unsubscribe(connection, request.topic)
        return LiveAcknowledgement(type="unsubscribed", topic=request.topic)
    if request.topic not in connection.topics and len(connection.topics) >= MAX_SUBSCRIPTIONS:
        return LiveError(
            code="subscription_limit",
            message=f"A connection has at most {MAX_SUBSCRIPTIONS} subscriptions",
        )
    hub.subscribe(connection, request.topic)
    return LiveAcknowledgement(type="subscribed", topic=request.topic)
