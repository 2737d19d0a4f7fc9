from datetime import date
from decimal import Decimal

import pytest

from quarterbell.earnings.models import EventStatus
from tests.account_support import cast_vote, create_user, create_users, update_event
from tests.factories import create_company, create_event

BEAT = {"status": EventStatus.REPORTED, "eps_actual": Decimal("1.35")}
MISS = {"status": EventStatus.REPORTED, "eps_actual": Decimal("1.10")}
IN_LINE = {"status": EventStatus.REPORTED, "eps_actual": Decimal("1.20")}
CANCELLED = {"status": EventStatus.CANCELLED}
OPEN = {"status": EventStatus.SCHEDULED}


@pytest.fixture
def ana(runtime):
    return create_user(runtime)


@pytest.fixture
def predict_beat(client, runtime, ana):
    """Ana votes beat on the event of a February day, which then takes `result_fields`."""
    create_company(runtime)
    crowd = create_users(runtime, 2)

    def predict_beat(day, result_fields, miss_vote_count=0):
        event = create_event(runtime, date=date(2027, 2, day))
        cast_vote(client, ana, event, "beat")
        for user in crowd[:miss_vote_count]:
            cast_vote(client, user, event, "miss")
        update_event(runtime, event, **result_fields)

    return predict_beat


def get_record(client, device):
    return client.get("/votes/record", headers=device.headers).json()


@pytest.mark.parametrize(
    ("result_fields", "expected"),
    [
        (OPEN, "open"),
        (BEAT, "correct"),
        (MISS, "incorrect"),
        (IN_LINE, "void"),
        (CANCELLED, "void"),
        (BEAT | {"eps_estimate": None}, "void"),
    ],
)
def test_a_prediction_is_scored_by_its_event(client, ana, predict_beat, result_fields, expected):
    predict_beat(1, result_fields)

    (prediction,) = client.get("/votes", headers=ana.headers).json()["items"]

    assert prediction["result"] == expected


def test_accuracy_counts_only_scored_predictions(client, ana, predict_beat):
    for day, result_fields in enumerate([BEAT, BEAT, MISS, IN_LINE, CANCELLED, OPEN], start=1):
        predict_beat(day, result_fields)

    record = get_record(client, ana)

    assert (record["correctCount"], record["scoredCount"], record["openCount"]) == (2, 3, 1)
    assert record["accuracyPercent"] == 67


def test_the_streak_skips_void_predictions_and_ends_at_an_incorrect_one(client, ana, predict_beat):
    for day, result_fields in enumerate([BEAT, MISS, BEAT, IN_LINE, BEAT, OPEN], start=1):
        predict_beat(day, result_fields)

    assert get_record(client, ana)["streak"] == 2


@pytest.mark.parametrize(("miss_vote_count", "expected"), [(0, 0), (1, 50), (2, 100)])
def test_the_crowd_is_scored_by_its_majority(client, ana, predict_beat, miss_vote_count, expected):
    predict_beat(1, MISS, miss_vote_count)

    assert get_record(client, ana)["crowdAccuracyPercent"] == expected


def test_a_user_sees_no_predictions_of_another(client, runtime, predict_beat):
    predict_beat(1, BEAT)
    ben = create_user(runtime, "ben@example.com")

    assert client.get("/votes", headers=ben.headers).json()["items"] == []
    assert get_record(client, ben)["accuracyPercent"] is None


def test_pages_continue_from_the_latest_report_date(client, ana, predict_beat):
    for day in (1, 2, 3):
        predict_beat(day, OPEN)

    first = client.get("/votes", params={"limit": 2}, headers=ana.headers).json()
    second = client.get(
        "/votes", params={"cursor": first["nextCursor"]}, headers=ana.headers
    ).json()

    dates = [item["event"]["date"] for item in first["items"] + second["items"]]
    assert dates == ["2027-02-03", "2027-02-02", "2027-02-01"]
