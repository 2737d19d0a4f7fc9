from concurrent.futures import ThreadPoolExecutor

import pytest

from quarterbell.core.task_queue import URGENT_QUEUE
from quarterbell.summaries.extractive.summarizer import ExtractiveSummarizer
from quarterbell.summaries.service import BUILD_RATE_LIMIT, build_summary
from quarterbell.summaries.store import find_summary
from tests.factories import create_company
from tests.summaries.fakes import FailingSummarizer, FixedTextSummarizer
from tests.transcripts.factories import create_transcript

SUMMARY_PATH = "/transcripts/CROX_1/summary"
EMPTY_SUMMARY_PATH = "/transcripts/empty/summary"


@pytest.fixture(autouse=True)
def transcripts(runtime):
    create_company(runtime)
    create_transcript(runtime)
    create_transcript(runtime, "empty", text="Thank you all.")


def count_queued_tasks(runtime):
    return runtime.redis.llen(runtime.build_redis_key("celery", URGENT_QUEUE))


def test_first_request_is_accepted_for_building(client):
    response = client.post(SUMMARY_PATH)

    assert (response.status_code, response.json()) == (202, {"status": "building"})


def test_built_summary_is_returned(runtime, client):
    client.post(SUMMARY_PATH)
    build_summary(runtime, "CROX_1", FixedTextSummarizer("Fixed text."))

    response = client.post(SUMMARY_PATH)

    assert response.status_code == 200
    assert response.json() | {"citations": []} == {
        "transcriptId": "CROX_1",
        "headline": "Fixed text.",
        "financials": ["Fixed text."],
        "highlights": ["Fixed text."],
        "risks": ["Fixed text."],
        "guidance": ["Fixed text."],
        "citations": [],
        "authorship": "language_model",
        "model": "fixed-text",
        "createdAt": "2027-01-11T15:00:00Z",
    }


def test_fifty_simultaneous_requests_queue_one_build(runtime, client):
    with ThreadPoolExecutor(50) as executor:
        responses = list(executor.map(client.post, [SUMMARY_PATH] * 50))

    assert {response.status_code for response in responses} == {202}
    assert count_queued_tasks(runtime) == 1


def test_redelivered_task_does_not_build_again(runtime):
    summarizer = FixedTextSummarizer()

    build_summary(runtime, "CROX_1", summarizer)
    build_summary(runtime, "CROX_1", summarizer)

    assert summarizer.call_count == 1


def test_build_is_pending_until_its_deadline(client, clock):
    client.post(SUMMARY_PATH)
    clock.advance(seconds=14)

    assert client.post(SUMMARY_PATH).status_code == 202


def test_build_of_a_dead_worker_ends_with_the_extractive_summary(client, clock):
    client.post(SUMMARY_PATH)
    clock.advance(seconds=15)

    assert client.post(SUMMARY_PATH).json()["authorship"] == "quoted"


def test_late_model_summary_replaces_the_extractive_one(runtime, client, clock):
    client.post(SUMMARY_PATH)
    clock.advance(seconds=15)
    client.post(SUMMARY_PATH)

    build_summary(runtime, "CROX_1", FixedTextSummarizer())

    assert client.post(SUMMARY_PATH).json()["authorship"] == "language_model"


def test_model_failure_stores_the_extractive_summary(runtime, client):
    build_summary(runtime, "CROX_1", FailingSummarizer())

    assert client.post(SUMMARY_PATH).json()["authorship"] == "quoted"


def test_failed_build_is_reported_and_stores_no_summary(runtime, client):
    build_summary(runtime, "empty", ExtractiveSummarizer())

    assert client.post(EMPTY_SUMMARY_PATH).json()["code"] == "summary_unavailable"
    with runtime.sessions() as session:
        assert find_summary(session, "empty") is None


def test_failed_build_can_be_retried(runtime, client, clock):
    build_summary(runtime, "empty", ExtractiveSummarizer())
    clock.advance(seconds=5)

    assert client.post(EMPTY_SUMMARY_PATH).status_code == 202


def test_starting_too_many_builds_is_rate_limited(runtime, client):
    for index in range(BUILD_RATE_LIMIT.amount):
        create_transcript(runtime, f"call_{index}")
        client.post(f"/transcripts/call_{index}/summary")

    assert client.post(SUMMARY_PATH).status_code == 429


def test_stored_summary_is_served_without_redis(runtime, client_without_redis):
    build_summary(runtime, "CROX_1", FixedTextSummarizer())

    assert client_without_redis.post(SUMMARY_PATH).status_code == 200


def test_unknown_transcript_is_not_found(client):
    assert client.post("/transcripts/missing/summary").status_code == 404
