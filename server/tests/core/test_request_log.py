import structlog
from structlog.testing import capture_logs


def test_log_line_carries_the_id_that_the_response_returns(client):
    with capture_logs([structlog.contextvars.merge_contextvars]) as logs:
        response = client.get("/health")

    assert logs[-1]["request_id"] == response.headers["x-request-id"]


def test_log_line_names_the_route_without_its_parameters(client):
    with capture_logs() as logs:
        client.get("/companies/CROX?search=private")

    assert logs[-1] | {"duration_ms": 0} == {
        "event": "request",
        "log_level": "info",
        "method": "GET",
        "route": "/companies/{symbol}",
        "status": 404,
        "duration_ms": 0,
    }
