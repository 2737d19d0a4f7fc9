from datetime import timedelta

from celery import shared_task
from celery.schedules import crontab

from quarterbell.core.runtime import get_process_runtime
from quarterbell.subscriptions.service import recheck_google_purchases
from quarterbell.subscriptions.verifiers import get_google_verifier


@shared_task
def recheck_google_renewals() -> None:
    recheck_google_purchases(
        get_process_runtime(), get_google_verifier(), expiring_within=timedelta(hours=1)
    )


@shared_task
def recheck_all_google_purchases() -> None:
    """Detect refunds, and recoveries from a pause or an account hold."""
    recheck_google_purchases(get_process_runtime(), get_google_verifier())


BEAT_SCHEDULE = {
    "recheck-google-renewals": {
        "task": f"{__name__}.recheck_google_renewals",
        "schedule": crontab(minute="*/5"),
    },
    "recheck-all-google-purchases": {
        "task": f"{__name__}.recheck_all_google_purchases",
        "schedule": crontab(minute=20, hour="*/6"),
    },
}
