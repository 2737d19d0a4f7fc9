from celery import shared_task
from celery.schedules import crontab

from quarterbell.accounts.service import delete_expired_credentials
from quarterbell.core.runtime import get_process_runtime


@shared_task
def prune_credentials() -> None:
    delete_expired_credentials(get_process_runtime())


BEAT_SCHEDULE = {
    "prune-credentials": {"task": f"{__name__}.prune_credentials", "schedule": crontab(minute=40)}
}
