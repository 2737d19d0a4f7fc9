"""Sign-in by a one-time code sent by email."""

import hmac
import secrets
from datetime import timedelta
from http import HTTPStatus
from uuid import UUID

from limits import RateLimitItemPerDay, RateLimitItemPerHour
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from quarterbell.accounts.auth import issue_token
from quarterbell.accounts.hashing import compute_keyed_hash
from quarterbell.accounts.models import Account, SignInCode
from quarterbell.accounts.schemas import SignIn
from quarterbell.accounts.service import get_user
from quarterbell.accounts.settings import SignInSettings
from quarterbell.core.errors import ApiError
from quarterbell.core.rate_limit import enforce_rate_limit
from quarterbell.core.runtime import Runtime
from quarterbell.mail.content import MailContent
from quarterbell.mail.smtp import send_mail

CODE_LIFETIME_MINUTES = 10
MAX_FAILED_ATTEMPTS = 5
DAILY_TO_HOURLY_LIMIT_RATIO = 4


class WrongCodeError(ApiError):
    status = HTTPStatus.BAD_REQUEST
    code = "wrong_code"


class ExpiredCodeError(ApiError):
    status = HTTPStatus.BAD_REQUEST
    code = "expired_code"


def send_code(runtime: Runtime, settings: SignInSettings, email: str, client_host: str) -> None:
    """Email a new code, which replaces the address's previous one."""
    email_hash = compute_keyed_hash(runtime, "email", email)
    _enforce_code_limits(runtime, settings, email_hash, client_host)
    code = f"{secrets.randbelow(10**6):06d}"
    fields = {
        "code_hash": compute_keyed_hash(runtime, "code", email, code),
        "expires_at": runtime.clock() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        "failed_attempt_count": 0,
    }
    with runtime.sessions.begin() as session:
        session.execute(
            insert(SignInCode)
            .values(email_hash=email_hash, **fields)
            .on_conflict_do_update(index_elements=[SignInCode.email_hash], set_=fields)
        )
    send_mail(runtime, email, _build_code_mail(code))


def verify_code(
    runtime: Runtime, settings: SignInSettings, email: str, code: str, client_host: str
) -> SignIn:
    """Consume the code and start a session. The first sign-in creates the account."""
    attempt_limit = settings.sign_in_codes_per_client_per_hour * MAX_FAILED_ATTEMPTS
    enforce_rate_limit(runtime, RateLimitItemPerHour(attempt_limit), "verify", client_host)
    with runtime.sessions() as session:
        # The row lock makes parallel attempts count one after another.
        stored = session.get(
            SignInCode, compute_keyed_hash(runtime, "email", email), with_for_update=True
        )
        if (
            stored is None
            or stored.expires_at <= runtime.clock()
            or stored.failed_attempt_count >= MAX_FAILED_ATTEMPTS
        ):
            raise ExpiredCodeError("email has no valid code; request a new one")
        code_hash = compute_keyed_hash(runtime, "code", email, code)
        if not hmac.compare_digest(stored.code_hash, code_hash):
            stored.failed_attempt_count += 1
            session.commit()
            raise WrongCodeError("code does not match the latest code sent to email")
        session.delete(stored)
        user_id = _upsert_account(runtime, session, email)
        token = issue_token(runtime, session, user_id)
        session.commit()
    return SignIn(token=token, user=get_user(runtime, user_id))


def _enforce_code_limits(
    runtime: Runtime, settings: SignInSettings, email_hash: str, client_host: str
) -> None:
    client_limit = RateLimitItemPerHour(settings.sign_in_codes_per_client_per_hour)
    enforce_rate_limit(runtime, client_limit, "code-client", client_host)
    hourly_count = settings.sign_in_codes_per_address_per_hour
    for address_limit in (
        RateLimitItemPerHour(hourly_count),
        RateLimitItemPerDay(hourly_count * DAILY_TO_HOURLY_LIMIT_RATIO),
    ):
        enforce_rate_limit(runtime, address_limit, "code-address", email_hash)


def _upsert_account(runtime: Runtime, session: Session, email: str) -> UUID:
    # DO NOTHING would return no row for an existing account.
    return session.scalars(
        insert(Account)
        .values(email=email, created_at=runtime.clock())
        .on_conflict_do_update(index_elements=[Account.email], set_={"email": email})
        .returning(Account.id)
    ).one()


def _build_code_mail(code: str) -> MailContent:
    return MailContent(
        subject=f"{code} is your Quarterbell sign-in code",
        heading="Sign in to Quarterbell",
        paragraphs=[
            f"Enter this code in the app. It works once, for {CODE_LIFETIME_MINUTES} minutes."
        ],
        code=code,
        footer="Didn't ask for a code? You can ignore this email. No one can sign in without it.",
    )
