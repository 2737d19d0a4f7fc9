"""The Celery application: `celery -A quarterbell.worker worker` and `... beat`."""

from celery.signals import setup_logging

from quarterbell.core.logs import configure_logging
from quarterbell.core.task_queue import create_task_queue
from quarterbell.features import import_feature_modules
from quarterbell.settings import Settings, exit_on_invalid_settings

with exit_on_invalid_settings():
    app = create_task_queue(Settings())
app.set_default()
app.conf.beat_schedule = {
    name: entry
    for module in import_feature_modules("tasks")
    for name, entry in module.BEAT_SCHEDULE.items()
}


@setup_logging.connect
def _replace_celery_logging(**_: object) -> None:
    configure_logging()
