"""The Celery worker and its scheduler."""

from celery import Celery

from flagside.alerts import tasks as alert_tasks
from flagside.clock import Clock
from flagside.conditions import tasks as conditions_tasks
from flagside.logs import configure_logging
from flagside.settings import Settings
from flagside.task_queue import create_task_queue

DEFAULT_THREAD_COUNT = 4
# Mail and the forecast refresh can each block one thread. Alerts need another.
MIN_THREAD_COUNT = 3


def create_celery_app(settings: Settings, clock: Clock) -> Celery:
    celery_app = create_task_queue(settings)
    alert_tasks.register_tasks(celery_app, settings, clock)
    conditions_tasks.register_tasks(celery_app, settings, clock)
    return celery_app


def run_worker(settings: Settings, clock: Clock, thread_count: int = DEFAULT_THREAD_COUNT) -> None:
    configure_logging()
    # The prefork pool loses tasks made in a factory where processes are spawned, as on macOS.
    create_celery_app(settings, clock).start(
        ["--quiet", "worker", "--pool=threads", f"--concurrency={thread_count}"]
    )


def run_scheduler(settings: Settings, clock: Clock) -> None:
    configure_logging()
    # The in-memory scheduler writes no state file.
    create_celery_app(settings, clock).start(
        ["--quiet", "beat", "--scheduler=celery.beat:Scheduler"]
    )
