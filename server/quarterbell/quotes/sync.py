"""Syncs quotes and daily prices, and calculates the technical indicators."""

import math
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date, timedelta
from functools import partial
from typing import NamedTuple

from sqlalchemy import select

from quarterbell.core.clock import get_exchange_date
from quarterbell.holidays.trading_days import get_previous_trading_day
from quarterbell.market_data.history import get_history_start
from quarterbell.market_data.provider import MarketDataProvider
from quarterbell.market_data.records import ProviderQuote
from quarterbell.quotes.models import PriceHistory, Quote
from quarterbell.quotes.technicals import (
    calculate_change_percent,
    calculate_moving_average,
    calculate_rsi,
    round_figure,
)
from quarterbell.sync.context import SyncContext

# Keeps the close before the oldest listed report.
HISTORY_MARGIN = timedelta(days=10)
# The smallest common split, 6-for-5, lowers the price by 17%.
POSSIBLE_SPLIT_PERCENT = 10


class _DailyPrice(NamedTuple):
    close: float
    high: float


_Prices = dict[date, _DailyPrice]


@dataclass(frozen=True)
class _QuoteUpdate:
    quote: ProviderQuote
    # Oldest first, ending with the date of `quote`. None when the candles are unavailable.
    prices: _Prices | None


def sync_quotes(context: SyncContext) -> None:
    for symbols in context.iterate_symbol_batches():
        history_query = select(PriceHistory).where(PriceHistory.symbol.in_(symbols))
        with context.runtime.sessions() as session:
            histories = {history.symbol: history for history in session.scalars(history_query)}
        updates = context.fetch_all(symbols, partial(_fetch_update, context.provider, histories))
        with context.begin_transaction() as session:
            stored_quotes = session.scalars(select(Quote).where(Quote.symbol.in_(symbols)))
            quotes = {quote.symbol: quote for quote in stored_quotes}
            for symbol, update in updates.items():
                quote = quotes.get(symbol) or Quote(symbol=symbol)
                if update is None or (
                    symbol in quotes and update.quote.traded_at < quote.updated_at
                ):
                    continue
                _apply_quote(quote, update)
                session.add(quote)
                if update.prices:
                    history = histories.get(symbol) or PriceHistory(symbol=symbol)
                    session.add(history)
                    _apply_prices(quote, history, update.prices)


def _fetch_update(
    provider: MarketDataProvider, histories: Mapping[str, PriceHistory], symbol: str
) -> _QuoteUpdate | None:
    quote = provider.get_quote(symbol)
    if quote is None:
        return None
    day = get_exchange_date(quote.traded_at)
    start_date = get_history_start(day) - HISTORY_MARGIN
    prices = _read_prices(histories[symbol]) if symbol in histories else {}
    if not _is_continued_by_quote(prices, quote):
        stored_count = len(prices)
        prices = {
            candle.time.date(): _DailyPrice(candle.close, candle.high)
            for candle in provider.list_candles(symbol, start_date, day)
        }
        # An empty or truncated reply must not replace the stored history.
        if len(prices) <= stored_count // 2:
            return _QuoteUpdate(quote, None)
    prices[day] = _DailyPrice(quote.price, max(quote.price, quote.high or 0))
    return _QuoteUpdate(
        quote, {key: prices[key] for key in sorted(prices) if start_date <= key <= day}
    )


def _read_prices(history: PriceHistory) -> _Prices:
    return dict(zip(history.dates, map(_DailyPrice, history.closes, history.highs), strict=True))


def _is_continued_by_quote(prices: _Prices, quote: ProviderQuote) -> bool:
    """Return False after a missed close or a possible split, which require a candle reload."""
    previous = prices.get(get_previous_trading_day(get_exchange_date(quote.traded_at)))
    return (
        previous is not None
        and math.isclose(previous.close, quote.previous_close or 0, abs_tol=0.005)
        and abs(calculate_change_percent(previous.close, quote.price)) < POSSIBLE_SPLIT_PERCENT
    )


def _apply_quote(quote: Quote, update: _QuoteUpdate) -> None:
    quote.price, quote.updated_at = update.quote.price, update.quote.traded_at
    # Candles are split-adjusted, whereas the quote's previous close may not be.
    previous_day = get_previous_trading_day(get_exchange_date(quote.updated_at))
    previous = (update.prices or {}).get(previous_day)
    if previous_close := previous.close if previous else update.quote.previous_close:
        quote.change_amount = round_figure(quote.price - previous_close)
        quote.change_pct = calculate_change_percent(previous_close, quote.price)
    else:
        quote.change_amount = quote.change_pct = None


def _apply_prices(quote: Quote, history: PriceHistory, prices: _Prices) -> None:
    history.dates = list(prices)
    history.closes = [price.close for price in prices.values()]
    history.highs = [price.high for price in prices.values()]
    high_start_date = history.dates[-1] - timedelta(weeks=52)
    quote.ma50 = calculate_moving_average(history.closes)
    quote.rsi14 = calculate_rsi(history.closes)
    quote.high52 = max(price.high for day, price in prices.items() if day > high_start_date)
