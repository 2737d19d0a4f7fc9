"""Sample prices: a random walk between fixed quarterly levels, with a gap at each report."""

import math
from datetime import UTC, date, datetime, time, timedelta
from functools import cache, lru_cache
from typing import NamedTuple

from dev.provider.companies import SampleCompany, create_random
from dev.provider.reports import (
    BASE_YEAR,
    QUARTERLY_GROWTH,
    get_trading_day_from,
    list_sample_reports,
)
from quarterbell.core.clock import get_exchange_date
from quarterbell.holidays.trading_days import get_market_close, get_market_open, is_trading_day


class SampleCandle(NamedTuple):
    date: date
    open: float
    high: float
    low: float
    close: float


def list_sample_candles(
    company: SampleCompany, start: date, end: date, now: datetime
) -> list[SampleCandle]:
    """List the candles that have opened by `now`. The current day's candle is partial."""
    today = get_exchange_date(now)
    end = min(end, today if now >= get_market_open(today) else today - timedelta(days=1))
    candles = [
        candle
        for quarter_index in range(_get_quarter_index(start), _get_quarter_index(end) + 1)
        for candle in _generate_quarter(company, quarter_index)
        if start <= candle.date <= end
    ]
    if candles and now < get_market_close(candles[-1].date):
        candles[-1] = _truncate_candle(candles[-1], now)
    return candles


def format_quote(company: SampleCompany, now: datetime) -> dict[str, object]:
    today = get_exchange_date(now)
    previous, current = list_sample_candles(company, today - timedelta(days=8), today, now)[-2:]
    return {
        "c": current.close,
        "d": round(current.close - previous.close, 2),
        "dp": round(100 * (current.close / previous.close - 1), 4),
        "o": current.open,
        "h": current.high,
        "l": current.low,
        "pc": previous.close,
        "t": int(min(now, get_market_close(current.date)).timestamp()),
    }


def format_candles(company: SampleCompany, candles: list[SampleCandle]) -> dict[str, object]:
    if not candles:
        return {"s": "no_data"}
    dates, opens, highs, lows, closes = zip(*candles, strict=True)
    times = [get_midnight_timestamp(day) for day in dates]
    volumes = [round(company.market_cap * 6000 / company.price)] * len(candles)
    return {"s": "ok", "t": times, "o": opens, "h": highs, "l": lows, "c": closes, "v": volumes}


@cache
def get_midnight_timestamp(day: date) -> int:
    return int(datetime.combine(day, time.min, UTC).timestamp())


def _get_quarter_index(day: date) -> int:
    return 4 * day.year + (day.month - 1) // 3


@cache
def _list_trading_days(quarter_index: int) -> list[date]:
    start = date(quarter_index // 4, 3 * (quarter_index % 4) + 1, 1)
    days = (start + timedelta(days=index) for index in range(92))
    return [day for day in days if _get_quarter_index(day) == quarter_index and is_trading_day(day)]


def _get_opening_level(company: SampleCompany, quarter_index: int) -> float:
    """Return the logarithm of the last close before the quarter."""
    trend = QUARTERLY_GROWTH * (quarter_index - 4 * (BASE_YEAR + 1))
    deviation = create_random(company.issuer_symbol, "level", quarter_index).gauss(0, 0.08)
    return math.log(company.price) + trend + deviation


@lru_cache(maxsize=1024)
def _generate_quarter(company: SampleCompany, quarter_index: int) -> list[SampleCandle]:
    days = _list_trading_days(quarter_index)
    random = create_random(company.issuer_symbol, "prices", quarter_index)
    volatility = 0.012 if company.market_cap >= 10_000 else 0.017
    gaps = {
        get_trading_day_from(report.date + timedelta(days=int(company.hour == "amc"))): (
            report.price_reaction
        )
        for report in list_sample_reports(company, days[0] - timedelta(days=5), days[-1])
    }
    returns = [gaps[day] if day in gaps else random.gauss(0, volatility) for day in days]
    level = _get_opening_level(company, quarter_index)
    drift = (_get_opening_level(company, quarter_index + 1) - level - sum(returns)) / len(days)
    candles = []
    for day, day_return in zip(days, returns, strict=True):
        open_price = math.exp(level + day_return * (0.85 if day in gaps else 0.3))
        level += day_return + drift
        close, spread = math.exp(level), 1 + volatility * random.random() / 2
        high, low = max(open_price, close) * spread, min(open_price, close) / spread
        candles.append(
            SampleCandle(day, round(open_price, 2), round(high, 2), round(low, 2), round(close, 2))
        )
    return candles


def _truncate_candle(candle: SampleCandle, now: datetime) -> SampleCandle:
    opened_at = get_market_open(candle.date)
    elapsed_fraction = (now - opened_at) / (get_market_close(candle.date) - opened_at)
    price = round(candle.open + (candle.close - candle.open) * elapsed_fraction, 2)
    return candle._replace(high=max(candle.open, price), low=min(candle.open, price), close=price)
