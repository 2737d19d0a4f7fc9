"""Sample rating changes by fictional firms."""

from datetime import date, timedelta

from dev.provider.companies import SampleCompany, create_random
from dev.provider.prices import get_midnight_timestamp
from dev.provider.reports import get_trading_day_from

# Each firm's grades, lowest first.
FIRM_GRADES = {
    "Alder & Finch": ("Sell", "Hold", "Buy"),
    "Brightwater Securities": ("Underweight", "Neutral", "Overweight"),
    "Calloway Pierce": ("Underperform", "Market Perform", "Outperform"),
    "Dunmore Capital Markets": ("Sell", "Neutral", "Buy"),
    "Eastgate Research": ("Underweight", "Equal-Weight", "Overweight"),
    "Fenwick Row": ("Sell", "Hold", "Buy"),
    "Halden Brothers": ("Underperform", "Sector Perform", "Outperform"),
    "Juniper Lane Partners": ("Sell", "Neutral", "Buy"),
    "Kestrel Point": ("Underweight", "Neutral", "Overweight"),
    "Larkspur Equity Research": ("Reduce", "Hold", "Buy"),
    "Marlowe Tate": ("Underperform", "Neutral", "Outperform"),
    "Northwick & Vale": ("Sell", "Hold", "Buy"),
}
# The chance that a firm reviews a company in a given month.
REVIEW_PROBABILITY = 0.2


def list_sample_ratings(company: SampleCompany, start: date, end: date) -> list[dict[str, object]]:
    firm_count = 7 if company.market_cap >= 200_000 else 4 if company.market_cap >= 10_000 else 2
    firms = create_random(company.issuer_symbol, "firms").sample(list(FIRM_GRADES), firm_count)
    return [
        {"symbol": company.symbol, "gradeTime": get_midnight_timestamp(day), **fields}
        for firm in firms
        for year in range(start.year - 1, end.year + 1)
        for day, fields in _generate_year(company, firm, year)
        if start <= day <= end
    ]


def _choose_opening_grade(company: SampleCompany, firm: str, year: int) -> int:
    return create_random(company.issuer_symbol, "grade", firm, year).choice((1, 2))


def _generate_year(
    company: SampleCompany, firm: str, year: int
) -> list[tuple[date, dict[str, str]]]:
    """Each change starts from the previous grade, and the last sets the next year's first."""
    random = create_random(company.issuer_symbol, "ratings", firm, year)
    months = [month for month in range(1, 13) if random.random() < REVIEW_PROBABILITY]
    months = months or [random.randint(1, 12)]
    grades = FIRM_GRADES[firm]
    grade = _choose_opening_grade(company, firm, year)
    changes = []
    for month in months:
        if month == months[-1]:
            new_grade = _choose_opening_grade(company, firm, year + 1)
        else:
            new_grade = random.choice((grade, grade, 1, random.choice((0, 2, 2))))
        if new_grade != grade:
            action = "up" if new_grade > grade else "down"
        else:
            action = random.choice(("main", "reit", "init" if month == months[0] else "main"))
        day = get_trading_day_from(date(year, month, 1) + timedelta(days=random.randrange(28)))
        from_grade = "" if action == "init" else grades[grade]
        fields = {"fromGrade": from_grade, "toGrade": grades[new_grade], "action": action}
        changes.append((day, {"company": firm, **fields}))
        grade = new_grade
    return changes
