"""The sample earnings reports. A report depends only on its company and fiscal period."""

import datetime as dt
from dataclasses import dataclass
from functools import cache
from random import Random

from dev.provider.companies import SampleCompany, create_random
from quarterbell.core.clock import EXCHANGE_TIME_ZONE
from quarterbell.holidays.trading_days import is_trading_day

# Sample figures are at their nominal size in this year, and drift slowly around it.
BASE_YEAR = 2026
QUARTERLY_GROWTH = 0.015


@dataclass(frozen=True)
class SampleReport:
    symbol: str
    # The fiscal year and quarter.
    year: int
    quarter: int
    period_end: dt.date
    date: dt.date
    # Differs from `date` when the report moved.
    first_announced_date: dt.date
    # "bmo", "amc", or "" when the provider does not know the session.
    hour: str
    released_at: dt.datetime
    eps_estimate: float | None
    revenue_estimate: int | None
    # The results, which the stand-in withholds until `released_at`.
    eps_actual: float
    revenue_actual: int
    price_reaction: float


def list_sample_reports(company: SampleCompany, start: dt.date, end: dt.date) -> list[SampleReport]:
    """List the reports dated from `start` to `end` inclusive, oldest first."""
    reports = (
        get_sample_report(company, year, quarter)
        for year in range(start.year - 1, end.year + 2)
        for quarter in range(1, 5)
        if start - dt.timedelta(days=75) <= _get_period_end(company, year, quarter) <= end
    )
    return [report for report in reports if start <= report.date <= end]


def list_released_reports(company: SampleCompany, now: dt.datetime) -> list[SampleReport]:
    """List the reports of the year before `now` whose results are public, oldest first."""
    reports = list_sample_reports(company, now.date() - dt.timedelta(days=366), now.date())
    return [report for report in reports if report.released_at <= now]


@cache
def get_sample_report(company: SampleCompany, year: int, quarter: int) -> SampleReport:
    random = create_random(company.issuer_symbol, "report", year, quarter)
    period_end = _get_period_end(company, year, quarter)
    date = _choose_report_date(company, period_end, random)
    is_small = company.market_cap < 10_000
    seasonality = create_random(company.issuer_symbol, "season", quarter).uniform(0.94, 1.06)
    scale = seasonality * (1 + QUARTERLY_GROWTH) ** (4 * (year - BASE_YEAR) + quarter - 3)
    eps_estimate = company.quarterly_eps * scale * random.uniform(0.93, 1.07)
    revenue_estimate = company.quarterly_revenue * scale * random.uniform(0.985, 1.015)
    surprise = random.gauss(0.055, 0.07)
    has_estimates = not is_small or random.random() > 0.03
    has_moved = random.random() < 0.08
    release_time = dt.time(7) if company.hour == "bmo" else dt.time(16, 5)
    return SampleReport(
        symbol=company.symbol,
        year=year,
        quarter=quarter,
        period_end=period_end,
        date=date,
        first_announced_date=(
            get_trading_day_from(date + dt.timedelta(days=random.choice((-7, 1, 7))))
            if has_moved
            else date
        ),
        hour="" if is_small and random.random() < 0.09 else company.hour,
        released_at=dt.datetime.combine(date, release_time, EXCHANGE_TIME_ZONE),
        eps_estimate=round(eps_estimate, 4) if has_estimates else None,
        revenue_estimate=round(revenue_estimate) if has_estimates else None,
        eps_actual=round(eps_estimate + surprise * max(abs(eps_estimate), 0.3), 2),
        revenue_actual=int(round(revenue_estimate * (1 + random.gauss(surprise / 5, 0.012)), -5)),
        price_reaction=(0.5 * (surprise - 0.04) + random.gauss(0, 0.025))
        * (1.4 if is_small else 1),
    )


def get_trading_day_from(day: dt.date) -> dt.date:
    """Return `day` if it is a trading day, or else the next one."""
    while not is_trading_day(day):
        day += dt.timedelta(days=1)
    return day


def _get_period_end(company: SampleCompany, year: int, quarter: int) -> dt.date:
    next_month_index = 12 * year + company.fiscal_year_end_month - 3 * (4 - quarter)
    return dt.date(next_month_index // 12, next_month_index % 12 + 1, 1) - dt.timedelta(days=1)


def _choose_report_date(company: SampleCompany, period_end: dt.date, random: Random) -> dt.date:
    first_monday = period_end + dt.timedelta(days=2 + (5 - period_end.weekday()) % 7)
    week = company.report_week
    # Smaller companies take longer to close their fiscal year.
    if period_end.month == company.fiscal_year_end_month and company.market_cap < 20_000:
        week = min(week + random.choice((0, 0, 1, 2)), 8)
    offset = dt.timedelta(weeks=week - 1, days=company.report_weekday)
    return get_trading_day_from(first_monday + offset)
