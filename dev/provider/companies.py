"""The sample companies: real S&P 1500 names with invented, deterministic figures."""

import csv
import math
import warnings
from dataclasses import dataclass, replace
from functools import cache
from pathlib import Path
from random import Random

import pitindex  # type: ignore[import-untyped]

from dev.provider.industries import get_industry

# The pitindex list and the range of market caps in USD millions.
INDEXES = {
    "^GSPC": ("sp500", 12_000, 130_000),
    "^MID": ("sp400", 3_000, 16_000),
    "^SP600": ("sp600", 600, 5_000),
}
# Like the provider, the stand-in answers for these symbols with the issuer's other share class.
PRIMARY_SHARE_CLASSES = {"GOOG": "GOOGL", "FOX": "FOXA", "NWS": "NWSA", "UA": "UAA"}


@dataclass(frozen=True)
class SampleCompany:
    symbol: str
    # The share class whose figures the company has. It seeds every random value.
    issuer_symbol: str
    name: str
    index: str
    sector: str
    industry: str
    exchange: str
    # USD millions.
    market_cap: float
    price: float
    quarterly_revenue: float
    quarterly_eps: float
    fiscal_year_end_month: int
    # The company reports in this week after its quarter ends, counted from 1.
    report_week: int
    # 0 is Monday.
    report_weekday: int
    hour: str


def create_random(*seed_parts: object) -> Random:
    """Return a generator whose values depend only on `seed_parts`."""
    return Random(":".join(map(str, seed_parts)))


@cache
def get_sample_companies() -> dict[str, SampleCompany]:
    with Path(__file__).with_name("known_companies.csv").open() as file:
        known_figures = {row["symbol"]: row for row in csv.DictReader(file)}
    companies = {}
    for index, (list_name, _, _) in INDEXES.items():
        with warnings.catch_warnings(action="ignore", category=pitindex.StaleDataWarning):
            frame = pitindex.get_constituents(pitindex.info()["end_date"], index=list_name)
        for member in frame.dropna(subset=["name", "gics_sector"]).to_dict("records"):
            company = _generate_company(index, member)
            if figures := known_figures.get(company.issuer_symbol):
                company = _apply_known_figures(company, figures)
            companies[company.symbol] = company
    return companies


def _generate_company(index: str, member: dict[str, str]) -> SampleCompany:
    symbol = member["ticker"]
    issuer_symbol = PRIMARY_SHARE_CLASSES.get(symbol, symbol)
    random = create_random(issuer_symbol, "company")
    industry = get_industry(member["gics_sector"], member["gics_sub_industry"])
    _, min_cap, max_cap = INDEXES[index]
    market_cap = min_cap * (max_cap / min_cap) ** (random.random() ** 1.3)
    price = 6 * market_cap**0.27 * math.exp(random.gauss(0, 0.55))
    is_unprofitable = random.random() < (0.5 if industry == "Biotechnology" else 0.05)
    earnings_yield = random.uniform(0.007, 0.02) * (-0.4 if is_unprofitable else 1)
    fiscal_year_end_month, report_week = _choose_report_schedule(random, industry)
    report_weekday = random.choices(range(5), weights=(6, 19, 24, 46, 5))[0]
    return SampleCompany(
        symbol=symbol,
        issuer_symbol=issuer_symbol,
        name=member["name"],
        index=index,
        sector=member["gics_sector"],
        industry=industry,
        exchange="NASDAQ" if len(issuer_symbol.partition(".")[0]) >= 4 else "NYSE",
        market_cap=round(market_cap, 1),
        price=round(price, 2),
        quarterly_revenue=market_cap * 1e6 * random.uniform(0.06, 0.25),
        quarterly_eps=price * earnings_yield,
        fiscal_year_end_month=fiscal_year_end_month,
        report_week=report_week,
        report_weekday=report_weekday,
        hour="bmo" if report_weekday == 4 or random.random() < 0.42 else "amc",
    )


def _choose_report_schedule(random: Random, industry: str) -> tuple[int, int]:
    """Return the fiscal year end month and report week. Off-cycle years fill the quiet weeks."""
    if industry == "Banking":
        return 12, random.choices((2, 3, 4), weights=(15, 55, 30))[0]
    if random.random() < (0.7 if industry == "Retail" else 0.05):
        return 1, random.randint(3, 7)
    if random.random() < 0.04:
        return random.choice((2, 5, 8, 11)), random.randint(3, 7)
    week = random.choices((2, 3, 4, 5, 6, 7, 8), weights=(2, 11, 36, 41, 5, 3, 2))[0]
    return random.choices((12, 9, 6, 3), weights=(88, 5, 5, 2))[0], week


def _apply_known_figures(company: SampleCompany, figures: dict[str, str]) -> SampleCompany:
    return replace(
        company,
        market_cap=float(figures["cap_billions"]) * 1000,
        price=float(figures["price"]),
        quarterly_revenue=float(figures["quarterly_revenue_billions"]) * 1e9,
        quarterly_eps=float(figures["quarterly_eps"]),
        fiscal_year_end_month=int(figures["fiscal_year_end_month"]),
        report_week=int(figures["week"]),
        report_weekday=int(figures["weekday"]),
        hour=figures["hour"],
    )
