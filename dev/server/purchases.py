"""Dependency overrides that accept the proofs of the fake billing in the development app."""

from collections.abc import Callable, Mapping
from datetime import UTC, datetime
from typing import Any

from pydantic import AwareDatetime, Field, ValidationError

from quarterbell.core.schemas import NO_NUL_PATTERN, ApiModel
from quarterbell.subscriptions.models import Store
from quarterbell.subscriptions.purchases import InvalidProofError, Purchase, PurchaseVerifier
from quarterbell.subscriptions.verifiers import get_purchase_verifiers


class FakeProof(ApiModel):
    transaction_id: str = Field(min_length=1, max_length=200, pattern=NO_NUL_PATTERN)
    expires_at: AwareDatetime = Field(
        ge=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(3000, 1, 1, tzinfo=UTC)
    )


class FakePurchaseVerifier:
    def verify_proof(self, proof: str, now: datetime) -> Purchase:
        try:
            fields = FakeProof.model_validate_json(proof)
        except ValidationError as error:
            raise InvalidProofError("proof is not JSON with transactionId and expiresAt") from error
        return Purchase(
            fields.transaction_id, fields.expires_at, period_started_at=now, issued_at=now
        )


def get_fake_verifiers() -> Mapping[Store, PurchaseVerifier]:
    return dict.fromkeys(Store, FakePurchaseVerifier())


PURCHASE_OVERRIDES: dict[Callable[..., Any], Callable[..., Any]] = {
    get_purchase_verifiers: get_fake_verifiers
}
