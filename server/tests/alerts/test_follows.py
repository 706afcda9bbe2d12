import asyncio

import pytest
from sqlalchemy import insert, select

from flagside.alerts.follows import MAX_FOLLOW_COUNT
from flagside.alerts.models import Follow
from flagside.alerts.push_ids import derive_device_key
from tests.alerts.support import Device
from tests.publishing.publisher import format_time

pytestmark = pytest.mark.usefixtures("publisher")


async def store_follows(rows, device, beach_ids):
    device_key = derive_device_key(device.push_id)
    values = [{"device_key": device_key, "beach_id": beach_id} for beach_id in beach_ids]
    await rows.execute(insert(Follow).values(values))


async def test_device_that_was_offline_reads_the_alert(publisher, device):
    await device.follow_beach()

    await publisher.publish_report(expiresAt=format_time(hours=2))

    assert await device.list_alerts() == [
        {
            "key": "r1:closure:1",
            "reportId": "r1",
            "level": "closure",
            "beachId": "bondi-beach",
            "beachName": "Bondi Beach",
            "type": "closure",
            "note": "Shark sighted near the flags.",
            "reportedAt": format_time(minutes=-5),
            "expiresAt": format_time(hours=2),
        }
    ]


async def test_only_closures_and_major_reports_are_alerts(publisher, device):
    await device.follow_beach()

    await publisher.publish_report("r1", type="closure", severity="info")
    await publisher.publish_report("r2", type="shark", severity="major")
    await publisher.publish_report("r3", type="rip", severity="info")

    assert await device.list_alert_keys() == ["r1:closure:1", "r2:major:1"]


async def test_alert_ends_at_its_expiry(publisher, device, clock):
    await device.follow_beach()
    await publisher.publish_report(expiresAt=format_time(minutes=1))

    clock.advance_time(minutes=1)

    assert await device.list_alerts() == []


async def test_alert_ends_when_lifted(publisher, device):
    await device.follow_beach()
    await publisher.publish_report()

    await publisher.lift_report()

    assert await device.list_alerts() == []


async def test_another_device_reads_no_alert(publisher, device, client):
    await device.follow_beach()
    await publisher.publish_report()

    assert await Device(client).list_alerts() == []


async def test_alert_list_is_not_cacheable(device):
    assert (await device.send_request("GET", "/alerts")).headers["Cache-Control"] == "no-store"


async def test_follow_repeated_after_a_lost_response_is_stored_once(publisher, device):
    await publisher.publish_report()

    responses = await asyncio.gather(device.follow_beach(), device.follow_beach())

    assert [response.status_code for response in responses] == [204, 204]
    assert await device.list_alert_keys() == ["r1:closure:1"]


async def test_unfollow_ends_the_alerts_of_that_device_only(publisher, device, client):
    other_device = Device(client)
    await publisher.publish_report()
    await device.follow_beach()
    await other_device.follow_beach()

    await device.unfollow_beach()

    assert await device.list_alerts() == []
    assert await other_device.list_alert_keys() == ["r1:closure:1"]


async def test_follow_of_an_unknown_beach_is_not_found(device):
    assert (await device.follow_beach("none")).status_code == 404


async def test_unfollow_of_an_unknown_beach_succeeds(device):
    assert (await device.unfollow_beach("none")).status_code == 204


@pytest.mark.parametrize("push_id", ["", "short-secret", "a" * 129, "a b" * 20])
async def test_invalid_push_id_is_named_and_not_repeated(device, push_id):
    device.push_id = push_id

    response = await device.follow_beach()

    assert response.json()["error"]["fields"][0]["name"] == "X-Push-Id"
    assert not push_id or push_id not in response.text


async def test_push_id_is_not_stored(device, database):
    await device.follow_beach()

    async with database.connect() as connection:
        stored_row = (await connection.execute(select(Follow))).one()
    assert device.push_id not in repr(stored_row)


async def test_concurrent_follows_stop_at_the_limit(device, rows):
    await store_follows(rows, device, (f"beach-{index}" for index in range(MAX_FOLLOW_COUNT - 1)))
    await rows.add_beach("bronte-beach")

    responses = await asyncio.gather(device.follow_beach(), device.follow_beach("bronte-beach"))

    assert sorted(response.status_code for response in responses) == [204, 409]


async def test_existing_follow_is_accepted_at_the_limit(device, rows):
    await store_follows(rows, device, (f"beach-{index}" for index in range(MAX_FOLLOW_COUNT - 1)))
    await device.follow_beach()

    assert (await device.follow_beach()).status_code == 204


@pytest.mark.parametrize("unfollowed_id", ["old-bondi", "bondi-beach"])
@pytest.mark.parametrize("followed_id", ["old-bondi", "bondi-beach"])
async def test_either_id_of_a_merged_beach_unfollows(
    publisher, device, rows, followed_id, unfollowed_id
):
    await rows.add_alias("old-bondi")
    await store_follows(rows, device, [followed_id])
    await publisher.publish_report()
    assert await device.list_alert_keys() == ["r1:closure:1"]

    await device.unfollow_beach(unfollowed_id)

    assert await device.list_alerts() == []


async def test_alias_can_be_followed(publisher, device, rows):
    await rows.add_alias("old-bondi")
    await publisher.publish_report()

    await device.follow_beach("old-bondi")

    assert await device.list_alert_keys() == ["r1:closure:1"]
