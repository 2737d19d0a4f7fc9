"""Screener and price history queries."""

from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from quarterbell.companies.models import IS_COVERED, SIZE_ORDER, Company
from quarterbell.companies.symbols import resolve_symbol
from quarterbell.core.pagination import Page
from quarterbell.core.runtime import Runtime
from quarterbell.earnings.models import EarningsEvent, EventStatus
from quarterbell.holidays.trading_days import get_market_close
from quarterbell.market_data.history import get_history_start
from quarterbell.quotes.models import PriceHistory, Quote
from quarterbell.quotes.schemas import Candle, ScreenerRow


def list_screener_rows(runtime: Runtime) -> Page[ScreenerRow]:
    next_report_date = (
        select(func.min(EarningsEvent.date))
        .where(
            EarningsEvent.symbol == Company.symbol,
            EarningsEvent.status == EventStatus.SCHEDULED,
            EarningsEvent.date >= runtime.get_today(),
        )
        .scalar_subquery()
        .label("next_report_date")
    )
    query = (
        select(Quote.__table__, Company.name, Company.market_cap, next_report_date)
        .join(Company)
        .where(IS_COVERED)
        .order_by(SIZE_ORDER, Company.symbol)
    )
    with runtime.sessions() as session:
        return Page(items=[ScreenerRow(**row) for row in session.execute(query).mappings()])


def list_candles(runtime: Runtime, spelling: str) -> Page[Candle]:
    with runtime.sessions() as session:
        candles = _load_candles(session, resolve_symbol(session, spelling))
    start_date = get_history_start(runtime.get_today())
    return Page(items=[candle for candle in candles if candle.date >= start_date])


def load_final_candles(session: Session, symbol: str, now: datetime) -> list[Candle]:
    """Load the candles of `symbol`, except that of a trading day still in progress at `now`."""
    candles = _load_candles(session, symbol)
    return candles[:-1] if candles and now < get_market_close(candles[-1].date) else candles


def _load_candles(session: Session, symbol: str) -> list[Candle]:
    history = session.get(PriceHistory, symbol)
    if history is None:
        return []
    return [
        Candle(date=day, close=close)
        for day, close in zip(history.dates, history.closes, strict=True)
    ]
