"""Generated requests, valid and invalid, must get no 5xx and no reply outside the schema."""

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from quarterbell.main import build_api
from quarterbell.subscriptions.apple import AppleVerifier
from quarterbell.subscriptions.settings import StoreSettings
from quarterbell.subscriptions.verifiers import get_apple_verifier, get_google_verifier
from tests.account_support import create_user, serve_mailbox
from tests.factories import create_company, create_event
from tests.subscriptions.apple_signer import AppleSigner

schema = schemathesis.openapi.from_dict(build_api().openapi())

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


@pytest.fixture
def device(runtime):
    """A signed-in device, with a company and a report for the list routes to return."""
    create_company(runtime)
    create_event(runtime)
    with serve_mailbox(runtime):
        yield create_user(runtime)


@pytest.fixture(autouse=True)
def configured_stores(app, tmp_path):
    """A store without credentials answers 503, so both check proofs against a generated root."""
    root_path = tmp_path / "root.cer"
    root_path.write_bytes(AppleSigner().root_certificate)
    verifier = AppleVerifier(
        StoreSettings(
            apple_root_certificate_path=root_path,
            apple_app_id=1,
            apple_check_certificate_revocation=False,
        )
    )
    app.dependency_overrides[get_apple_verifier] = lambda: verifier
    app.dependency_overrides[get_google_verifier] = lambda: verifier


@schema.parametrize()
@settings(max_examples=25, suppress_health_check=list(HealthCheck))
def test_replies_conform_to_the_schema(case, app, device):
    case.call_and_validate(app=app, headers=device.headers, checks=CHECKS)
