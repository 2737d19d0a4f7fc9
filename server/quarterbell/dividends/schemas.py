from datetime import date

from quarterbell.core.schemas import ApiModel


class UpcomingDividend(ApiModel):
    ex_date: date
    pay_date: date | None
    amount: float
