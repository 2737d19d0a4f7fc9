from datetime import timedelta
from threading import Thread

import pytest

from quarterbell.subscriptions.google import GoogleVerifier
from quarterbell.subscriptions.service import recheck_google_purchases
from quarterbell.subscriptions.settings import StoreSettings
from quarterbell.subscriptions.verifiers import get_google_verifier
from tests.account_support import create_user, get_error
from tests.subscriptions.play_stand_in import PlayStandIn

PURCHASE_TOKEN = "abcdef.AO-J1_token"


@pytest.fixture
def play():
    with PlayStandIn() as server:
        Thread(target=server.serve_forever, args=[0.01]).start()
        yield server
        server.shutdown()


@pytest.fixture(autouse=True)
def verifier(app, play, tmp_path):
    account_path = tmp_path / "service-account.json"
    play.write_service_account(account_path)
    verifier = GoogleVerifier(
        StoreSettings(google_service_account_path=account_path, google_play_api_url=play.url)
    )
    app.dependency_overrides[get_google_verifier] = lambda: verifier
    return verifier


@pytest.fixture
def ana(runtime):
    return create_user(runtime)


def set_subscription(play, state, expiry="2027-02-10T15:00:00Z", product_id="premium_monthly"):
    body = {
        "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
        "lineItems": [{"productId": product_id, "expiryTime": expiry}],
    }
    play.set_reply(PURCHASE_TOKEN, 200, body)


def redeem_proof(client, device, proof=PURCHASE_TOKEN):
    body = {"store": "google", "proof": proof}
    return client.post("/subscriptions", json=body, headers=device.headers)


def get_expiry(client, device):
    return client.get("/account", headers=device.headers).json()["premiumExpiresAt"]


@pytest.mark.parametrize(
    ("state", "expected"),
    [
        ("ACTIVE", True),
        ("IN_GRACE_PERIOD", True),
        ("CANCELED", True),
        ("ON_HOLD", False),
        ("PAUSED", False),
        ("EXPIRED", False),
    ],
)
def test_the_subscription_state_decides_premium(client, play, ana, state, expected):
    set_subscription(play, state)

    assert redeem_proof(client, ana).json()["premium"] is expected


@pytest.mark.parametrize("proof", ["unknown-token", f"../tokens/{PURCHASE_TOKEN}", "a\x00b"])
def test_an_unknown_or_malformed_token_is_invalid(client, play, ana, proof):
    set_subscription(play, "ACTIVE")

    assert get_error(redeem_proof(client, ana, proof)) == (400, "invalid_proof")


def test_another_product_is_invalid(client, play, ana):
    set_subscription(play, "ACTIVE", product_id="other")

    assert get_error(redeem_proof(client, ana)) == (400, "invalid_proof")


def test_a_pending_payment_invites_a_retry(client, play, ana):
    set_subscription(play, "PENDING", expiry=None)

    assert get_error(redeem_proof(client, ana)) == (503, "store_unavailable")


@pytest.mark.parametrize("status", [200, 403, 429, 500])
def test_a_failed_or_malformed_reply_invites_a_retry(client, play, ana, status):
    play.set_reply(PURCHASE_TOKEN, status, {})

    assert get_error(redeem_proof(client, ana)) == (503, "store_unavailable")


def test_an_unconfigured_store_grants_nothing_and_invites_a_retry(app, client, ana):
    app.dependency_overrides[get_google_verifier] = lambda: GoogleVerifier(StoreSettings())

    assert get_error(redeem_proof(client, ana)) == (503, "store_unavailable")


@pytest.mark.parametrize(
    ("day_count", "expected"), [(30, "2027-03-10T15:00:00Z"), (29, "2027-02-10T15:00:00Z")]
)
def test_the_renewal_recheck_covers_purchases_near_their_expiry(
    client, runtime, clock, play, verifier, ana, day_count, expected
):
    set_subscription(play, "ACTIVE")
    redeem_proof(client, ana)
    clock.advance(days=day_count)
    set_subscription(play, "ACTIVE", expiry="2027-03-10T15:00:00Z")

    recheck_google_purchases(runtime, verifier, expiring_within=timedelta(hours=1))

    assert get_expiry(client, ana) == expected


def test_the_recheck_ends_a_refunded_subscription(client, runtime, play, verifier, ana):
    set_subscription(play, "ACTIVE")
    redeem_proof(client, ana)
    set_subscription(play, "EXPIRED")

    recheck_google_purchases(runtime, verifier)

    assert get_expiry(client, ana) is None


def test_a_failed_recheck_keeps_premium(client, runtime, play, verifier, ana):
    set_subscription(play, "ACTIVE")
    redeem_proof(client, ana)
    play.set_reply(PURCHASE_TOKEN, 500, {})

    recheck_google_purchases(runtime, verifier)

    assert get_expiry(client, ana) == "2027-02-10T15:00:00Z"
