"""A provider on a loopback socket, whose replies a test can replace, delay or truncate."""

import asyncio
import json
from collections import Counter
from contextlib import suppress
from dataclasses import dataclass, field

import httpx

from dev.forecast_provider import documents

FORECAST_PATH = "/v1/forecast"
MARINE_PATH = "/v1/marine"


@dataclass
class Reply:
    body: bytes = b""
    status_code: int = 200
    headers: dict = field(default_factory=dict)
    is_left_open: bool = False


def build_hourly_body(start, columns, **fields):
    """Build a response from `columns`, a map of variable name to (unit, hourly values)."""
    hour_count = max(len(values) for _, values in columns.values())
    times = [int(start.timestamp()) + 3600 * index for index in range(hour_count)]
    document = {
        "utc_offset_seconds": 0,
        "hourly_units": {name: unit for name, (unit, _) in columns.items()},
        "hourly": {"time": times} | {name: values for name, (_, values) in columns.items()},
    }
    return json.dumps(document | fields).encode()


class ProviderStub:
    """Answers a path that has no entry in `replies` with the fake provider's data."""

    def __init__(self, clock):
        self.clock = clock
        self.origin = None
        self.replies = {}
        self.requests = []
        self.is_responding = asyncio.Event()
        self.is_responding.set()

    def count_calls(self):
        return Counter(request.url.path for request in self.requests)

    def set_reply(self, reply):
        self.replies = {FORECAST_PATH: reply, MARINE_PATH: reply}

    async def wait_for_calls(self, call_count):
        await wait_until(lambda: len(self.requests) >= call_count)

    async def handle_connection(self, reader, writer):
        with suppress(ConnectionError, asyncio.IncompleteReadError):
            request = await self.read_request(reader)
            self.requests.append(request)
            await self.is_responding.wait()
            reply = self.replies.get(request.url.path) or self.build_default_reply(request.url)
            headers = {"Content-Length": len(reply.body), "Connection": "close"} | reply.headers
            lines = [f"HTTP/1.1 {reply.status_code} Stub"]
            lines += [f"{name}: {value}" for name, value in headers.items()]
            writer.write("\r\n".join([*lines, "", ""]).encode() + reply.body)
            await writer.drain()
            if reply.is_left_open:
                await reader.read()
        writer.close()

    async def read_request(self, reader):
        head = (await reader.readuntil(b"\r\n\r\n")).decode().strip()
        request_line, *header_lines = head.split("\r\n")
        headers = dict(line.split(": ", 1) for line in header_lines)
        return httpx.Request("GET", self.origin + request_line.split()[1], headers=headers)

    def build_default_reply(self, url):
        query = documents.ProviderQuery(**dict(url.params) | {"hourly": [url.params["hourly"]]})
        hours = query.list_hours(self.clock.now())
        if url.path == FORECAST_PATH:
            columns, rows = documents.WEATHER_COLUMNS, documents.compute_weather_rows(query, hours)
        else:
            columns, rows = documents.MARINE_COLUMNS, documents.compute_marine_rows(query, hours)
        return Reply(json.dumps(documents.build_document(query, columns, hours, rows)).encode())


async def wait_until(predicate):
    for _ in range(2000):
        if predicate():
            return
        await asyncio.sleep(0.01)
    raise TimeoutError("predicate was still false after 20 s")
