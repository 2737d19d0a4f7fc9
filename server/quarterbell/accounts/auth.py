"""Session tokens and the dependencies that identify the caller."""

from dataclasses import dataclass
from datetime import timedelta
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

import jwt
from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from quarterbell.accounts.hashing import compute_keyed_hash
from quarterbell.accounts.models import Account, AuthSession
from quarterbell.core.errors import ApiError
from quarterbell.core.runtime import Runtime, RuntimeDependency

SESSION_LIFETIME = timedelta(days=365)
TOKEN_ALGORITHM = "HS256"

_SELECT_SESSION_USER = select(AuthSession.user_id).where(
    AuthSession.id == bindparam("session_id"), AuthSession.expires_at > bindparam("now")
)
_LOCK_ACCOUNT = select(Account.id).where(Account.id == bindparam("user_id")).with_for_update()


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


def authenticate_token(runtime: Runtime, token: str) -> Caller:
    try:
        claims = jwt.decode(token, _get_signing_key(runtime), [TOKEN_ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError from error
    session_id = UUID(claims["sid"])
    with runtime.engine.connect() as connection:
        user_id = connection.scalar(
            _SELECT_SESSION_USER, {"session_id": session_id, "now": runtime.clock()}
        )
    if user_id is None:
        raise UnauthorizedError
    return Caller(user_id, session_id)


def lock_account(session: Session, user_id: UUID) -> None:
    """Serialize this transaction with the user's other writes and with account deletion."""
    if session.scalar(_LOCK_ACCOUNT, {"user_id": user_id}) is None:
        raise UnauthorizedError


def _get_optional_caller(
    runtime: RuntimeDependency,
    credentials: Annotated[
        HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
    ],
) -> Caller | None:
    return authenticate_token(runtime, credentials.credentials) if credentials else None


OptionalCallerDependency = Annotated[Caller | None, Depends(_get_optional_caller)]


async def _require_caller(caller: OptionalCallerDependency) -> Caller:
    if caller is None:
        raise UnauthorizedError
    return caller


CallerDependency = Annotated[Caller, Depends(_require_caller)]
