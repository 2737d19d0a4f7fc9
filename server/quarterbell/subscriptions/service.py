"""Stores verified purchases and binds each one to at most one account."""

from dataclasses import asdict
from datetime import timedelta
from uuid import UUID

import structlog
from limits import RateLimitItemPerHour
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from quarterbell.accounts.auth import lock_account
from quarterbell.accounts.changes import AccountChange, publish_account_change
from quarterbell.accounts.schemas import User
from quarterbell.accounts.service import get_user
from quarterbell.core.rate_limit import enforce_rate_limit
from quarterbell.core.runtime import Runtime
from quarterbell.subscriptions.apple import AppleVerifier
from quarterbell.subscriptions.models import Store, Subscription
from quarterbell.subscriptions.purchases import (
    InvalidProofError,
    Purchase,
    PurchaseVerifier,
    StoreUnavailableError,
)

logger = structlog.get_logger()

# Protects the Play Developer API quota.
PROOFS_PER_USER = RateLimitItemPerHour(60)
# Covers Google's longest pause (3 months) and account hold (60 days).
GOOGLE_RECOVERY_WINDOW = timedelta(days=155)


def redeem_proof(
    runtime: Runtime, verifier: PurchaseVerifier, user_id: UUID, store: Store, proof: str
) -> User:
    """Record the purchase. An unexpired proof also moves it to the account of `user_id`."""
    enforce_rate_limit(runtime, PROOFS_PER_USER, "proof", str(user_id))
    purchase = verifier.verify_proof(proof, runtime.clock())
    is_unexpired = purchase.expires_at > runtime.clock()
    _record_purchase(runtime, store, purchase, user_id if is_unexpired else None)
    return get_user(runtime, user_id)


def apply_apple_notification(runtime: Runtime, verifier: AppleVerifier, payload: str) -> None:
    """Idempotent and independent of order, so redelivered notifications are harmless."""
    if purchase := verifier.verify_notification(payload):
        _record_purchase(runtime, Store.APPLE, purchase)


def recheck_google_purchases(
    runtime: Runtime, verifier: PurchaseVerifier, expiring_within: timedelta | None = None
) -> None:
    """Fetch the current state of bound purchases. A failed check keeps the stored state.

    `expiring_within` selects only purchases whose expiry is at most that far from now.
    """
    now = runtime.clock()
    query = select(Subscription.purchase_id).where(
        Subscription.store == Store.GOOGLE,
        Subscription.user_id.is_not(None),
        Subscription.expires_at > now - (expiring_within or GOOGLE_RECOVERY_WINDOW),
    )
    if expiring_within:
        query = query.where(Subscription.expires_at < now + expiring_within)
    with runtime.sessions() as session:
        purchase_tokens = session.scalars(query).all()
    for purchase_token in purchase_tokens:
        try:
            purchase = verifier.verify_proof(purchase_token, runtime.clock())
        except (InvalidProofError, StoreUnavailableError) as error:
            logger.warning("purchase_recheck_failed", reason=str(error))
        else:
            _record_purchase(runtime, Store.GOOGLE, purchase)


def _record_purchase(
    runtime: Runtime, store: Store, purchase: Purchase, new_owner_id: UUID | None = None
) -> None:
    with runtime.sessions.begin() as session:
        if new_owner_id:
            lock_account(session, new_owner_id)
        subscription = _lock_subscription(session, store, purchase)
        previous_owner_id = subscription.user_id
        previous_expiry = (subscription.expires_at, subscription.grace_expires_at)
        _apply_if_newer(subscription, purchase)
        subscription.user_id = new_owner_id or previous_owner_id
    if (
        subscription.user_id != previous_owner_id
        or (subscription.expires_at, subscription.grace_expires_at) != previous_expiry
    ):
        owner_ids = set(filter(None, (previous_owner_id, subscription.user_id)))
        publish_account_change(runtime, owner_ids, AccountChange.PREMIUM)


def _lock_subscription(session: Session, store: Store, purchase: Purchase) -> Subscription:
    session.execute(
        insert(Subscription).values(store=store, **asdict(purchase)).on_conflict_do_nothing()
    )
    return session.get_one(Subscription, (store, purchase.purchase_id), with_for_update=True)


def _apply_if_newer(subscription: Subscription, purchase: Purchase) -> None:
    stored_order = (subscription.period_started_at, subscription.issued_at)
    if (purchase.period_started_at, purchase.issued_at) >= stored_order:
        subscription.expires_at = purchase.expires_at
        subscription.grace_expires_at = purchase.grace_expires_at or subscription.grace_expires_at
        subscription.period_started_at = purchase.period_started_at
        subscription.issued_at = purchase.issued_at
