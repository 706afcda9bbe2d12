"""The back office's writes."""

from fastapi import APIRouter, BackgroundTasks, Depends, Request

from flagside.alerts.tasks import enqueue_delivery
from flagside.publishing import beach_router, report_router
from flagside.publishing.authentication import bearer_scheme


async def schedule_delivery(request: Request, background_tasks: BackgroundTasks) -> None:
    """Enqueue delivery after a successful response, so that Redis cannot delay or fail a write."""
    background_tasks.add_task(enqueue_delivery, request.app.state.task_queue)


router = APIRouter(
    tags=["publishing"],
    # bearer_scheme only documents the key. Each router's PublisherRoute checks it.
    dependencies=[Depends(bearer_scheme), Depends(schedule_delivery)],
)
router.include_router(beach_router.router)
router.include_router(report_router.router)
