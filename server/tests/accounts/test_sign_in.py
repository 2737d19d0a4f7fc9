from collections import Counter

import pytest
from sqlalchemy import select

from quarterbell.accounts.models import SignInCode
from quarterbell.accounts.settings import SignInSettings, get_sign_in_settings
from tests.account_support import create_user, get_error, run_concurrently, serve_mailbox

EMAIL = "ana@example.com"


@pytest.fixture
def mailbox(runtime):
    with serve_mailbox(runtime) as mailbox:
        yield mailbox


@pytest.fixture
def code(client, mailbox):
    request_code(client)
    return read_latest_code(mailbox)


@pytest.fixture
def wrong_code(code):
    return f"{(int(code) + 1) % 10**6:06d}"


def request_code(client, email=EMAIL):
    return client.post("/auth/code", json={"email": email})


def read_latest_code(mailbox):
    return mailbox.messages[-1]["Subject"][:6]


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def test_the_emailed_code_yields_a_working_token(client, code):
    sign_in = verify_code(client, code).json()

    account = client.get("/account", headers={"Authorization": f"Bearer {sign_in['token']}"}).json()

    assert account == sign_in["user"]
    assert (account["email"], account["premium"]) == (EMAIL, False)


@pytest.mark.parametrize("subtype", ["plain", "html"])
def test_each_part_of_the_email_shows_the_code(mailbox, code, subtype):
    assert code in mailbox.messages[0].get_body([subtype]).get_content()


def test_addresses_ignore_case_and_surrounding_spaces(client, runtime, mailbox):
    ana = create_user(runtime, EMAIL)
    request_code(client, "  Ana@Example.COM ")

    response = verify_code(client, read_latest_code(mailbox), "ANA@example.com ")

    assert response.json()["user"]["id"] == str(ana.user_id)


def test_the_reply_does_not_reveal_whether_an_account_exists(client, runtime, mailbox):
    create_user(runtime, EMAIL)

    replies = [request_code(client, email) for email in (EMAIL, "new@example.com")]

    assert [(reply.status_code, reply.content) for reply in replies] == [(204, b"")] * 2


@pytest.mark.parametrize(
    "email",
    [
        "",
        "ana",
        "ana@",
        "a\x00@example.com",
        "ana@example.com\nBcc: b@example.com",
        "é@example.com",
        "=?utf-8?q?a=0Ab?=@example.com",
    ],
)
def test_a_malformed_address_is_refused(client, email):
    assert get_error(request_code(client, email)) == (422, "invalid_request")


def test_neither_the_code_nor_the_address_is_stored_as_text(runtime, code):
    with runtime.sessions() as session:
        stored = session.scalars(select(SignInCode)).one()

    assert {stored.code_hash, stored.email_hash}.isdisjoint({code, EMAIL})
    assert len(stored.code_hash) == len(stored.email_hash) == 64


def test_a_wrong_code_leaves_the_right_one_valid(client, code, wrong_code):
    assert get_error(verify_code(client, wrong_code)) == (400, "wrong_code")
    assert verify_code(client, code).status_code == 200


def test_a_code_is_valid_only_for_its_address(client, code):
    assert get_error(verify_code(client, code, "ben@example.com")) == (400, "expired_code")


def test_a_code_is_valid_until_ten_minutes(client, clock, code):
    clock.advance(minutes=9, seconds=59)

    assert verify_code(client, code).status_code == 200


def test_a_code_expires_after_ten_minutes(client, clock, code):
    clock.advance(minutes=10)

    assert get_error(verify_code(client, code)) == (400, "expired_code")


def test_a_code_works_once_among_parallel_requests(client, code):
    responses = run_concurrently(lambda code: verify_code(client, code), [code] * 10)

    assert Counter(response.status_code for response in responses) == {200: 1, 400: 9}


def test_five_parallel_wrong_attempts_invalidate_the_code(client, code, wrong_code):
    responses = run_concurrently(lambda code: verify_code(client, code), [wrong_code] * 20)

    assert Counter(response.json()["code"] for response in responses) == {
        "wrong_code": 5,
        "expired_code": 15,
    }
    assert get_error(verify_code(client, code)) == (400, "expired_code")


def test_a_new_code_resets_the_attempt_count(client, mailbox, wrong_code):
    for _ in range(5):
        verify_code(client, wrong_code)

    request_code(client)

    assert verify_code(client, read_latest_code(mailbox)).status_code == 200


def test_code_requests_are_limited_per_address(client, mailbox):
    for _ in range(5):
        request_code(client)

    assert get_error(request_code(client, EMAIL.upper())) == (429, "rate_limited")
    assert len(mailbox.messages) == 5


def test_code_requests_are_limited_per_client(app, client, mailbox):
    settings = SignInSettings(sign_in_codes_per_client_per_hour=2)
    app.dependency_overrides[get_sign_in_settings] = lambda: settings

    statuses = [request_code(client, f"user{index}@example.com").status_code for index in range(3)]

    assert statuses == [204, 204, 429]


def test_an_unreachable_smtp_server_is_reported(client):
    assert get_error(request_code(client)) == (503, "mail_failed")


def test_a_refused_message_is_reported(client, mailbox):
    mailbox.is_refusing = True

    assert get_error(request_code(client)) == (503, "mail_failed")


def test_no_code_is_sent_while_redis_is_down(client_without_redis):
    assert get_error(request_code(client_without_redis)) == (503, "service_unavailable")


def test_no_code_is_verified_while_redis_is_down(client_without_redis, code):
    assert get_error(verify_code(client_without_redis, code)) == (503, "service_unavailable")
