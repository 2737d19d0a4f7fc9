"""The sample earnings calendar, including the edits that the dev routes make."""

from collections import defaultdict
from dataclasses import replace
from datetime import date, datetime, timedelta
from functools import cache

from dev.provider.companies import SampleCompany, get_sample_companies
from dev.provider.reports import SampleReport, list_sample_reports
from quarterbell.core.clock import get_exchange_date

ROW_CAP = 1500


@cache
def _index_reports_by_date(year: int) -> dict[date, list[SampleReport]]:
    reports_by_date = defaultdict(list)
    for company in get_sample_companies().values():
        if company.symbol == company.issuer_symbol:
            for report in list_sample_reports(company, date(year, 1, 1), date(year, 12, 31)):
                reports_by_date[report.date].append(report)
    return reports_by_date


def list_unedited_reports(start: date, end: date) -> list[SampleReport]:
    days = (start + timedelta(days=index) for index in range((end - start).days + 1))
    return [report for day in days for report in _index_reports_by_date(day.year).get(day, [])]


class SampleCalendar:
    def __init__(self) -> None:
        # Maps a generated report to its edited version.
        self._edits: dict[SampleReport, SampleReport] = {}

    def list_reports(self, start: date, end: date) -> list[SampleReport]:
        """Like the provider, drop the earliest dates of a range that exceeds `ROW_CAP`."""
        reports = [item for item in list_unedited_reports(start, end) if item not in self._edits]
        reports += [item for item in self._edits.values() if start <= item.date <= end]
        return sorted(reports, key=lambda report: report.date, reverse=True)[:ROW_CAP]

    def publish_result(self, company: SampleCompany, now: datetime) -> list[date]:
        """Release the next report's results at `now`, and return the affected dates."""
        original, current = self._find_next_report(company, now)
        self._edits[original] = replace(current, released_at=now)
        return [current.date]

    def move_date(self, company: SampleCompany, day_count: int, now: datetime) -> list[date]:
        """Move the next report by `day_count` days, and return the affected dates."""
        original, current = self._find_next_report(company, now)
        offset = timedelta(days=day_count)
        self._edits[original] = replace(
            current, date=current.date + offset, released_at=current.released_at + offset
        )
        return sorted({current.date, current.date + offset})

    def _find_next_report(
        self, company: SampleCompany, now: datetime
    ) -> tuple[SampleReport, SampleReport]:
        issuer = get_sample_companies()[company.issuer_symbol]
        today = get_exchange_date(now)
        originals = list_sample_reports(
            issuer, today - timedelta(days=366), date(today.year + 9, 1, 1)
        )
        versions = ((original, self._edits.get(original, original)) for original in originals)
        return next(
            (original, current) for original, current in versions if current.released_at > now
        )


def format_report(report: SampleReport, now: datetime) -> dict[str, object]:
    is_released = report.released_at <= now
    return {
        "symbol": report.symbol,
        "date": str(report.date),
        "hour": report.hour,
        "year": report.year,
        "quarter": report.quarter,
        "epsEstimate": report.eps_estimate,
        "epsActual": report.eps_actual if is_released else None,
        "revenueEstimate": report.revenue_estimate,
        "revenueActual": report.revenue_actual if is_released else None,
    }
