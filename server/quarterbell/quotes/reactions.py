"""How the share price moved on earnings reports."""

from collections.abc import Iterable, Sequence
from statistics import fmean

from quarterbell.earnings.models import EarningsEvent, EventStatus, ReportSession
from quarterbell.quotes.schemas import Candle
from quarterbell.quotes.technicals import calculate_change_percent, round_figure


def calculate_price_reaction(event: EarningsEvent, candles: Sequence[Candle]) -> float | None:
    """Return the percent change from the last close before the report to the first after it."""
    if event.status is not EventStatus.REPORTED:
        return None
    closes_before = [candle.close for candle in candles if candle.date < event.date]
    closes_on_date = [candle.close for candle in candles if candle.date == event.date]
    closes_after = [candle.close for candle in candles if candle.date > event.date]
    if event.session is ReportSession.AFTER_CLOSE:
        closes_before += closes_on_date
    elif event.session is ReportSession.BEFORE_OPEN:
        closes_after = closes_on_date + closes_after
    if not closes_before or not closes_after:
        return None
    return calculate_change_percent(closes_before[-1], closes_after[0])


def calculate_typical_move(reactions: Iterable[float | None]) -> float | None:
    moves = [abs(reaction) for reaction in reactions if reaction is not None]
    return round_figure(fmean(moves)) if moves else None
