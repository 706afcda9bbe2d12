import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from flagside.alerts.connections import ConnectionRegistry
from flagside.alerts.subscriber import EventSubscriber
from flagside.task_queue import create_task_queue

CANCEL_RETRY_INTERVAL_S = 0.05


async def cancel_task(task: asyncio.Task[None]) -> None:
    # redis-py writes through asyncio.wait_for, which before Python 3.12 can lose a cancellation.
    while task.cancel():
        await asyncio.wait([task], timeout=CANCEL_RETRY_INTERVAL_S)


@asynccontextmanager
async def manage_alerts(app: FastAPI) -> AsyncIterator[None]:
    """Run the event subscriber. The API starts and serves reads whether or not Redis is up."""
    state = app.state
    state.connection_registry = ConnectionRegistry()
    state.task_queue = create_task_queue(state.settings)
    subscriber = EventSubscriber(state.settings, state.database, state.connection_registry)
    subscriber_task = asyncio.create_task(subscriber.run_forever())
    try:
        yield
    finally:
        await cancel_task(subscriber_task)
        state.task_queue.close()
