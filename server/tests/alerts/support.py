"""A device and polling, for the tests of alert delivery."""

import asyncio
import json
import secrets

TIMEOUT_S = 60
POLL_INTERVAL_S = 0.01
# Every device watches this id. Events keep their order, so its change follows all earlier ones.
BARRIER_ID = "barrier"


async def wait_until(is_ready):
    async with asyncio.timeout(TIMEOUT_S):
        while not await is_ready():  # noqa: ASYNC110 (the state is in another process)
            await asyncio.sleep(POLL_INTERVAL_S)


class Device:
    """Speaks the protocol, and records repeats instead of removing them as the app does."""

    def __init__(self, client):
        self.client = client
        self.push_id = secrets.token_hex(16)
        self.socket = None

    async def send_request(self, method, path):
        return await self.client.request(method, path, headers={"X-Push-Id": self.push_id})

    async def follow_beach(self, beach_id="bondi-beach"):
        return await self.send_request("PUT", f"/follows/{beach_id}")

    async def unfollow_beach(self, beach_id="bondi-beach"):
        return await self.send_request("DELETE", f"/follows/{beach_id}")

    async def list_alerts(self):
        return (await self.send_request("GET", "/alerts")).json()["alerts"]

    async def list_alert_keys(self):
        return [alert["key"] for alert in await self.list_alerts()]

    async def send_hello(self, *beach_ids):
        message = {"type": "hello", "pushId": self.push_id, "beachIds": [BARRIER_ID, *beach_ids]}
        await self.socket.send(json.dumps(message))
        await self.receive_type("catchUp")

    async def receive_message(self):
        return json.loads(await asyncio.wait_for(self.socket.recv(), TIMEOUT_S))

    async def receive_type(self, message_type):
        async with asyncio.timeout(TIMEOUT_S):
            while (message := await self.receive_message())["type"] != message_type:
                pass
        return message

    async def receive_events(self):
        """Return the events before the barrier, each as "<type> <alert key or beach id>"."""
        events = []
        while (message := await self.receive_message()).get("beachId") != BARRIER_ID:
            subject = message.get("alert", message)
            if identifier := subject.get("key") or subject.get("beachId"):
                events.append(f"{message['type']} {identifier}")
        return events
