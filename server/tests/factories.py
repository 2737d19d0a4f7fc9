"""Functions that store one row. Tests override only the fields that matter to them."""

from datetime import date
from decimal import Decimal

from quarterbell.companies.models import Company
from quarterbell.earnings.models import EarningsEvent, EventStatus, ReportSession
from quarterbell.quotes.models import PriceHistory


def store_row(runtime, row):
    with runtime.sessions.begin() as session:
        session.add(row)
    return row


def create_company(runtime, symbol="CROX", **overrides):
    fields = {
        "name": f"{symbol} Inc",
        "exchange": "NASDAQ",
        "market_cap": 5_000,
        "industry": "Retail",
        "indexes": ["^GSPC"],
    }
    return store_row(runtime, Company(symbol=symbol, **fields | overrides))


def create_event(runtime, symbol="CROX", date=date(2027, 2, 4), **overrides):
    """Store a scheduled event of a company that is already stored."""
    fields = {
        "id": f"{symbol}-{date}",
        "session": ReportSession.AFTER_CLOSE,
        "year": 2026,
        "quarter": 4,
        "eps_estimate": Decimal("1.20"),
        "revenue_estimate": 900_000_000,
        "status": EventStatus.SCHEDULED,
    }
    return store_row(runtime, EarningsEvent(symbol=symbol, date=date, **fields | overrides))


def create_price_history(runtime, closes_by_date, symbol="CROX"):
    closes = list(closes_by_date.values())
    dates = list(map(date.fromisoformat, closes_by_date))
    return store_row(runtime, PriceHistory(symbol=symbol, dates=dates, closes=closes, highs=closes))
