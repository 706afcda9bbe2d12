"""Runs the delivery, and dies by SIGKILL after the number of events given as its argument."""

import asyncio
import os
import signal
import sys

from flagside.alerts.outbox import deliver_events
from flagside.alerts.push_sender import RedisPushSender, create_redis_client, get_event_channel
from flagside.database import open_batch_database
from flagside.settings import Settings
from tests.builders import FakeClock


class KillingSender(RedisPushSender):
    remaining_count = 0

    async def send_event(self, event):
        if self.remaining_count == 0:
            os.kill(os.getpid(), signal.SIGKILL)
        self.remaining_count -= 1
        await super().send_event(event)


async def main(sent_event_count):
    settings = Settings()
    sender = KillingSender(create_redis_client(settings), get_event_channel(settings))
    sender.remaining_count = sent_event_count
    async with open_batch_database(settings.database_url) as database:
        await deliver_events(database, sender, FakeClock())


if __name__ == "__main__":
    asyncio.run(main(int(sys.argv[1])))
