"""Syncs index membership and company profiles."""

from dataclasses import dataclass, replace
from functools import partial

import structlog
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from quarterbell.companies.membership import build_member_condition, store_index_members
from quarterbell.companies.models import Company
from quarterbell.market_data.provider import MarketDataProvider
from quarterbell.market_data.records import IndexMembers, ProviderProfile
from quarterbell.sync.context import SyncContext, SyncError

logger = structlog.get_logger()

# Index sizes vary by a few companies, so a list that is shorter by more than this is truncated.
MAX_INDEX_SHRINKAGE = 25
MAX_SHARE_CLASS_PRICE_RATIO = 1.1


@dataclass(frozen=True)
class _ProfileUpdate:
    profile: ProviderProfile
    substitute_symbol: str | None = None
    # None when a price is unavailable.
    uses_substitute_eps: bool | None = False


def sync_companies(context: SyncContext) -> None:
    setting = context.runtime.settings.market_data_indexes
    indexes = [index.strip() for index in setting.split(",") if index.strip()]
    members_by_index = context.fetch_all(indexes, context.provider.get_index_members)
    index_failure = context.last_failure
    with context.begin_transaction() as session:
        store_index_members(
            session,
            {
                index: _detect_truncation(session, index, members)
                for index, members in members_by_index.items()
            },
        )

    for symbols in context.iterate_symbol_batches():
        updates = context.fetch_all(symbols, partial(_fetch_profile, context.provider))
        with context.begin_transaction() as session:
            for company in session.scalars(select(Company).where(Company.symbol.in_(updates))):
                if update := updates[company.symbol]:
                    _apply_profile(company, update)
    if indexes and not members_by_index:
        raise SyncError(f"No index of MARKET_DATA_INDEXES was loaded: {index_failure}")


def _detect_truncation(session: Session, index: str, members: IndexMembers) -> IndexMembers:
    query = select(func.count()).where(build_member_condition(index))
    if session.execute(query).scalar_one() - len(members.constituents) <= MAX_INDEX_SHRINKAGE:
        return members
    logger.warning("index_truncated", index=index, member_count=len(members.constituents))
    return replace(members, is_complete=False)


def _fetch_profile(provider: MarketDataProvider, symbol: str) -> _ProfileUpdate | None:
    profile = provider.get_profile(symbol)
    if profile is None:
        return None
    # A ticker in another currency is a foreign listing, not a share class.
    if profile.ticker == symbol or profile.currency != "USD":
        return _ProfileUpdate(profile)
    quotes = (provider.get_quote(symbol), provider.get_quote(profile.ticker))
    prices = [quote.price for quote in quotes if quote]
    if len(prices) < len(quotes):
        return _ProfileUpdate(profile, profile.ticker, None)
    are_prices_close = max(prices) / min(prices) <= MAX_SHARE_CLASS_PRICE_RATIO
    return _ProfileUpdate(profile, profile.ticker, are_prices_close)


def _apply_profile(company: Company, update: _ProfileUpdate) -> None:
    """A field that the profile lacks keeps its stored value."""
    profile = update.profile
    company.name = profile.name or company.name
    if profile.exchange:
        company.exchange = _normalize_exchange(profile.exchange)
    if profile.industry and profile.industry != "N/A":
        company.industry = profile.industry
    company.logo_url = profile.logo or company.logo_url
    if profile.currency == "USD":
        company.market_cap = profile.market_capitalization or company.market_cap
    elif profile.currency:
        company.market_cap = None
    company.substitute_symbol = update.substitute_symbol
    if update.uses_substitute_eps is not None:
        company.uses_substitute_eps = update.uses_substitute_eps


def _normalize_exchange(exchange: str) -> str:
    if exchange.upper().startswith("NASDAQ"):
        return "NASDAQ"
    if exchange.upper().startswith(("NEW YORK STOCK EXCHANGE", "NYSE")):
        return "NYSE"
    return exchange
