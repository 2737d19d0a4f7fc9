from datetime import UTC, datetime, timedelta

import pytest

from quarterbell.subscriptions.apple import AppleVerifier
from quarterbell.subscriptions.settings import StoreSettings
from quarterbell.subscriptions.verifiers import get_apple_verifier
from tests.account_support import create_device, create_user, get_error
from tests.subscriptions.apple_signer import AppleSigner

APPLE_APP_ID = 1234567890
SIGNER = AppleSigner()

# Apple's library uses a call that PyJWT 2 deprecates.
pytestmark = pytest.mark.filterwarnings("ignore:Passing a key that is not a jwt.Key")


@pytest.fixture(autouse=True)
def apple_verifier(app, tmp_path):
    root_path = tmp_path / "root.cer"
    root_path.write_bytes(SIGNER.root_certificate)
    settings = StoreSettings(
        apple_root_certificate_path=root_path,
        apple_app_id=APPLE_APP_ID,
        apple_check_certificate_revocation=False,
    )
    app.dependency_overrides[get_apple_verifier] = lambda: AppleVerifier(settings)


@pytest.fixture
def ana(runtime):
    return create_user(runtime)


def to_milliseconds(day_offset):
    """Return the instant `day_offset` days after the initial time of the clock."""
    instant = datetime(2027, 1, 11, 15, tzinfo=UTC) + timedelta(days=day_offset)
    return int(instant.timestamp() * 1000)


def sign_transaction(signer=SIGNER, **overrides):
    transaction = {
        "originalTransactionId": "1000",
        "bundleId": "app.quarterbell",
        "productId": "premium_monthly",
        "environment": "Production",
        "purchaseDate": to_milliseconds(-1),
        "signedDate": to_milliseconds(-1),
        "expiresDate": to_milliseconds(30),
    }
    return signer.sign_payload(transaction | overrides)


def sign_refund():
    return sign_transaction(revocationDate=to_milliseconds(0), signedDate=to_milliseconds(0))


def sign_renewal():
    return sign_transaction(
        purchaseDate=to_milliseconds(30),
        signedDate=to_milliseconds(30),
        expiresDate=to_milliseconds(60),
    )


def redeem_proof(client, device, proof):
    body = {"store": "apple", "proof": proof}
    return client.post("/subscriptions", json=body, headers=device.headers)


def send_notification(client, notification_type, signer=SIGNER, **data):
    identity = {
        "bundleId": "app.quarterbell",
        "appAppleId": APPLE_APP_ID,
        "environment": "Production",
    }
    payload = {
        "notificationType": notification_type,
        "signedDate": to_milliseconds(0),
        "data": identity | data,
    }
    return client.post(
        "/subscriptions/apple/notifications", json={"signedPayload": signer.sign_payload(payload)}
    )


def is_premium(client, device):
    return client.get("/account", headers=device.headers).json()["premium"]


@pytest.mark.parametrize("environment", ["Production", "Sandbox"])
def test_a_signed_transaction_grants_premium(client, ana, environment):
    user = redeem_proof(client, ana, sign_transaction(environment=environment)).json()

    assert (user["premium"], user["premiumExpiresAt"]) == (True, "2027-02-10T15:00:00Z")


def test_premium_ends_at_the_expiry_without_a_notification(client, clock, ana):
    redeem_proof(client, ana, sign_transaction())

    clock.advance(days=30)

    assert not is_premium(client, ana)


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"signer": AppleSigner()}, id="other-root"),
        pytest.param({"bundleId": "app.other"}, id="other-app"),
        pytest.param({"productId": "other"}, id="other-product"),
        pytest.param({"environment": "Xcode"}, id="local-environment"),
        pytest.param({"expiresDate": None}, id="not-a-subscription"),
    ],
)
def test_a_foreign_transaction_is_invalid(client, ana, overrides):
    response = redeem_proof(client, ana, sign_transaction(**overrides))

    assert get_error(response) == (400, "invalid_proof")
    assert not is_premium(client, ana)


def test_an_altered_payload_is_invalid(client, ana):
    header, _, signature = sign_transaction().split(".")
    payload = sign_transaction(expiresDate=to_milliseconds(900)).split(".")[1]

    response = redeem_proof(client, ana, f"{header}.{payload}.{signature}")

    assert get_error(response) == (400, "invalid_proof")


@pytest.mark.parametrize("field", ["expiresDate", "revocationDate"])
def test_an_expired_or_revoked_transaction_grants_nothing(client, ana, field):
    proof = sign_transaction(**{field: to_milliseconds(-0.5)})

    assert redeem_proof(client, ana, proof).json()["premium"] is False


def test_an_unconfigured_store_grants_nothing_and_invites_a_retry(app, client, ana):
    app.dependency_overrides[get_apple_verifier] = lambda: AppleVerifier(StoreSettings())

    assert get_error(redeem_proof(client, ana, sign_transaction())) == (503, "store_unavailable")


def test_restore_on_a_second_device_keeps_premium(client, runtime, ana):
    redeem_proof(client, ana, sign_transaction())

    restored = redeem_proof(client, create_device(runtime, ana.user_id), sign_transaction())

    assert restored.json()["premium"] is True


def test_a_purchase_belongs_to_one_account_at_a_time(client, runtime, ana):
    ben = create_user(runtime, "ben@example.com")
    redeem_proof(client, ana, sign_transaction())

    redeem_proof(client, ben, sign_transaction())

    assert (is_premium(client, ana), is_premium(client, ben)) == (False, True)


def test_an_expired_proof_does_not_move_a_renewed_purchase(client, runtime, clock, ana):
    ben = create_user(runtime, "ben@example.com")
    clock.advance(days=31)
    redeem_proof(client, ana, sign_renewal())

    redeem_proof(client, ben, sign_transaction())

    assert (is_premium(client, ana), is_premium(client, ben)) == (True, False)


def test_a_renewal_notification_extends_premium(client, clock, ana):
    redeem_proof(client, ana, sign_transaction())
    clock.advance(days=31)

    send_notification(client, "DID_RENEW", signedTransactionInfo=sign_renewal())

    assert is_premium(client, ana)


def test_a_refund_notification_ends_premium_and_tells_the_device(client, ana):
    redeem_proof(client, ana, sign_transaction())
    with client.websocket_connect("/live") as socket:
        socket.send_json({"type": "hello", "token": ana.token})
        socket.receive_json()

        send_notification(client, "REFUND", signedTransactionInfo=sign_refund())

        assert socket.receive_json() == {"type": "account", "change": "premium"}
    assert not is_premium(client, ana)


def test_a_proof_signed_before_a_refund_grants_nothing_to_a_new_account(client, runtime, ana):
    redeem_proof(client, ana, sign_transaction())
    send_notification(client, "REFUND", signedTransactionInfo=sign_refund())
    client.delete("/account", headers=ana.headers)

    assert redeem_proof(client, create_user(runtime), sign_transaction()).json()["premium"] is False


def test_a_refund_of_an_earlier_period_keeps_the_current_one(client, clock, ana):
    clock.advance(days=35)
    redeem_proof(client, ana, sign_renewal())
    refund = sign_transaction(revocationDate=to_milliseconds(35), signedDate=to_milliseconds(35))

    send_notification(client, "REFUND", signedTransactionInfo=refund)

    assert is_premium(client, ana)


def test_a_grace_period_survives_a_resent_transaction(client, clock, ana):
    redeem_proof(client, ana, sign_transaction())
    clock.advance(days=31)
    renewal_info = {
        "environment": "Production",
        "signedDate": to_milliseconds(30),
        "gracePeriodExpiresDate": to_milliseconds(46),
    }
    send_notification(
        client,
        "DID_FAIL_TO_RENEW",
        signedTransactionInfo=sign_transaction(signedDate=to_milliseconds(30)),
        signedRenewalInfo=SIGNER.sign_payload(renewal_info),
    )

    user = redeem_proof(client, ana, sign_transaction(signedDate=to_milliseconds(31))).json()

    assert user["premiumExpiresAt"] == "2027-02-26T15:00:00Z"


def test_a_notification_from_another_root_changes_nothing(client, ana):
    redeem_proof(client, ana, sign_transaction())

    response = send_notification(
        client, "REFUND", AppleSigner(), signedTransactionInfo=sign_refund()
    )

    assert get_error(response) == (400, "invalid_proof")
    assert is_premium(client, ana)


def test_a_notification_without_a_transaction_is_acknowledged(client):
    assert send_notification(client, "TEST").status_code == 204
