"""Sample filings: an 8-K and a 10-Q or 10-K for each report, and occasional amendments."""

import zlib
from dataclasses import dataclass
from datetime import date, timedelta

from dev.provider.companies import SampleCompany, create_random
from dev.provider.reports import SampleReport, get_trading_day_from, list_sample_reports

# The app loads only https filing pages. In development it maps this origin to `/documents`.
DOCUMENT_ORIGIN = "https://filings.sample.example"


@dataclass(frozen=True)
class SampleFiling:
    access_number: str
    form: str
    filed_date: date
    report: SampleReport


def list_report_filings(company: SampleCompany, report: SampleReport) -> list[SampleFiling]:
    random = create_random(company.issuer_symbol, "filings", report.year, report.quarter)
    periodic_form = "10-K" if report.quarter == 4 else "10-Q"
    delays = {"8-K": 0, periodic_form: random.randint(1, 14 if report.quarter == 4 else 5)}
    if random.random() < 0.08:
        delays[f"{random.choice(list(delays))}/A"] = random.randint(20, 50)
    prefix = f"{get_cik(company):010}-{report.year % 100}-{report.quarter:04}"
    return [
        SampleFiling(
            access_number=f"{prefix}{index:02}",
            form=form,
            filed_date=get_trading_day_from(report.date + timedelta(days=delay)),
            report=report,
        )
        for index, (form, delay) in enumerate(delays.items())
    ]


def list_sample_filings(company: SampleCompany, start: date, end: date) -> list[SampleFiling]:
    return [
        filing
        for report in list_sample_reports(company, start - timedelta(days=60), end)
        for filing in list_report_filings(company, report)
        if start <= filing.filed_date <= end
    ]


def get_cik(company: SampleCompany) -> int:
    return zlib.crc32(company.issuer_symbol.encode()) % 2_000_000


def format_filing(company: SampleCompany, filing: SampleFiling) -> dict[str, object]:
    report = filing.report
    path = f"{company.symbol}/{report.year}/{report.quarter}/{filing.access_number}.htm"
    return {
        "accessNumber": filing.access_number,
        "symbol": company.symbol,
        "cik": str(get_cik(company)),
        "form": filing.form,
        "filedDate": f"{filing.filed_date} 00:00:00",
        "acceptedDate": f"{filing.filed_date} {report.released_at:%H:%M:%S}",
        "reportUrl": f"{DOCUMENT_ORIGIN}/{path}",
        "filingUrl": f"{DOCUMENT_ORIGIN}/{path}",
    }


def format_financials(filing: SampleFiling) -> dict[str, object]:
    is_annual = filing.form.startswith("10-K")
    end_date = filing.report.period_end
    start_date = (end_date - timedelta(days=350 if is_annual else 75)).replace(day=1)
    return {
        "accessNumber": filing.access_number,
        "form": filing.form,
        "year": filing.report.year,
        "quarter": 0 if is_annual else filing.report.quarter,
        "startDate": f"{start_date} 00:00:00",
        "endDate": f"{end_date} 00:00:00",
        "report": {},
    }
