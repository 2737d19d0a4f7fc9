"""The Celery configuration that task producers and workers share."""

from celery import Celery
from kombu import Queue

from quarterbell.core.clock import EXCHANGE_TIME_ZONE
from quarterbell.settings import Settings

# Short tasks that a user waits for. A worker of their own keeps them from waiting behind syncs.
URGENT_QUEUE = "urgent"
BACKGROUND_QUEUE = "background"


def create_task_queue(settings: Settings) -> Celery:
    task_queue = Celery("quarterbell", broker=settings.redis_url, set_as_current=False)
    task_queue.conf.update(
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:celery:",
            "socket_connect_timeout": 1,
        },
        # Crontab entries are in exchange time, so they follow daylight saving changes.
        timezone=EXCHANGE_TIME_ZONE.key,
        # A worker that is started without --queues consumes both.
        task_queues=[Queue(URGENT_QUEUE), Queue(BACKGROUND_QUEUE)],
        task_default_queue=BACKGROUND_QUEUE,
        task_ignore_result=True,
        # Both settings are required to redeliver the task of a killed worker process.
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        worker_prefetch_multiplier=1,
    )
    return task_queue
