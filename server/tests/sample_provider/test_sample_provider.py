from collections import Counter
from datetime import date, timedelta
from statistics import correlation

import pytest
from fastapi.testclient import TestClient

from dev.provider.app import create_provider_app
from dev.provider.calendar import list_unedited_reports
from dev.provider.companies import get_sample_companies
from dev.provider.filings import DOCUMENT_ORIGIN
from dev.provider.prices import list_sample_candles
from dev.provider.reports import list_released_reports

JANUARY = {"from": "2027-01-01", "to": "2027-01-22"}


@pytest.fixture
def stand_in(clock):
    return TestClient(create_provider_app("key", clock), headers={"X-Finnhub-Token": "key"})


@pytest.fixture
def reports():
    return list_unedited_reports(date(2027, 1, 1), date(2027, 12, 31))


def find_calendar_row(stand_in, symbol):
    rows = stand_in.get("/calendar/earnings", params=JANUARY).json()["earningsCalendar"]
    [row] = [row for row in rows if row["symbol"] == symbol]
    return row


def test_wrong_key_is_refused(stand_in):
    response = stand_in.get("/quote?symbol=AAPL", headers={"X-Finnhub-Token": "other"})

    assert (response.status_code, response.json()) == (401, {"error": "Invalid API key"})


def test_year_has_the_volume_and_peak_of_real_seasons(reports):
    assert 5_800 < len(reports) < 6_200
    assert 170 < max(Counter(report.date for report in reports).values()) < 230


def test_every_week_has_reports(reports):
    assert len({report.date.isocalendar().week for report in reports}) == 52


def test_about_three_in_four_reports_beat(reports):
    beats = [r.eps_actual > round(r.eps_estimate, 2) for r in reports if r.eps_estimate is not None]

    assert 0.7 < sum(beats) / len(beats) < 0.8


def test_past_prices_do_not_change_as_time_advances(clock):
    company, start, end = get_sample_companies()["CROX"], date(2026, 1, 1), date(2027, 1, 8)

    later_candles = list_sample_candles(company, start, end, clock() + timedelta(days=200))

    assert list_sample_candles(company, start, end, clock()) == later_candles


def test_prices_follow_the_earnings_surprise(clock):
    surprises, moves = [], []
    for company in list(get_sample_companies().values())[:40]:
        for report in list_released_reports(company, clock())[:3]:
            margin = timedelta(days=3)
            candles = list_sample_candles(
                company, report.date - margin, report.date + 2 * margin, clock()
            )
            surprises.append((report.eps_actual - report.eps_estimate) / abs(report.eps_estimate))
            moves.append(candles[-1].close / candles[0].close)

    assert (
        correlation(
            surprises,
            moves,
        )
        > 0.25
    )


def test_results_are_withheld_until_the_release(stand_in, clock):
    assert find_calendar_row(stand_in, "JPM")["epsActual"] is None

    clock.advance(days=2)

    assert find_calendar_row(stand_in, "JPM")["epsActual"] > 0


def test_future_result_can_be_published(stand_in):
    stand_in.post("/control/publish-result?symbol=JPM")

    assert find_calendar_row(stand_in, "JPM")["epsActual"] > 0


def test_moved_report_is_listed_only_on_its_new_date(stand_in):
    dates = stand_in.post("/control/move-date?symbol=JPM&day_count=2").json()

    assert dates == ["2027-01-12", "2027-01-14"]
    assert find_calendar_row(stand_in, "JPM")["date"] == "2027-01-14"


def test_filing_url_maps_to_a_document(stand_in):
    filings = stand_in.get("/stock/filings?symbol=AAPL&from=2026-01-11&to=2027-01-11").json()

    page = stand_in.get(filings[0]["reportUrl"].replace(DOCUMENT_ORIGIN, "/documents"))

    assert "Apple Inc." in page.text
