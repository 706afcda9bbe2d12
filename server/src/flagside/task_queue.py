"""The Celery configuration that the API, the worker and the scheduler share."""

from celery import Celery

from flagside.settings import Settings

BROKER_TIMEOUT_S = 1


def create_task_queue(settings: Settings) -> Celery:
    """Create a Celery app without tasks. The API enqueues by name, with `send_task`."""
    task_queue = Celery("flagside", set_as_current=False)
    task_queue.conf.update(
        broker_url=settings.redis_url.get_secret_value(),
        broker_transport_options={
            "global_keyprefix": settings.redis_key_prefix,
            "socket_timeout": BROKER_TIMEOUT_S,
            "socket_connect_timeout": BROKER_TIMEOUT_S,
        },
        broker_connection_max_retries=None,
        broker_connection_retry_on_startup=True,
        task_publish_retry_policy={"max_retries": 0},
        task_ignore_result=True,
        worker_enable_remote_control=False,
        worker_hijack_root_logger=False,
    )
    return task_queue
