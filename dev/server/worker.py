"""The development Celery entry: the release worker, running on the development clock."""

import time_machine

from dev.clock import get_dev_time
from quarterbell.worker import app

__all__ = ["app"]

time_machine.travel(get_dev_time()).start()
