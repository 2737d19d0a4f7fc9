import pytest

from tests.factories import create_company
from tests.fake_provider import FakeProvider


@pytest.fixture
def provider(runtime):
    """A provider for a database that covers CROX and AAPL."""
    create_company(runtime, "CROX")
    create_company(runtime, "AAPL")
    return FakeProvider(runtime)
