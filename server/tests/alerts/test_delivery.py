import asyncio

import pytest

from flagside.alerts.outbox import BATCH_SIZE, record_beach_changes
from flagside.beaches.merging import merge_beaches
from tests.builders import NOW
from tests.publishing.publisher import format_time


async def test_socket_alert_equals_the_listed_alert(publisher, follower, run_task):
    await publisher.publish_report()

    await run_task()

    assert [(await follower.receive_type("alert"))["alert"]] == await follower.list_alerts()


async def test_regression_case_12_repeated_follows_imports_and_tasks_send_one_alert(
    publisher, follower, run_task, flush_events
):
    await follower.follow_beach()
    for revision, hours in ((1, 1), (1, 1), (2, 3)):
        await publisher.publish_report(revision=revision, expiresAt=format_time(hours=hours))
        await asyncio.gather(run_task(), run_task())

    await flush_events()

    assert await follower.receive_events() == ["alert r1:closure:1"]


async def test_info_report_sends_no_alert(publisher, follower, flush_events):
    await publisher.publish_report(type="rip", severity="info")

    await flush_events()

    assert await follower.receive_events() == []


async def test_report_raised_to_major_sends_one_alert(publisher, follower, flush_events):
    await publisher.publish_report(type="rip", severity="info")
    await publisher.publish_report(type="rip", severity="major", revision=2)

    await flush_events()

    assert await follower.receive_events() == ["alert r1:major:2"]


async def test_escalation_to_closure_replaces_the_major_alert(
    publisher, follower, run_task, flush_events
):
    await publisher.publish_report(type="shark")
    await run_task()
    await publisher.publish_report(type="closure", revision=2)

    await flush_events()

    expected = ["alert r1:major:1", "alertWithdrawn r1:major:1", "alert r1:closure:2"]
    assert await follower.receive_events() == expected


async def test_expired_report_sends_nothing(publisher, follower, flush_events):
    await publisher.publish_report(expiresAt=format_time(minutes=-1))

    await flush_events()

    assert await follower.receive_events() == []


async def test_report_that_expires_before_delivery_sends_no_alert(
    publisher, follower, clock, flush_events
):
    await publisher.publish_report(expiresAt=format_time(minutes=1))
    clock.advance_time(minutes=1)

    await flush_events()

    assert "alert r1:closure:1" not in await follower.receive_events()


async def test_report_lifted_before_delivery_sends_no_alert(publisher, follower, flush_events):
    await publisher.publish_report()
    await publisher.lift_report()

    await flush_events()

    assert "alert r1:closure:1" not in await follower.receive_events()


async def test_lift_withdraws_the_alert(publisher, follower, run_task, flush_events):
    await publisher.publish_report()
    await run_task()
    await publisher.lift_report()

    await flush_events()

    assert await follower.receive_events() == ["alert r1:closure:1", "alertWithdrawn r1:closure:1"]


async def test_level_restored_before_delivery_alerts_once(publisher, follower, flush_events):
    for revision, severity in enumerate(("major", "info", "major"), start=1):
        await publisher.publish_report(type="rip", severity=severity, revision=revision)

    await flush_events()

    events = await follower.receive_events()
    assert [event for event in events if event.startswith("alert ")] == ["alert r1:major:3"]


async def test_closure_extended_after_its_expiry_alerts_again(
    publisher, follower, clock, run_task, flush_events
):
    await publisher.publish_report(expiresAt=format_time(hours=1))
    await run_task()
    clock.advance_time(hours=2)
    await publisher.publish_report(revision=2, expiresAt=format_time(hours=3))

    await flush_events()

    assert await follower.receive_events() == ["alert r1:closure:1", "alert r1:closure:2"]
    assert await follower.list_alert_keys() == ["r1:closure:2"]


@pytest.mark.parametrize("severity", ["info", "major"])
async def test_closure_restored_after_a_downgrade_alerts_again(
    publisher, follower, run_task, flush_events, severity
):
    for revision, report_type in enumerate(("closure", "shark", "closure"), start=1):
        await publisher.publish_report(revision=revision, type=report_type, severity=severity)
        await run_task()

    await flush_events()

    assert (await follower.receive_events())[-1] == "alert r1:closure:3"


async def test_delivery_without_an_alert_requests_no_mail(publisher, run_task):
    await publisher.publish_report(type="rip", severity="info")

    assert await run_task() == 0


async def test_watcher_that_does_not_follow_gets_only_the_change(
    publisher, connect_device, rows, flush_events
):
    watcher = await connect_device("bondi-beach")
    await watcher.follow_beach(await rows.add_beach("bronte-beach"))
    await publisher.publish_report()

    await flush_events()

    assert await watcher.receive_events() == ["beachChanged bondi-beach"]


async def test_unfollow_applies_to_an_open_socket(publisher, follower, flush_events):
    await follower.unfollow_beach()
    await publisher.publish_report()

    await flush_events()

    assert await follower.receive_events() == []


async def test_profile_and_roster_writes_notify_watchers(publisher, connect_device, flush_events):
    watcher = await connect_device("bondi-beach")
    roster = {
        "provider": "paidLifeguards",
        "startDate": "2027-01-16",
        "endDate": "2027-01-16",
        "sessions": [],
    }
    await publisher.send_request("PUT", "/beaches/bondi-beach", json={"hazardRating": 7})
    await publisher.send_request("PUT", "/beaches/bondi-beach/patrol-sessions", json=roster)

    await flush_events()

    assert await watcher.receive_events() == ["beachChanged bondi-beach"] * 2


async def test_follower_and_watcher_of_a_merged_id_still_get_events(
    publisher, connect_device, rows, database, flush_events
):
    device = await connect_device("old-bondi")
    await device.follow_beach(await rows.add_beach("old-bondi"))
    await publisher.publish_report(beachId="old-bondi")
    async with database.begin() as connection:
        await merge_beaches(connection, "bondi-beach", "old-bondi", now=NOW)

    await flush_events()

    assert await device.receive_events() == ["alert r1:closure:1", "beachChanged old-bondi"]


async def test_one_run_delivers_more_than_one_batch(publisher, follower, database, flush_events):
    async with database.begin() as connection:
        await record_beach_changes(connection, ["bronte-beach"] * BATCH_SIZE)
    await publisher.publish_report()

    await flush_events()

    assert await follower.receive_events() == ["alert r1:closure:1"]
