from concurrent.futures import ThreadPoolExecutor
from threading import Event

import pytest
from fastapi import APIRouter
from fastapi.testclient import TestClient

from quarterbell.core.response_cache import CachedRoute, invalidate_cached_responses
from quarterbell.main import create_app


def create_counter_app(runtime, on_request=lambda: None):
    """Create an app whose `/counter` returns how many times its handler has run."""
    router = APIRouter(route_class=CachedRoute)
    call_count = 0

    @router.get("/counter")
    def get_counter():
        nonlocal call_count
        call_count += 1
        on_request()
        return call_count

    app = create_app(runtime)
    app.include_router(router)
    return app


@pytest.fixture
def app(runtime):
    return create_counter_app(runtime)


def test_repeated_request_is_served_from_the_cache(client):
    client.get("/counter")

    assert client.get("/counter").json() == 1


def test_another_query_string_is_a_separate_entry(client):
    client.get("/counter")

    assert client.get("/counter?cap=mid").json() == 2


def test_invalidation_discards_entries(client, runtime):
    client.get("/counter")

    invalidate_cached_responses(runtime)

    assert client.get("/counter").json() == 2


def test_invalidation_discards_a_response_that_was_being_rendered(runtime):
    app = create_counter_app(runtime, on_request=lambda: invalidate_cached_responses(runtime))
    with TestClient(app) as client:
        client.get("/counter")

        assert client.get("/counter").json() == 2


def test_request_after_an_invalidation_does_not_wait_for_an_earlier_render(runtime):
    is_rendering, is_released = Event(), Event()

    def block_first_render():
        if not is_rendering.is_set():
            is_rendering.set()
            is_released.wait(10)

    app = create_counter_app(runtime, on_request=block_first_render)
    with TestClient(app) as client, ThreadPoolExecutor() as executor:
        executor.submit(client.get, "/counter")
        is_rendering.wait(10)
        invalidate_cached_responses(runtime)

        response = client.get("/counter")
        is_released.set()

    assert response.json() == 2


def test_large_uncached_response_is_compressed(client):
    assert client.get("/openapi.json").headers["content-encoding"] == "gzip"


def test_entries_expire_when_the_exchange_date_changes(client, clock):
    client.get("/counter")

    clock.advance(days=1)

    assert client.get("/counter").json() == 2


def test_matching_etag_returns_304(client):
    etag = client.get("/counter").headers["etag"]

    assert client.get("/counter", headers={"If-None-Match": etag}).status_code == 304


def test_outdated_etag_returns_the_new_body(client, runtime):
    etag = client.get("/counter").headers["etag"]
    invalidate_cached_responses(runtime)

    assert client.get("/counter", headers={"If-None-Match": etag}).json() == 2


@pytest.mark.parametrize(("accepted", "expected"), [("gzip", "gzip"), ("identity", None)])
def test_body_is_compressed_when_the_client_accepts_gzip(client, accepted, expected):
    response = client.get("/counter", headers={"Accept-Encoding": accepted})

    assert (response.headers.get("content-encoding"), response.json()) == (expected, 1)


def test_reads_work_while_redis_is_down(runtime_without_redis):
    with TestClient(create_counter_app(runtime_without_redis)) as client:
        assert client.get("/counter").json() == 1
