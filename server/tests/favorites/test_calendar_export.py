from datetime import date

from icalendar import Calendar

from quarterbell.earnings.models import EventStatus
from tests.account_support import update_event
from tests.factories import create_company, create_event


def export_entries(client):
    response = client.get("/favorites/calendar.ics", params={"symbols": "CROX,NONE"})
    return Calendar.from_ical(response.content).events


def test_only_upcoming_reports_of_the_symbols_are_exported_as_all_day_entries(client, runtime):
    create_company(runtime)
    create_company(runtime, "CAKE")
    create_event(runtime)
    create_event(runtime, date=date(2026, 10, 30), status=EventStatus.REPORTED)
    create_event(runtime, date=date(2027, 5, 4), status=EventStatus.CANCELLED)
    create_event(runtime, "CAKE")

    (entry,) = export_entries(client)

    assert (entry.start, entry.end) == (date(2027, 2, 4), date(2027, 2, 5))
    assert entry["summary"] == "CROX Q4 earnings"


def test_a_moved_report_keeps_its_uid_with_a_higher_sequence(client, runtime, clock):
    create_company(runtime)
    event = create_event(runtime)
    (original,) = export_entries(client)

    update_event(runtime, event, date=date(2027, 2, 9), moved_at=clock.now)

    (moved,) = export_entries(client)
    assert (moved["uid"], moved.start) == (original["uid"], date(2027, 2, 9))
    assert moved["sequence"] > original["sequence"]


def test_a_company_name_stays_text(client, runtime):
    name = "Crocs, Inc.;\nEND:VEVENT"
    create_company(runtime, name=name)
    create_event(runtime)

    (entry,) = export_entries(client)

    assert entry["description"].startswith(name)
