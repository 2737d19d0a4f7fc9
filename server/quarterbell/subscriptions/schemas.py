from pydantic import Field

from quarterbell.core.schemas import ApiModel
from quarterbell.subscriptions.models import Store

MAX_SIGNED_PAYLOAD_LENGTH = 64 * 1024


class PurchaseProof(ApiModel):
    store: Store
    proof: str = Field(
        min_length=1,
        max_length=MAX_SIGNED_PAYLOAD_LENGTH,
        description="Apple's signed transaction (JWS) or Google's purchase token.",
    )


class AppleNotification(ApiModel):
    signed_payload: str = Field(max_length=MAX_SIGNED_PAYLOAD_LENGTH)
