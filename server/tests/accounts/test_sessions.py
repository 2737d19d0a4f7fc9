import jwt
import pytest

from quarterbell.accounts.models import Account, AuthSession
from quarterbell.accounts.service import delete_expired_credentials
from quarterbell.alerts.models import Alert, AlertPreferences
from quarterbell.favorites.models import Favorite
from quarterbell.votes.models import Vote
from tests.account_support import cast_vote, count_rows, create_device, create_user, get_error
from tests.factories import create_company, create_event

PRIVATE_ROUTES = [
    ("GET", "/account"),
    ("DELETE", "/account"),
    ("POST", "/auth/sign-out"),
    ("GET", "/votes"),
    ("GET", "/votes/record"),
    ("PUT", "/votes/CROX-2027-02-04"),
    ("GET", "/favorites"),
    ("PUT", "/favorites"),
    ("GET", "/alerts"),
    ("PUT", "/alerts"),
    ("POST", "/subscriptions"),
]


def get_account_status(client, device):
    return client.get("/account", headers=device.headers).status_code


@pytest.mark.parametrize(("method", "path"), PRIVATE_ROUTES)
def test_a_private_route_requires_a_token(client, method, path):
    assert get_error(client.request(method, path, json={})) == (401, "unauthorized")


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.load("k" * 64, "HS256"), "HS256"), (None, "none")]
)
def test_a_token_without_our_signature_is_refused(client, runtime, key, algorithm):
    claims = jwt.decode(create_user(runtime).token, options={"verify_signature": False})
    token = jwt.encode(claims, key, algorithm)

    assert client.get("/account", headers={"Authorization": f"Bearer {token}"}).status_code == 401


def test_a_session_expires_after_a_year(client, runtime, clock):
    ana = create_user(runtime)
    clock.advance(days=365)

    assert get_account_status(client, ana) == 401


def test_pruning_deletes_only_expired_sessions(runtime, clock):
    ana = create_user(runtime)
    clock.advance(days=365)
    create_device(runtime, ana.user_id)

    delete_expired_credentials(runtime)

    assert count_rows(runtime, AuthSession) == 1


def test_sign_out_revokes_only_that_device(client, runtime):
    phone = create_user(runtime)
    tablet = create_device(runtime, phone.user_id)

    client.post("/auth/sign-out", headers=phone.headers)

    assert [get_account_status(client, device) for device in (phone, tablet)] == [401, 200]


def test_deletion_revokes_every_device(client, runtime):
    phone = create_user(runtime)
    tablet = create_device(runtime, phone.user_id)

    client.delete("/account", headers=phone.headers)

    assert [get_account_status(client, device) for device in (phone, tablet)] == [401, 401]


def test_deletion_removes_the_data_of_that_user_only(client, runtime):
    create_company(runtime)
    event = create_event(runtime)
    ana, ben = create_user(runtime), create_user(runtime, "ben@example.com")
    for device in (ana, ben):
        cast_vote(client, device, event, "beat")
        addition = {"symbol": "CROX", "addedAt": "2027-01-01T00:00:00Z"}
        client.put("/favorites", json={"additions": [addition]}, headers=device.headers)
        client.put("/alerts", json={"additions": ["CROX"]}, headers=device.headers)

    client.delete("/account", headers=ana.headers)

    assert count_rows(runtime, Account) == 1
    for model in (Vote, Favorite, Alert, AlertPreferences):
        assert (
            count_rows(runtime, model)
            == count_rows(runtime, model, model.user_id == ben.user_id)
            == 1
        )


def test_per_user_reply_is_not_stored_by_http_caches(client, runtime):
    response = client.get("/favorites", headers=create_user(runtime).headers)

    assert response.headers["cache-control"] == "no-store"
