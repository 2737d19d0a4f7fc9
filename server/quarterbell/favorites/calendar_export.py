"""Exports upcoming report dates in iCalendar format."""

from collections.abc import Iterable
from datetime import datetime, timedelta

from icalendar import Calendar, Event
from sqlalchemy import select

from quarterbell.companies.models import Company
from quarterbell.companies.symbols import resolve_symbols
from quarterbell.core.database import build_any_condition
from quarterbell.core.runtime import Runtime
from quarterbell.earnings.models import EarningsEvent, EventStatus, ReportSession

SESSION_PHRASES = {
    ReportSession.BEFORE_OPEN: "before the market opens",
    ReportSession.AFTER_CLOSE: "after the market closes",
    ReportSession.UNKNOWN: "at a time not yet announced",
}


def export_calendar(runtime: Runtime, spellings: Iterable[str]) -> bytes:
    with runtime.sessions() as session:
        rows = session.execute(
            select(EarningsEvent, Company.name)
            .join(Company)
            .where(
                build_any_condition(
                    EarningsEvent.symbol, resolve_symbols(session, spellings).values()
                ),
                EarningsEvent.status == EventStatus.SCHEDULED,
                EarningsEvent.date >= runtime.get_today(),
            )
            .order_by(EarningsEvent.date, EarningsEvent.symbol)
        ).all()
    calendar = Calendar()
    calendar.add("prodid", "-//Quarterbell//Earnings calendar//EN")
    calendar.add("version", "2.0")
    calendar.add("x-wr-calname", "Quarterbell earnings")
    for event, company_name in rows:
        calendar.add_component(_build_entry(event, company_name, runtime.clock()))
    content: bytes = calendar.to_ical()
    return content


def _build_entry(event: EarningsEvent, company_name: str, now: datetime) -> Event:
    entry = Event()
    # A calendar app replaces an entry that has the same UID and a higher SEQUENCE.
    entry.add("uid", f"{event.id}@quarterbell")
    entry.add("sequence", int(event.moved_at.timestamp()) // 60 if event.moved_at else 0)
    entry.add("dtstamp", now)
    entry.add("dtstart", event.date)
    entry.add("dtend", event.date + timedelta(days=1))
    entry.add("summary", f"{event.symbol} Q{event.quarter} earnings")
    entry.add(
        "description",
        f"{company_name} reports Q{event.quarter} {event.year} {SESSION_PHRASES[event.session]}.",
    )
    entry.add("url", f"quarterbell://company/{event.symbol}")
    entry.add("transp", "TRANSPARENT")
    return entry
