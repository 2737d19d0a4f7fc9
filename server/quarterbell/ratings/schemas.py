import datetime as dt

from quarterbell.core.schemas import ApiModel
from quarterbell.ratings.models import RatingAction


class RatingItem(ApiModel):
    id: str
    symbol: str
    name: str
    logo_url: str | None
    firm: str
    from_grade: str | None
    to_grade: str
    action: RatingAction
    grade_time: dt.datetime
    # The UTC date of `grade_time`, which the provider sets to midnight UTC.
    date: dt.date


class WeeklyRatingCounts(ApiModel):
    week_start: dt.date
    upgrade_count: int
    downgrade_count: int
