import asyncio

import pytest
from sqlalchemy import event, func, select, text

from flagside.alerts.models import OutboxEvent
from flagside.beaches.merging import merge_beaches
from tests.alerts.support import wait_until
from tests.builders import NOW
from tests.publishing.publisher import AUTHORIZATION, format_time

IS_BLOCKING_STATEMENT = text(
    "SELECT count(*) > 0 FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"
    " AND NOT granted"
)


async def get_beach(client):
    return (await client.get("/beaches/bondi-beach")).json()["beach"]


async def count_events(database):
    async with database.connect() as connection:
        return await connection.scalar(select(func.count()).select_from(OutboxEvent))


def get_error(response):
    return response.status_code, response.json()["error"]["code"]


async def test_published_report_is_listed_on_its_beach(publisher, client):
    note = "Robert'); DROP TABLE beaches; -- <b>🦈</b>"

    response = await publisher.publish_report(note=note, expiresAt=format_time(hours=2))

    expected = {
        "id": "r1",
        "beachId": "bondi-beach",
        "type": "closure",
        "severity": "major",
        "note": note,
        "reportedAt": format_time(minutes=-5),
        "expiresAt": format_time(hours=2),
        "photoUrl": None,
    }
    assert response.json() == expected | {"revision": 1, "liftedAt": None}
    assert (await get_beach(client))["activeReports"] == [expected]


async def test_repeated_publication_changes_nothing(publisher, database):
    reported_at = "2027-01-16T09:30:00.123456+11:00"
    first = await publisher.publish_report(reportedAt=reported_at)
    event_count = await count_events(database)

    second = await publisher.publish_report(reportedAt=reported_at)

    assert (second.status_code, second.json()) == (200, first.json())
    assert await count_events(database) == event_count


async def test_higher_revision_updates_the_report(publisher, client):
    await publisher.publish_report()

    await publisher.publish_report(revision=2, note="Updated.")

    assert (await get_beach(client))["activeReports"][0]["note"] == "Updated."


async def test_stale_revision_returns_the_stored_report(publisher):
    current = await publisher.publish_report(revision=3)

    stale = await publisher.publish_report(revision=2, type="rip", severity="info")

    assert (stale.status_code, stale.json()) == (200, current.json())


async def test_stored_revision_with_other_content_is_a_conflict(publisher):
    await publisher.publish_report()

    assert get_error(await publisher.publish_report(note="Other.")) == (409, "revision_conflict")


async def test_concurrent_revisions_end_at_the_highest(publisher, client):
    responses = await asyncio.gather(
        *(publisher.publish_report(revision=number, note=f"{number}") for number in (2, 4, 1, 3))
    )

    assert [response.status_code for response in responses] == [200] * 4
    assert (await get_beach(client))["activeReports"][0]["note"] == "4"


async def test_report_id_of_another_beach_is_a_conflict(publisher, rows):
    await rows.add_beach("bronte-beach")
    await publisher.publish_report()

    response = await publisher.publish_report(revision=2, beachId="bronte-beach")

    assert get_error(response) == (409, "report_beach_conflict")


async def test_report_for_an_alias_is_stored_on_the_current_beach(publisher, rows):
    await rows.add_alias("old-bondi")

    response = await publisher.publish_report(beachId="old-bondi")

    assert response.json()["beachId"] == "bondi-beach"


@pytest.mark.parametrize("report_id", ["r1", "new"])
async def test_report_published_during_a_merge_is_stored_on_the_kept_beach(
    publisher, rows, database, report_id
):
    await publisher.publish_report(beachId=await rows.add_beach("old-bondi"))

    async with database.begin() as connection:
        await merge_beaches(connection, "bondi-beach", "old-bondi", now=NOW)
        request = asyncio.create_task(
            publisher.publish_report(report_id, beachId="old-bondi", revision=2)
        )
        await wait_until(lambda: connection.scalar(IS_BLOCKING_STATEMENT))

    report = (await request).json()
    assert (report["beachId"], report["revision"]) == ("bondi-beach", 2)


@pytest.mark.parametrize("report_id", ["%FF", "a%0Ab"])
async def test_report_id_outside_the_pattern_is_refused(publisher, report_id):
    response = await publisher.publish_report(report_id)

    assert response.json()["error"]["fields"][0]["name"] == "reportId"


async def test_malformed_json_names_the_body(publisher):
    headers = AUTHORIZATION | {"Content-Type": "application/json"}

    response = await publisher.client.put("/publishing/reports/r1", headers=headers, content="{")

    assert response.json()["error"]["fields"][0]["name"] == "body"


async def test_report_for_an_unknown_beach_is_not_found(publisher):
    assert get_error(await publisher.publish_report(beachId="none")) == (404, "beach_not_found")


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("revision", 0),
        ("revision", 2**53),
        ("revision", True),
        ("type", "algae"),
        ("severity", "severe"),
        ("note", "a" * 1001),
        ("note", "a\0b"),
        ("reportedAt", "2027-01-16T09:00:00"),
        ("reportedAt", "0001-01-01T00:00:00Z"),
        ("reportedAt", format_time(minutes=11)),
        ("expiresAt", format_time(minutes=-5)),
        ("expiry", format_time(hours=1)),
    ],
    ids=lambda value: repr(value)[:30],
)
async def test_invalid_field_is_named(publisher, name, value):
    response = await publisher.publish_report(**{name: value})

    assert response.status_code == 422
    assert [field["name"] for field in response.json()["error"]["fields"]] == [name]


async def test_failed_commit_is_not_acknowledged(publisher, app):
    def fail_commit(connection):
        raise ConnectionResetError

    event.listen(app.state.database.engine.sync_engine, "commit", fail_commit, once=True)

    response = await publisher.publish_report()

    assert response.status_code == 503


async def test_lifted_closure_leaves_the_beach_reopened(publisher, client):
    await publisher.publish_report()

    await publisher.lift_report()

    beach = await get_beach(client)
    assert (beach["activeReports"], beach["reopenedAt"]) == ([], format_time())


async def test_repeated_lift_keeps_the_first_time(publisher, clock):
    await publisher.publish_report()
    first = await publisher.lift_report()
    clock.advance_time(minutes=1)

    assert (await publisher.lift_report()).json() == first.json()


async def test_stale_lift_changes_nothing(publisher):
    await publisher.publish_report(revision=3)

    assert (await publisher.lift_report(revision=2)).json()["liftedAt"] is None


async def test_lift_at_the_stored_revision_is_a_conflict(publisher):
    await publisher.publish_report()

    assert get_error(await publisher.lift_report(revision=1)) == (409, "revision_conflict")


async def test_lift_of_an_unknown_report_is_not_found(publisher):
    assert get_error(await publisher.lift_report()) == (404, "report_not_found")


async def test_late_retry_does_not_reinstate_a_lifted_report(publisher, client):
    await publisher.publish_report()
    await publisher.lift_report()

    response = await publisher.publish_report()

    assert response.status_code == 200
    assert (await get_beach(client))["activeReports"] == []


async def test_new_revision_of_a_lifted_report_is_a_conflict(publisher):
    await publisher.publish_report()
    await publisher.lift_report()

    assert get_error(await publisher.publish_report(revision=3)) == (409, "report_lifted")
