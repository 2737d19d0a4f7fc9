from datetime import date

from tests.factories import create_company
from tests.transcripts.factories import create_transcript


def test_list_holds_the_company_calls_newest_first(runtime, client):
    create_company(runtime, "MOG.A")
    create_company(runtime, "CROX")
    create_transcript(runtime, "older", symbol="MOG.A", date=date(2026, 7, 20))
    create_transcript(runtime, "newer", symbol="MOG.A", date=date(2026, 10, 21))
    create_transcript(runtime, "other", symbol="CROX")

    items = client.get("/transcripts", params={"symbol": "mog-a"}).json()["items"]

    assert [item["id"] for item in items] == ["newer", "older"]


def test_list_of_an_unknown_symbol_is_not_found(client):
    assert client.get("/transcripts", params={"symbol": "NOPE"}).status_code == 404


def test_transcript_has_its_segments(runtime, client):
    create_company(runtime)
    create_transcript(runtime, text="Good morning.")

    assert client.get("/transcripts/CROX_1").json() == {
        "id": "CROX_1",
        "symbol": "CROX",
        "quarter": 3,
        "year": 2026,
        "date": "2026-10-21",
        "wordCount": 2,
        "segments": [
            {
                "speaker": "Mara Okafor",
                "role": "executive",
                "title": None,
                "section": "prepared_remarks",
                "text": "Good morning.",
            }
        ],
    }


def test_unknown_transcript_is_not_found(client):
    assert client.get("/transcripts/missing").json()["code"] == "transcript_not_found"


def test_id_with_a_nul_character_is_rejected(client):
    assert client.get("/transcripts/a%00b").status_code == 422
