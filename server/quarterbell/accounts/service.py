"""Reads and ends accounts and their sessions."""

from uuid import UUID

from sqlalchemy import delete, func, select

from quarterbell.accounts.auth import Caller, UnauthorizedError, lock_account
from quarterbell.accounts.changes import AccountChange, publish_account_change
from quarterbell.accounts.models import Account, AuthSession, SignInCode
from quarterbell.accounts.schemas import User
from quarterbell.core.runtime import Runtime
from quarterbell.subscriptions.models import Subscription
from quarterbell.votes.tally_writes import delete_user_votes, publish_tally_changes


def get_user(runtime: Runtime, user_id: UUID) -> User:
    latest_expiry = (
        select(func.max(func.greatest(Subscription.expires_at, Subscription.grace_expires_at)))
        .where(Subscription.user_id == user_id)
        .scalar_subquery()
    )
    with runtime.sessions() as session:
        row = session.execute(
            select(Account.email, latest_expiry).where(Account.id == user_id)
        ).first()
    if row is None:
        raise UnauthorizedError
    email, expires_at = row
    premium = expires_at is not None and expires_at > runtime.clock()
    return User(
        id=user_id, email=email, premium=premium, premium_expires_at=expires_at if premium else None
    )


def revoke_session(runtime: Runtime, caller: Caller) -> None:
    with runtime.sessions.begin() as session:
        session.execute(delete(AuthSession).where(AuthSession.id == caller.session_id))
    publish_account_change(
        runtime, [caller.user_id], AccountChange.SESSION_REVOKED, caller.session_id
    )


def delete_user(runtime: Runtime, user_id: UUID) -> None:
    """Delete the account. Foreign keys remove its sessions, favorites and alerts."""
    with runtime.sessions.begin() as session:
        lock_account(session, user_id)
        event_ids = delete_user_votes(session, user_id)
        session.execute(delete(Account).where(Account.id == user_id))
    publish_account_change(runtime, [user_id], AccountChange.SESSION_REVOKED)
    publish_tally_changes(runtime, event_ids)


def delete_expired_credentials(runtime: Runtime) -> None:
    with runtime.sessions.begin() as session:
        session.execute(delete(SignInCode).where(SignInCode.expires_at <= runtime.clock()))
        session.execute(delete(AuthSession).where(AuthSession.expires_at <= runtime.clock()))
