"""Sample dividends. Each is declared with an earnings report."""

from datetime import date, timedelta

from dev.provider.companies import SampleCompany, create_random
from dev.provider.reports import BASE_YEAR, get_trading_day_from, list_sample_reports

# The stand-in lists a dividend this long before its ex-date, so that most payers have a next one.
LISTING_HORIZON = timedelta(days=85)
NON_PAYERS = {"AMZN", "TSLA", "BRK.B", "NFLX", "AMD", "PLTR", "ADBE", "UBER", "CROX", "AZO", "NVR"}


def list_sample_dividends(
    company: SampleCompany, start: date, end: date, today: date
) -> list[dict[str, object]]:
    random = create_random(company.issuer_symbol, "dividends")
    is_payer = company.market_cap >= 100_000 or random.random() < 0.65
    if not is_payer or company.quarterly_eps <= 0 or company.symbol in NON_PAYERS:
        return []
    payout_ratio = 0.12 if company.market_cap > 1_000_000 else random.uniform(0.2, 0.55)
    ex_date_delay = timedelta(days=random.randint(8, 45))
    end = min(end, today + LISTING_HORIZON)
    rows: list[dict[str, object]] = []
    for report in list_sample_reports(company, start - timedelta(days=50), end):
        ex_date = get_trading_day_from(report.date + ex_date_delay)
        growth = 1.05 ** (report.year - BASE_YEAR)
        amount = max(0.01, round(company.quarterly_eps * payout_ratio * growth, 2))
        if start <= ex_date <= end:
            rows.append(
                {
                    "symbol": company.symbol,
                    "date": str(ex_date),
                    "payDate": str(get_trading_day_from(ex_date + timedelta(days=14))),
                    "recordDate": str(ex_date),
                    "declarationDate": str(report.date),
                    "amount": amount,
                    "adjustedAmount": amount,
                    "currency": "USD",
                }
            )
    return rows
