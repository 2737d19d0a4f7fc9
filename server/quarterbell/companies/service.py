"""Company search and the company page."""

from collections.abc import Sequence
from datetime import date
from typing import Annotated

from pydantic import Field, FiniteFloat, TypeAdapter
from sqlalchemy import case, select, tuple_
from sqlalchemy.dialects.postgresql import distinct_on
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
from quarterbell.core.database import build_any_condition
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
        overviews = _build_overviews(session, companies, runtime.get_today())
    sort_keys = {company.symbol: (*order, company.symbol) for company, *order in rows}
    return build_page(overviews, limit, lambda overview: sort_keys[overview.symbol])


def get_company(runtime: Runtime, spelling: str) -> CompanyDetail:
    with runtime.sessions() as session:
        company = session.get_one(Company, resolve_symbol(session, spelling))
        events = session.scalars(
            select(EarningsEvent)
            .where(EarningsEvent.symbol == company.symbol)
            .where(build_listed_condition(runtime.get_today()))
            .order_by(EarningsEvent.date.desc())
        ).all()
        [overview] = _build_overviews(session, [company], runtime.get_today())
        quote = session.get(Quote, company.symbol)
        candles = load_final_candles(session, company.symbol, runtime.clock())
    reports = [
        CompanyReport(
            **dict(build_calendar_item(event, company)),
            price_reaction_percent=calculate_price_reaction(event, candles),
        )
        for event in events
    ]
    return CompanyDetail(
        **dict(overview),
        quote=CompanyQuote.model_validate(quote) if quote else None,
        reports=reports,
        typical_move_percent=calculate_typical_move(
            report.price_reaction_percent for report in reports
        ),
    )


def _find_nearest_events(
    session: Session, symbols: list[str], today: date
) -> dict[tuple[str, EventStatus], EarningsEvent]:
    """Find the next scheduled event and the last reported event of each of `symbols`."""
    is_reported = EarningsEvent.status == EventStatus.REPORTED
    day_count = EarningsEvent.date - today
    events = session.scalars(
        select(EarningsEvent)
        .ext(distinct_on(EarningsEvent.symbol, EarningsEvent.status))
        .where(build_any_condition(EarningsEvent.symbol, symbols), build_listed_condition(today))
        .where(is_reported | (EarningsEvent.date >= today))
        .order_by(
            EarningsEvent.symbol,
            EarningsEvent.status,
            case((is_reported, -day_count), else_=day_count),
        )
    )
    return {(event.symbol, event.status): event for event in events}


def _build_overviews(
    session: Session, companies: Sequence[Company], today: date
) -> list[CompanyOverview]:
    symbols = [company.symbol for company in companies]
    events = _find_nearest_events(session, symbols, today)
    dividends = find_next_dividends(session, symbols, today)
    overviews = []
    for company in companies:
        next_event = events.get((company.symbol, EventStatus.SCHEDULED))
        last_event = events.get((company.symbol, EventStatus.REPORTED))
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
                next_report=build_calendar_item(next_event, company) if next_event else None,
                last_report=build_calendar_item(last_event, company) if last_event else None,
                next_dividend=dividends.get(company.symbol),
            )
        )
    return overviews
