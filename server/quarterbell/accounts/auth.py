"""Session tokens and the dependencies that identify the caller."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime, timedelta
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

import jwt
from fastapi import Depends, Response
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from quarterbell.accounts.hashing import compute_keyed_hash
from quarterbell.accounts.models import Account, AuthSession
from quarterbell.core.errors import ApiError
from quarterbell.core.runtime import Runtime, RuntimeDependency

SESSION_LIFETIME = timedelta(days=365)
TOKEN_ALGORITHM = "HS256"


class UnauthorizedError(ApiError):
    status = HTTPStatus.UNAUTHORIZED
    code = "unauthorized"

    def __init__(self) -> None:
        super().__init__("The bearer token is missing, invalid, expired or revoked")
        self.headers = {"WWW-Authenticate": "Bearer"}


@dataclass(frozen=True)
class Caller:
    user_id: UUID
    session_id: UUID


def _get_signing_key(runtime: Runtime) -> jwt.Key:
    return jwt.Key.load(compute_keyed_hash(runtime, "session-token"), TOKEN_ALGORITHM)


def issue_token(runtime: Runtime, session: Session, user_id: UUID) -> str:
    """Store a session and return its token. The row alone decides expiry and revocation."""
    auth_session = AuthSession(user_id=user_id, expires_at=runtime.clock() + SESSION_LIFETIME)
    session.add(auth_session)
    session.flush()
    return jwt.encode({"sid": str(auth_session.id)}, _get_signing_key(runtime), TOKEN_ALGORITHM)


def _decode_session_id(runtime: Runtime, token: str) -> UUID:
    try:
        return UUID(jwt.decode(token, _get_signing_key(runtime), [TOKEN_ALGORITHM])["sid"])
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError from error


def _select_valid_sessions(session_ids: Collection[UUID], now: datetime) -> Select[UUID, UUID]:
    return select(AuthSession.id, AuthSession.user_id).where(
        AuthSession.id.in_(session_ids), AuthSession.expires_at > now
    )


def authenticate_token(runtime: Runtime, token: str) -> Caller:
    session_id = _decode_session_id(runtime, token)
    with runtime.sessions() as session:
        row = session.execute(_select_valid_sessions([session_id], runtime.clock())).first()
    if row is None:
        raise UnauthorizedError
    return Caller(row.user_id, session_id)


def lock_account(session: Session, user_id: UUID) -> None:
    """Serialize this transaction with the user's other writes and with account deletion."""
    if session.scalar(select(Account.id).where(Account.id == user_id).with_for_update()) is None:
        raise UnauthorizedError


def lock_session_accounts(
    session: Session, session_ids: Collection[UUID], now: datetime
) -> dict[UUID, UUID]:
    """Lock the accounts of the valid `session_ids`, and map those ids to user ids."""
    rows = session.execute(
        _select_valid_sessions(session_ids, now)
        .join(Account)
        # A fixed lock order prevents a deadlock between two batches.
        .order_by(Account.id)
        .with_for_update(of=Account)
    )
    return {row.id: row.user_id for row in rows}


BearerDependency = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def _require_session_id(runtime: RuntimeDependency, credentials: BearerDependency) -> UUID:
    if credentials is None:
        raise UnauthorizedError
    return _decode_session_id(runtime, credentials.credentials)


# Checks only the signature. Pass the id to `lock_session_accounts`, which checks revocation.
SessionIdDependency = Annotated[UUID, Depends(_require_session_id)]


def _get_optional_caller(
    runtime: RuntimeDependency, credentials: BearerDependency, response: Response
) -> Caller | None:
    # The phone's HTTP cache would otherwise keep the reply on disk after a sign-out.
    response.headers["Cache-Control"] = "no-store"
    return authenticate_token(runtime, credentials.credentials) if credentials else None


OptionalCallerDependency = Annotated[Caller | None, Depends(_get_optional_caller)]


async def _require_caller(caller: OptionalCallerDependency) -> Caller:
    if caller is None:
        raise UnauthorizedError
    return caller


CallerDependency = Annotated[Caller, Depends(_require_caller)]
