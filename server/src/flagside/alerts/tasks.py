from celery import Celery

from flagside.clock import Clock
from flagside.settings import Settings


def register_tasks(celery_app: Celery, settings: Settings, clock: Clock) -> None:
    pass
