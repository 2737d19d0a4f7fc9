from datetime import date

from quarterbell.core.schemas import ApiModel
from quarterbell.filings.models import FilingForm


class FilingItem(ApiModel):
    access_number: str
    symbol: str
    form: FilingForm
    is_amendment: bool
    filed_date: date
    period_end_date: date | None
    report_url: str
