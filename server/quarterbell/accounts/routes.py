from http import HTTPStatus

from fastapi import APIRouter

from quarterbell.accounts import service, sign_in
from quarterbell.accounts.auth import CallerDependency
from quarterbell.accounts.schemas import CodeRequest, CodeVerification, SignIn, User
from quarterbell.accounts.settings import SignInSettingsDependency
from quarterbell.core.rate_limit import ClientHostDependency
from quarterbell.core.runtime import RuntimeDependency

router = APIRouter(tags=["accounts"])


@router.post("/auth/code", status_code=HTTPStatus.NO_CONTENT)
def request_sign_in_code(
    runtime: RuntimeDependency,
    settings: SignInSettingsDependency,
    client_host: ClientHostDependency,
    body: CodeRequest,
) -> None:
    """Email a six-digit code. Errors: 429 `rate_limited`, 503 `mail_failed`."""
    sign_in.send_code(runtime, settings, body.email, client_host)


@router.post("/auth/verify")
def verify_sign_in_code(
    runtime: RuntimeDependency,
    settings: SignInSettingsDependency,
    client_host: ClientHostDependency,
    body: CodeVerification,
) -> SignIn:
    """Errors: 400 `wrong_code`, 400 `expired_code`, 429 `rate_limited`."""
    return sign_in.verify_code(runtime, settings, body.email, body.code, client_host)


@router.post("/auth/sign-out", status_code=HTTPStatus.NO_CONTENT)
def sign_out(runtime: RuntimeDependency, caller: CallerDependency) -> None:
    service.revoke_session(runtime, caller)


@router.get("/account")
def get_account(runtime: RuntimeDependency, caller: CallerDependency) -> User:
    return service.get_user(runtime, caller.user_id)


@router.delete("/account", status_code=HTTPStatus.NO_CONTENT)
def delete_account(runtime: RuntimeDependency, caller: CallerDependency) -> None:
    service.delete_user(runtime, caller.user_id)
