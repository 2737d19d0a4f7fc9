from celery import shared_task
from celery.schedules import crontab

from quarterbell.alerts.date_changes import send_date_change_emails
from quarterbell.core.runtime import get_process_runtime


@shared_task
def email_date_changes() -> None:
    send_date_change_emails(get_process_runtime())


BEAT_SCHEDULE = {
    "email-date-changes": {
        "task": f"{__name__}.email_date_changes",
        "schedule": crontab(minute="*/15"),
    }
}
