import os
import socket
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import psycopg
import pytest
from fastapi.testclient import TestClient
from hypothesis import settings as hypothesis_settings
from pydantic import SecretStr
from sqlalchemy import make_url

from quarterbell.core.database import Base
from quarterbell.core.migrations import upgrade_database
from quarterbell.core.runtime import create_runtime
from quarterbell.main import create_app
from quarterbell.settings import Settings

SERVER_DATABASE_URL = os.environ.get("DATABASE_URL", "postgresql://127.0.0.1:5432/postgres")
REDIS_URL = os.environ.get("REDIS_URL", "redis://127.0.0.1:6379/0")

hypothesis_settings.register_profile("seeded", derandomize=True, max_examples=50, deadline=None)
hypothesis_settings.load_profile("seeded")


@dataclass
class FakeClock:
    # Monday, 10:00 in New York.
    now: datetime = datetime(2027, 1, 11, 15, 0, tzinfo=UTC)

    def __call__(self):
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)


def build_database_url(database_name):
    url = make_url(SERVER_DATABASE_URL).set(database=database_name)
    return url.render_as_string(hide_password=False)


@pytest.fixture(scope="session")
def database_url():
    """A migrated database that exists for one test process."""
    database_name = f"quarterbell_test_{uuid4().hex}"
    with psycopg.connect(build_database_url("postgres"), autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {database_name}")
        try:
            upgrade_database(build_database_url(database_name))
            yield build_database_url(database_name)
        finally:
            connection.execute(f"DROP DATABASE {database_name} WITH (FORCE)")


@pytest.fixture
def closed_port():
    """A loopback port that refuses connections for the duration of the test."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]


@pytest.fixture
def settings(database_url, closed_port):
    return Settings(
        database_url=database_url,
        redis_url=REDIS_URL,
        redis_key_prefix=f"quarterbell-test-{uuid4().hex}",
        secret_key="a-secret-key-for-the-server-tests",
        market_data_url=f"http://127.0.0.1:{closed_port}",
        market_data_api_key="test-api-key",
        market_data_requests_per_minute=100_000,
        smtp_url=f"smtp://127.0.0.1:{closed_port}",
        mail_from="Quarterbell <mail@quarterbell.example>",
    )


@pytest.fixture
def environment(settings, monkeypatch):
    """Export the test settings as environment variables."""
    for name, value in settings:
        text = value.get_secret_value() if isinstance(value, SecretStr) else str(value)
        monkeypatch.setenv(name.upper(), text)


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def runtime(settings, clock):
    """Services commit for real, so rows and Redis keys are deleted after each test."""
    runtime = create_runtime(settings, clock)
    yield runtime
    with runtime.engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(table.delete())
    for key in runtime.redis.scan_iter(runtime.build_redis_key("*"), count=1000):
        runtime.redis.delete(key)
    runtime.close()


@pytest.fixture
def app(runtime):
    return create_app(runtime)


@pytest.fixture
def client(app):
    with TestClient(app) as client:
        yield client


@pytest.fixture
def runtime_without_redis(runtime, clock, closed_port):
    settings = runtime.settings.model_copy(update={"redis_url": f"redis://127.0.0.1:{closed_port}"})
    degraded_runtime = create_runtime(settings, clock)
    yield degraded_runtime
    degraded_runtime.close()


@pytest.fixture
def client_without_redis(runtime_without_redis):
    with TestClient(create_app(runtime_without_redis)) as client:
        yield client
