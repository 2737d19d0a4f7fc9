"""The period for which synced data is kept."""

from datetime import date


def get_history_start(today: date) -> date:
    """Return the same date one year before `today`. February 29 maps to February 28."""
    day = 28 if (today.month, today.day) == (2, 29) else today.day
    return date(today.year - 1, today.month, day)
