from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, Header, Response, WebSocket

from flagside.alerts import follows, repository
from flagside.alerts.push_ids import PushId, derive_device_key
from flagside.alerts.schemas import AlertList
from flagside.alerts.socket_session import SocketSession
from flagside.beaches.parameters import BeachIdPath
from flagside.dependencies import CurrentTimeDep, DatabaseDep

router = APIRouter(tags=["alerts"])


async def get_device_key(push_id: Annotated[PushId, Header(alias="X-Push-Id")]) -> bytes:
    return derive_device_key(push_id)


DeviceKeyDep = Annotated[bytes, Depends(get_device_key)]


@router.put("/follows/{beachId}", status_code=HTTPStatus.NO_CONTENT)
async def follow_beach(
    database: DatabaseDep, device_key: DeviceKeyDep, beach_id: BeachIdPath
) -> None:
    """Follow a beach. A repeat changes nothing. A device can follow 200 beaches."""
    async with database.begin() as connection:
        await follows.add_follow(connection, device_key, beach_id)


@router.delete("/follows/{beachId}", status_code=HTTPStatus.NO_CONTENT)
async def unfollow_beach(
    database: DatabaseDep, device_key: DeviceKeyDep, beach_id: BeachIdPath
) -> None:
    """Stop following a beach. This succeeds for a beach that is unknown or not followed."""
    async with database.begin() as connection:
        await follows.remove_follow(connection, device_key, beach_id)


@router.get("/alerts")
async def list_alerts(
    database: DatabaseDep, now: CurrentTimeDep, device_key: DeviceKeyDep, response: Response
) -> AlertList:
    """List every active alert for the followed beaches, oldest first."""
    # The URL is the same for every device, so a cache would mix their lists.
    response.headers["Cache-Control"] = "no-store"
    async with database.connect() as connection:
        return AlertList(alerts=await repository.list_device_alerts(connection, device_key, now))


@router.websocket("/events")
async def stream_events(websocket: WebSocket) -> None:
    """Receive `ClientMessage` frames and send `ServerMessage` frames."""
    await SocketSession(websocket, websocket.app.state.connection_registry).run_until_closed()
