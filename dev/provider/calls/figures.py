"""The figures spoken in a sample call, derived from the sample reports."""

from dev.provider.companies import SampleCompany, create_random
from dev.provider.reports import SampleReport, get_sample_report

QUARTER_NAMES = ("first", "second", "third", "fourth")


def is_miss(report: SampleReport) -> bool:
    return report.eps_estimate is not None and report.eps_actual < round(report.eps_estimate, 2)


def build_figures(company: SampleCompany, report: SampleReport) -> dict[str, object]:
    """Return the values of the script's numeric placeholders."""
    random = create_random(company.issuer_symbol, "call figures", report.year, report.quarter)
    revenue = report.revenue_actual
    prior_revenue = get_sample_report(company, report.year - 1, report.quarter).revenue_actual
    growth = revenue / prior_revenue - 1
    margin = create_random(company.issuer_symbol, "margin").uniform(11, 31)
    if company.quarterly_eps < 0:
        margin /= -3
    return _build_outlook(company, report) | {
        "year": report.year,
        "quarter": QUARTER_NAMES[report.quarter - 1],
        "revenue": _format_amount(revenue),
        "revenue_change": _format_change(growth, "rose", "fell"),
        "revenue_direction": _format_change(growth, "up", "down"),
        "eps": _format_per_share(report.eps_actual),
        "margin": f"{margin + random.uniform(-0.5, 0.5):.1f}".replace("-", "negative "),
        "margin_change": random.randrange(30, 170, 10),
        "outlook_change": random.randrange(20, 70, 10),
        "unit_0_revenue": _format_amount(revenue * 0.43),
        "unit_0_change": _format_change(growth + 0.03, "grew", "declined"),
        "unit_1_revenue": _format_amount(revenue * 0.27),
        "unit_1_change": _format_change(growth - 0.02, "grew", "declined"),
        "free_cash_flow": _format_amount(revenue * margin / 100 * random.uniform(0.5, 0.8)),
        "capital_spending": _format_amount(revenue * random.uniform(0.03, 0.06)),
        "repurchases": _format_amount(revenue * random.uniform(0.01, 0.05)),
        "milestone": random.randint(12, 48),
    }


def _build_outlook(company: SampleCompany, report: SampleReport) -> dict[str, object]:
    next_report = get_sample_report(
        company, report.year + report.quarter // 4, report.quarter % 4 + 1
    )
    revenue = next_report.revenue_estimate or next_report.revenue_actual
    eps = next_report.eps_estimate or next_report.eps_actual
    eps_spread = max(abs(eps) * 0.03, 0.02)
    return {
        "next_quarter": QUARTER_NAMES[next_report.quarter - 1],
        "revenue_low": _format_amount(revenue * 0.98),
        "revenue_high": _format_amount(revenue * 1.02),
        "eps_low": _format_per_share(eps - eps_spread),
        "eps_high": _format_per_share(eps + eps_spread),
    }


def _format_amount(dollars: float) -> str:
    if dollars < 0:
        return f"negative {_format_amount(-dollars)}"
    return f"${dollars / 1e9:.2f} billion" if dollars >= 1e9 else f"${dollars / 1e6:.1f} million"


def _format_per_share(dollars: float) -> str:
    return f"negative ${-dollars:.2f}" if dollars < 0 else f"${abs(dollars):.2f}"


def _format_change(change: float, rising_word: str, falling_word: str) -> str:
    return f"{rising_word if change >= 0 else falling_word} {abs(change):.1%}"
