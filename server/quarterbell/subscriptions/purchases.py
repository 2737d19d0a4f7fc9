"""The result and the errors of verifying a store's proof."""

from dataclasses import dataclass
from datetime import datetime
from http import HTTPStatus
from typing import Protocol

from quarterbell.core.errors import ApiError


@dataclass(frozen=True)
class Purchase:
    # Stays the same across renewals.
    purchase_id: str
    # The end of the paid period, or the instant at which the store withdrew the entitlement.
    expires_at: datetime
    # Orders the statements about one purchase: the later period wins, then the later statement.
    period_started_at: datetime
    issued_at: datetime
    # None keeps the stored grace period, because only store notifications report it.
    grace_expires_at: datetime | None = None


class PurchaseVerifier(Protocol):
    def verify_proof(self, proof: str, now: datetime) -> Purchase:
        """Raise `InvalidProofError` or `StoreUnavailableError` unless the store confirms it."""


class InvalidProofError(ApiError):
    """The proof will never be accepted, so the client stops sending it."""

    status = HTTPStatus.BAD_REQUEST
    code = "invalid_proof"


class StoreUnavailableError(ApiError):
    """The proof could not be checked, so the client sends it again later."""

    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "store_unavailable"
