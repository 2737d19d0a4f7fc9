"""The clock of the development processes. DEV_CLOCK_OFFSET_SECONDS shifts it for tests."""

import os
from datetime import datetime, timedelta

from quarterbell.core.clock import get_system_time


def get_dev_time() -> datetime:
    offset_seconds = int(os.environ.get("DEV_CLOCK_OFFSET_SECONDS", "0"))
    return get_system_time() + timedelta(seconds=offset_seconds)
