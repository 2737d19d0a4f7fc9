"""Values derived from an earnings event: outcome, surprise and voting cutoff."""

from datetime import UTC, datetime
from decimal import ROUND_HALF_UP, Decimal

from quarterbell.companies.cap_classes import get_cap_class
from quarterbell.companies.models import Company
from quarterbell.earnings.models import EarningsEvent, ReportSession
from quarterbell.earnings.schemas import CalendarItem, Outcome
from quarterbell.holidays.trading_days import get_market_close, get_market_open

# A percentage of a smaller estimate is misleading.
MIN_ESTIMATE_FOR_PERCENT = Decimal("0.05")


def round_to_hundredths(value: Decimal) -> Decimal:
    """Round half away from zero. Adding zero converts -0.00 to 0.00."""
    return value.quantize(Decimal("0.01"), ROUND_HALF_UP) + 0


def calculate_whole_percent(count: int, total_count: int) -> int | None:
    """Round half up in integer arithmetic. Return None when `total_count` is zero."""
    return (200 * count + total_count) // (2 * total_count) if total_count else None


def get_surprise_amount(event: EarningsEvent) -> Decimal | None:
    if event.eps_estimate is None or event.eps_actual is None:
        return None
    return event.eps_actual - event.eps_estimate


def get_surprise_percent(event: EarningsEvent) -> Decimal | None:
    amount, estimate = get_surprise_amount(event), event.eps_estimate
    if amount is None or estimate is None or abs(estimate) < MIN_ESTIMATE_FOR_PERCENT:
        return None
    return round_to_hundredths(100 * amount / abs(estimate))


def get_outcome(event: EarningsEvent) -> Outcome | None:
    amount = get_surprise_amount(event)
    if amount is None:
        return None
    if amount == 0:
        return Outcome.IN_LINE
    return Outcome.BEAT if amount > 0 else Outcome.MISS


def get_voting_cutoff(event: EarningsEvent) -> datetime:
    if event.session is ReportSession.AFTER_CLOSE:
        return get_market_close(event.date).astimezone(UTC)
    return get_market_open(event.date).astimezone(UTC)


def build_calendar_item(event: EarningsEvent, company: Company) -> CalendarItem:
    return CalendarItem(
        id=event.id,
        symbol=event.symbol,
        name=company.name,
        logo_url=company.logo_url,
        market_cap=company.market_cap,
        cap_class=get_cap_class(company.market_cap),
        date=event.date,
        session=event.session,
        quarter=event.quarter,
        year=event.year,
        eps_estimate=event.eps_estimate,
        eps_actual=event.eps_actual,
        revenue_estimate=event.revenue_estimate,
        revenue_actual=event.revenue_actual,
        status=event.status,
        outcome=get_outcome(event),
        surprise_percent=get_surprise_percent(event),
        surprise_amount=get_surprise_amount(event),
        voting_closes_at=get_voting_cutoff(event),
        previous_date=event.previous_date,
    )
