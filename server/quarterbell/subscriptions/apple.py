"""Verifies the App Store's signed transactions and server notifications."""

from collections.abc import Callable
from dataclasses import replace
from datetime import UTC, datetime
from typing import TypeVar

from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.JWSTransactionDecodedPayload import JWSTransactionDecodedPayload
from appstoreserverlibrary.signed_data_verifier import (
    SignedDataVerifier,
    VerificationException,
    VerificationStatus,
)

from quarterbell.subscriptions.purchases import InvalidProofError, Purchase, StoreUnavailableError
from quarterbell.subscriptions.settings import StoreSettings

PayloadT = TypeVar("PayloadT")

# App Review and TestFlight buy in the sandbox, against the production server. The Xcode and
# LocalTesting environments must stay out of this list, because they skip signature checks.
ENVIRONMENTS = (Environment.PRODUCTION, Environment.SANDBOX)


class AppleVerifier:
    def __init__(self, settings: StoreSettings) -> None:
        self._product_id = settings.store_product_id
        self._verifiers: list[SignedDataVerifier] = []
        if settings.apple_root_certificate_path and settings.apple_app_id:
            self._verifiers = [
                SignedDataVerifier(
                    [settings.apple_root_certificate_path.read_bytes()],
                    settings.apple_check_certificate_revocation,
                    environment,
                    settings.store_app_id,
                    settings.apple_app_id,
                )
                for environment in ENVIRONMENTS
            ]

    def verify_proof(self, proof: str, now: datetime) -> Purchase:
        transaction = self._decode(SignedDataVerifier.verify_and_decode_signed_transaction, proof)
        return self._build_purchase(transaction)

    def verify_notification(self, signed_payload: str) -> Purchase | None:
        """Return the purchase that a notification describes, or None if it has no bearing."""
        data = self._decode(SignedDataVerifier.verify_and_decode_notification, signed_payload).data
        if data is None or data.signedTransactionInfo is None:
            return None
        transaction = self._decode(
            SignedDataVerifier.verify_and_decode_signed_transaction, data.signedTransactionInfo
        )
        if transaction.productId != self._product_id:
            return None
        purchase = self._build_purchase(transaction)
        if transaction.revocationDate or data.signedRenewalInfo is None:
            return purchase
        grace_end = self._decode(
            SignedDataVerifier.verify_and_decode_renewal_info, data.signedRenewalInfo
        ).gracePeriodExpiresDate
        return replace(purchase, grace_expires_at=_to_instant(grace_end)) if grace_end else purchase

    def _decode(self, decode: Callable[[SignedDataVerifier, str], PayloadT], jws: str) -> PayloadT:
        if not self._verifiers:
            raise StoreUnavailableError("App Store verification is not configured")
        for verifier in self._verifiers:
            try:
                return decode(verifier, jws)
            except VerificationException as error:
                if error.status == VerificationStatus.RETRYABLE_VERIFICATION_FAILURE:
                    raise StoreUnavailableError("Apple's OCSP server did not reply") from error
        raise InvalidProofError("The payload is not signed by the App Store for this app")

    def _build_purchase(self, transaction: JWSTransactionDecodedPayload) -> Purchase:
        if not (
            transaction.productId == self._product_id
            and transaction.originalTransactionId
            and transaction.expiresDate
            and transaction.purchaseDate
            and transaction.signedDate
        ):
            raise InvalidProofError(f"The transaction is not a {self._product_id} subscription")
        revoked_at = _to_instant(transaction.revocationDate) if transaction.revocationDate else None
        return Purchase(
            purchase_id=transaction.originalTransactionId,
            expires_at=revoked_at or _to_instant(transaction.expiresDate),
            period_started_at=_to_instant(transaction.purchaseDate),
            issued_at=_to_instant(transaction.signedDate),
            grace_expires_at=revoked_at,
        )


def _to_instant(epoch_milliseconds: int) -> datetime:
    return datetime.fromtimestamp(epoch_milliseconds / 1000, UTC)
