"""Company search and the company page."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from typing import Annotated

from pydantic import Field, FiniteFloat, TypeAdapter
from sqlalchemy import select, tuple_
from sqlalchemy.orm import Session

from quarterbell.companies.cap_classes import CapClass, get_cap_class
from quarterbell.companies.filters import (
    NO_MATCH_RANK,
    build_cap_condition,
    build_search_rank,
    build_symbols_condition,
)
from quarterbell.companies.models import IS_COVERED, SIZE_ORDER, Company
from quarterbell.companies.schemas import CompanyDetail, CompanyOverview, CompanyReport
from quarterbell.companies.symbols import CanonicalSymbol, resolve_symbol
from quarterbell.core.pagination import Page, build_page, decode_cursor
from quarterbell.core.runtime import Runtime
from quarterbell.dividends.service import find_next_dividends
from quarterbell.earnings.models import EarningsEvent, EventStatus
from quarterbell.earnings.rules import build_calendar_item
from quarterbell.earnings.service import build_listed_condition
from quarterbell.quotes.models import Quote
from quarterbell.quotes.reactions import calculate_price_reaction, calculate_typical_move
from quarterbell.quotes.schemas import CompanyQuote
from quarterbell.quotes.service import load_final_candles

_SORT_KEY: TypeAdapter[tuple[int, float, str]] = TypeAdapter(
    tuple[Annotated[int, Field(ge=0, le=NO_MATCH_RANK)], FiniteFloat, CanonicalSymbol]
)


def list_companies(
    runtime: Runtime,
    *,
    search: str,
    symbols: list[str] | None,
    cap: CapClass | None,
    limit: int,
    cursor: str | None,
) -> Page[CompanyOverview]:
    """A company that is no longer covered is listed only when `symbols` names it."""
    rank = build_search_rank(search)
    query = (
        select(Company, rank.label("rank"), SIZE_ORDER.label("size_order"))
        .where(rank < NO_MATCH_RANK, build_cap_condition(cap))
        .where(IS_COVERED if symbols is None else build_symbols_condition(symbols))
        .order_by("rank", "size_order", Company.symbol)
        .limit(limit + 1)
    )
    if cursor:
        query = query.where(
            tuple_(rank, SIZE_ORDER, Company.symbol) > decode_cursor(cursor, _SORT_KEY)
        )
    with runtime.sessions() as session:
        rows = session.execute(query).all()
        companies = [row.Company for row in rows]
        events = _load_events(session, companies, runtime.get_today())
        overviews = _build_overviews(session, companies, events, runtime.get_today())
    sort_keys = {company.symbol: (*order, company.symbol) for company, *order in rows}
    return build_page(overviews, limit, lambda overview: sort_keys[overview.symbol])


def get_company(runtime: Runtime, spelling: str) -> CompanyDetail:
    with runtime.sessions() as session:
        company = session.get_one(Company, resolve_symbol(session, spelling))
        events = _load_events(session, [company], runtime.get_today())
        [overview] = _build_overviews(session, [company], events, runtime.get_today())
        quote = session.get(Quote, company.symbol)
        candles = load_final_candles(session, company.symbol, runtime.clock())
    reports = [
        CompanyReport(
            **dict(build_calendar_item(event, company)),
            price_reaction_percent=calculate_price_reaction(event, candles),
        )
        for event in reversed(events[company.symbol])
    ]
    return CompanyDetail(
        **dict(overview),
        quote=CompanyQuote.model_validate(quote) if quote else None,
        reports=reports,
        typical_move_percent=calculate_typical_move(
            report.price_reaction_percent for report in reports
        ),
    )


def _load_events(
    session: Session, companies: Sequence[Company], today: date
) -> dict[str, list[EarningsEvent]]:
    """Return the listed events of each company, oldest first."""
    events = defaultdict(list)
    for event in session.scalars(
        select(EarningsEvent)
        .where(EarningsEvent.symbol.in_(company.symbol for company in companies))
        .where(build_listed_condition(today))
        .order_by(EarningsEvent.date)
    ):
        events[event.symbol].append(event)
    return events


def _build_overviews(
    session: Session,
    companies: Sequence[Company],
    events: dict[str, list[EarningsEvent]],
    today: date,
) -> list[CompanyOverview]:
    dividends = find_next_dividends(session, [company.symbol for company in companies], today)
    overviews = []
    for company in companies:
        reported = [e for e in events[company.symbol] if e.status is EventStatus.REPORTED]
        upcoming = [
            event
            for event in events[company.symbol]
            if event.status is EventStatus.SCHEDULED and event.date >= today
        ]
        overviews.append(
            CompanyOverview(
                symbol=company.symbol,
                name=company.name,
                exchange=company.exchange,
                market_cap=company.market_cap,
                cap_class=get_cap_class(company.market_cap),
                industry=company.industry,
                logo_url=company.logo_url,
                is_covered=bool(company.indexes),
                next_report=build_calendar_item(upcoming[0], company) if upcoming else None,
                last_report=build_calendar_item(reported[-1], company) if reported else None,
                next_dividend=dividends.get(company.symbol),
            )
        )
    return overviews
