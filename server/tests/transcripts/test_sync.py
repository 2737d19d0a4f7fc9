from datetime import date

import httpx
import pytest

from quarterbell.market_data.client import open_provider
from quarterbell.sync.context import SyncError
from quarterbell.sync.resources import RESOURCES
from quarterbell.sync.runner import run_sync
from quarterbell.transcripts.service import list_transcripts
from tests.factories import create_company
from tests.transcripts.factories import build_provider_transcript, create_transcript


@pytest.fixture(autouse=True)
def company(runtime):
    create_company(runtime)


def sync_with_handler(runtime, handle_request):
    with open_provider(runtime, httpx.MockTransport(handle_request)) as provider:
        run_sync(runtime, provider, RESOURCES["transcripts"])


def sync_calls(runtime, *calls):
    """Sync from a provider that has `calls`, and return the ids of the downloaded ones."""
    downloaded_ids = []

    def handle_request(request):
        if request.url.path.endswith("/list"):
            return httpx.Response(200, json={"transcripts": calls})
        transcript_id = request.url.params["id"]
        downloaded_ids.append(transcript_id)
        return httpx.Response(200, json=next(c for c in calls if c["id"] == transcript_id))

    sync_with_handler(runtime, handle_request)
    return downloaded_ids


def list_stored_ids(runtime):
    return [item.id for item in list_transcripts(runtime, "CROX").items]


def test_new_call_is_stored_with_its_date_and_word_count(runtime):
    sync_calls(runtime, build_provider_transcript())

    [item] = list_transcripts(runtime, "CROX").items
    assert (item.id, item.date, item.word_count) == ("CROX_1", date(2026, 10, 21), 12)


def test_only_a_late_call_is_downloaded_by_the_next_sync(runtime):
    first_call = build_provider_transcript()
    sync_calls(runtime, first_call)

    late_call = build_provider_transcript(id="late", time="2026-07-20 08:30:00")

    assert sync_calls(runtime, first_call, late_call) == ["late"]


@pytest.mark.parametrize(
    "overrides", [{"time": "2025-10-21 08:30:00"}, {"quarter": 0}, {"transcript": []}]
)
def test_old_call_other_event_or_empty_call_is_not_stored(runtime, overrides):
    sync_calls(runtime, build_provider_transcript(**overrides))

    assert list_stored_ids(runtime) == []


def test_call_older_than_a_year_is_pruned(runtime):
    create_transcript(runtime, "expired", date=date(2026, 1, 10))
    create_transcript(runtime, "kept", date=date(2026, 1, 11))

    sync_calls(runtime)

    assert list_stored_ids(runtime) == ["kept"]


def test_provider_failure_keeps_the_stored_calls(runtime):
    create_transcript(runtime)

    with pytest.raises(SyncError):
        sync_with_handler(runtime, lambda request: httpx.Response(403, json={"error": "Plan"}))

    assert list_stored_ids(runtime) == ["CROX_1"]
