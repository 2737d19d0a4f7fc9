from contextlib import closing

from fastapi.testclient import TestClient

from quarterbell.core.runtime import create_runtime
from quarterbell.main import create_app


def test_readiness_reports_that_redis_is_down(client_without_redis):
    response = client_without_redis.get("/health/ready")

    assert (response.status_code, response.json()["isRedisAvailable"]) == (200, False)


def test_server_without_postgresql_is_live_but_not_ready(settings, closed_port):
    settings.database_url = f"postgresql://127.0.0.1:{closed_port}/quarterbell"

    with closing(create_runtime(settings)) as runtime, TestClient(create_app(runtime)) as client:
        assert client.get("/health").status_code == 200
        assert client.get("/health/ready").status_code == 503
