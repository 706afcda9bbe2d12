from typing import Annotated, cast

from fastapi import APIRouter, Depends, Request

from flagside.beaches.parameters import BeachIdPath
from flagside.conditions.schemas import BeachConditions
from flagside.conditions.service import ConditionsService
from flagside.dependencies import CurrentTimeDep

router = APIRouter(tags=["conditions"])


async def get_conditions_service(request: Request) -> ConditionsService:
    return cast(ConditionsService, request.app.state.conditions_service)


ConditionsServiceDep = Annotated[ConditionsService, Depends(get_conditions_service)]


@router.get("/beaches/{beachId}/conditions")
async def get_beach_conditions(
    beach_id: BeachIdPath, service: ConditionsServiceDep, now: CurrentTimeDep
) -> BeachConditions:
    """Get seven days of weather, swell, tides and sun times. Each block has its own status."""
    return await service.get_conditions(beach_id, now)
