from http import HTTPStatus

from fastapi import APIRouter

from quarterbell.accounts.auth import CallerDependency
from quarterbell.accounts.schemas import User
from quarterbell.core.runtime import RuntimeDependency
from quarterbell.subscriptions import service
from quarterbell.subscriptions.schemas import AppleNotification, PurchaseProof
from quarterbell.subscriptions.verifiers import AppleVerifierDependency, PurchaseVerifiersDependency

router = APIRouter(tags=["subscriptions"])


@router.post("/subscriptions")
def redeem_purchase(
    runtime: RuntimeDependency,
    caller: CallerDependency,
    verifiers: PurchaseVerifiersDependency,
    body: PurchaseProof,
) -> User:
    """An authentic proof that is expired or revoked returns 200 and grants nothing.

    400 `invalid_proof` is final. After 429 or 503 `store_unavailable`, send the proof again.
    """
    return service.redeem_proof(
        runtime, verifiers[body.store], caller.user_id, body.store, body.proof
    )


@router.post("/subscriptions/apple/notifications", status_code=HTTPStatus.NO_CONTENT)
def receive_apple_notification(
    runtime: RuntimeDependency, verifier: AppleVerifierDependency, body: AppleNotification
) -> None:
    """The URL for App Store Server Notifications, version 2."""
    service.apply_apple_notification(runtime, verifier, body.signed_payload)
