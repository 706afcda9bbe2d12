import pytest

from flagside.alerts import recent_changes
from flagside.alerts.connections import ConnectionRegistry

CHANGE_FRAME = '{"type":"beachChanged","beachId":"bondi-beach"}'


@pytest.fixture
def registry():
    registry = ConnectionRegistry()
    registry.notify_watchers("bondi-beach")
    return registry


async def list_frames(connection):
    connection.queue_frame("end")
    return (await connection.dequeue_frames())[:-1]


@pytest.mark.parametrize("watched_id", ["bondi-beach", "old-bondi"])
async def test_change_before_the_socket_opens_is_sent(
    publisher, rows, connect_device, run_task, watched_id
):
    await rows.add_alias("old-bondi")
    await publisher.publish_report()
    await run_task()

    watcher = await connect_device(watched_id)

    assert (await watcher.receive_type("beachChanged"))["beachId"] == watched_id


async def test_change_is_not_repeated_for_a_beach_that_stays_watched(registry):
    connection = registry.add_connection()

    registry.set_watched_beach_ids(connection, ["bondi-beach"])
    registry.set_watched_beach_ids(connection, ["bondi-beach", "bronte-beach"])

    assert await list_frames(connection) == [CHANGE_FRAME]


async def test_change_older_than_the_retention_is_not_sent(registry, monkeypatch):
    monkeypatch.setattr(recent_changes, "RETENTION_S", 0)
    connection = registry.add_connection()

    registry.set_watched_beach_ids(connection, ["bondi-beach"])

    assert await list_frames(connection) == []
