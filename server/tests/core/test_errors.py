import pytest

from quarterbell.core.schemas import SearchParameter
from quarterbell.main import create_app


@pytest.fixture
def app(runtime):
    app = create_app(runtime)

    @app.post("/echo")
    def echo_body(body: dict[str, str], search: SearchParameter = ""):
        return body

    return app


def test_unknown_path_returns_a_coded_error(client):
    assert client.get("/missing").json() == {"code": "not_found", "message": "Not Found"}


def test_oversized_json_body_is_refused_with_the_limit(client):
    response = client.post("/echo", json={"text": "x" * 256 * 1024})

    assert response.status_code == 413
    assert response.json()["message"] == "Request body exceeds 256 KB"


def test_oversized_search_text_is_refused_with_the_limit(client):
    response = client.post("/echo", params={"search": "x" * 101}, json={})

    assert response.status_code == 422
    assert response.json()["message"] == "query.search: String should have at most 100 characters"
