import pytest
from pydantic import SecretStr


@pytest.fixture
def environment(settings, monkeypatch):
    """Export the test settings as environment variables."""
    for name, value in settings:
        text = value.get_secret_value() if isinstance(value, SecretStr) else str(value)
        monkeypatch.setenv(name.upper(), text)
