"""Index membership, which determines the covered companies."""

from collections.abc import Mapping

from sqlalchemy import select
from sqlalchemy.orm import Session

from quarterbell.companies.models import Company
from quarterbell.market_data.records import IndexMembers


def store_index_members(session: Session, members_by_index: Mapping[str, IndexMembers]) -> None:
    """Add the listed companies, and remove absent ones only from completely loaded indexes."""
    companies = {company.symbol: company for company in session.scalars(select(Company))}
    for index, members in members_by_index.items():
        listed = {constituent.symbol: constituent for constituent in members.constituents}
        for symbol, constituent in listed.items():
            if symbol not in companies:
                companies[symbol] = Company(
                    symbol=symbol, name=constituent.name or symbol, indexes=[]
                )
                session.add(companies[symbol])
            companies[symbol].indexes = sorted({*companies[symbol].indexes, index})
        if members.is_complete:
            for symbol, company in companies.items():
                if symbol not in listed and index in company.indexes:
                    company.indexes = [other for other in company.indexes if other != index]
