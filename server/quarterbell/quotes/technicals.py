"""Indicators over daily closes, oldest first. Too little history gives None."""

from collections.abc import Sequence
from itertools import pairwise
from statistics import fmean

MOVING_AVERAGE_PERIOD = 50
RSI_PERIOD = 14


def round_figure(value: float) -> float:
    """Round to two decimals. Adding zero converts -0.0 to 0.0."""
    return round(value, 2) + 0.0


def calculate_change_percent(start_price: float, end_price: float) -> float:
    return round_figure(100 * (end_price / start_price - 1))


def calculate_moving_average(closes: Sequence[float]) -> float | None:
    if len(closes) < MOVING_AVERAGE_PERIOD:
        return None
    return round_figure(fmean(closes[-MOVING_AVERAGE_PERIOD:]))


def calculate_rsi(closes: Sequence[float]) -> float | None:
    """Calculate RSI(14) with Wilder smoothing, seeded with the mean of the first 14 changes."""
    changes = [current - previous for previous, current in pairwise(closes)]
    if len(changes) < RSI_PERIOD:
        return None
    gain = _smooth_values([max(change, 0) for change in changes])
    loss = _smooth_values([max(-change, 0) for change in changes])
    return round_figure(100 * gain / (gain + loss)) if gain + loss else 50.0


def _smooth_values(values: Sequence[float]) -> float:
    average = fmean(values[:RSI_PERIOD])
    for value in values[RSI_PERIOD:]:
        average += (value - average) / RSI_PERIOD
    return average
