"""Celery tasks. They take no arguments: each processes what PostgreSQL holds as pending."""

import asyncio
import logging

from celery import Celery

from flagside.alerts.operator_mail import send_operator_notices
from flagside.alerts.outbox import deliver_events
from flagside.alerts.push_sender import RedisPushSender, create_redis_client, get_event_channel
from flagside.clock import Clock
from flagside.database import open_batch_database
from flagside.settings import Settings

logger = logging.getLogger(__name__)

DELIVERY_TASK = "alerts.deliver_events"
MAIL_TASK = "alerts.send_operator_notices"
DELIVERY_RETRY_INTERVAL_S = 5
MAIL_RETRY_INTERVAL_S = 30
# Tasks expire, so that they leave no backlog while no worker is running.
TASK_EXPIRY_S = 60
COMMAND_TIMEOUT_S = 15


async def run_delivery(settings: Settings, clock: Clock) -> int:
    async with (
        open_batch_database(settings.database_url, COMMAND_TIMEOUT_S) as database,
        create_redis_client(settings) as redis,
    ):
        sender = RedisPushSender(redis, get_event_channel(settings))
        return await deliver_events(database, sender, clock)


async def run_operator_mail(settings: Settings, clock: Clock) -> None:
    async with open_batch_database(settings.database_url, COMMAND_TIMEOUT_S) as database:
        await send_operator_notices(database, settings, clock)


def register_tasks(celery_app: Celery, settings: Settings, clock: Clock) -> None:
    @celery_app.task(name=DELIVERY_TASK, shared=False)
    def run_delivery_task() -> None:
        # Mail follows delivery, so that it takes no time from an alert.
        if asyncio.run(run_delivery(settings, clock)):
            run_mail_task.delay()

    @celery_app.task(name=MAIL_TASK, shared=False)
    def run_mail_task() -> None:
        asyncio.run(run_operator_mail(settings, clock))

    celery_app.add_periodic_task(
        DELIVERY_RETRY_INTERVAL_S, run_delivery_task.s(), expires=TASK_EXPIRY_S
    )
    celery_app.add_periodic_task(MAIL_RETRY_INTERVAL_S, run_mail_task.s(), expires=TASK_EXPIRY_S)


def enqueue_delivery(task_queue: Celery) -> None:
    """Start the delivery ahead of its periodic run. This blocks, so call it from a thread."""
    try:
        task_queue.send_task(DELIVERY_TASK, expires=TASK_EXPIRY_S)
    except Exception as error:
        logger.warning("Enqueueing failed with %s; the periodic run retries", type(error).__name__)
