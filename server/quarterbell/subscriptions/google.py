"""Verifies Google Play purchase tokens with the Play Developer API."""

import re
from datetime import datetime
from functools import partial
from http import HTTPStatus

import httpx
from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import Request
from google.oauth2.service_account import Credentials
from pydantic import AwareDatetime, ValidationError

from quarterbell.core.schemas import ApiModel
from quarterbell.subscriptions.purchases import InvalidProofError, Purchase, StoreUnavailableError
from quarterbell.subscriptions.settings import StoreSettings

OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
REQUEST_TIMEOUT_SECONDS = 8
# The token becomes a URL path segment and a primary key.
PURCHASE_TOKEN_PATTERN = re.compile(r"[\w-][\w.-]{0,1999}", re.ASCII)
INVALID_TOKEN_STATUSES = {HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE}
# A canceled subscription does not renew, but lasts until its expiry time.
ENTITLED_STATES = {
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
    "SUBSCRIPTION_STATE_CANCELED",
}
PENDING_STATE = "SUBSCRIPTION_STATE_PENDING"


class PlayLineItem(ApiModel):
    product_id: str
    expiry_time: AwareDatetime | None = None


class PlaySubscription(ApiModel):
    subscription_state: str
    line_items: list[PlayLineItem]


class GoogleVerifier:
    def __init__(self, settings: StoreSettings) -> None:
        self._settings = settings
        self._credentials: Credentials | None = None
        if settings.google_service_account_path:
            self._credentials = Credentials.from_service_account_file(  # type: ignore[no-untyped-call]
                settings.google_service_account_path, scopes=[OAUTH_SCOPE]
            )

    def verify_proof(self, proof: str, now: datetime) -> Purchase:
        if not PURCHASE_TOKEN_PATTERN.fullmatch(proof):
            raise InvalidProofError("proof is not a Google Play purchase token")
        subscription = self._fetch_subscription(proof)
        product_id = self._settings.store_product_id
        item = next(
            (item for item in subscription.line_items if item.product_id == product_id), None
        )
        if item is None:
            raise InvalidProofError(f"The purchase is not a {product_id} subscription")
        if subscription.subscription_state == PENDING_STATE:
            raise StoreUnavailableError("Google Play has not completed the payment yet")
        expires_at = item.expiry_time or now
        if subscription.subscription_state not in ENTITLED_STATES:
            expires_at = min(expires_at, now)
        # The API reports the current state, so each reply supersedes the earlier ones.
        return Purchase(proof, expires_at, period_started_at=now, issued_at=now)

    def _fetch_subscription(self, purchase_token: str) -> PlaySubscription:
        try:
            response = httpx.get(
                f"{self._settings.google_play_api_url}/androidpublisher/v3/applications/"
                f"{self._settings.store_app_id}/purchases/subscriptionsv2/tokens/{purchase_token}",
                headers={"Authorization": f"Bearer {self._get_access_token()}"},
                timeout=REQUEST_TIMEOUT_SECONDS,
            )
            if response.status_code in INVALID_TOKEN_STATUSES:
                raise InvalidProofError("Google Play does not know the purchase token")
            return PlaySubscription.model_validate_json(response.raise_for_status().content)
        except (httpx.HTTPError, GoogleAuthError, ValidationError) as error:
            # The cause is dropped because its message contains the purchase token.
            raise StoreUnavailableError(
                f"The Play Developer API request failed with {type(error).__name__}"
            ) from None

    def _get_access_token(self) -> str:
        if self._credentials is None:
            raise StoreUnavailableError("Google Play verification is not configured")
        if not self._credentials.valid:
            request = partial(Request(), timeout=REQUEST_TIMEOUT_SECONDS)
            self._credentials.refresh(request)  # type: ignore[no-untyped-call]
        return str(self._credentials.token)
