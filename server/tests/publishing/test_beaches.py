import pytest

BRONTE = {"name": "Bronte Beach", "area": "Sydney", "lat": -33.9036, "lng": 151.2687}
ROSTER_PATH = "/beaches/bondi-beach/patrol-sessions"


def build_roster(*dates):
    return {
        "provider": "paidLifeguards",
        "startDate": "2027-01-16",
        "endDate": "2027-01-18",
        "sessions": [{"start": f"{date}T09:00", "end": f"{date}T17:00"} for date in dates],
    }


async def get_beach(client, beach_id="bondi-beach"):
    return (await client.get(f"/beaches/{beach_id}")).json()["beach"]


async def test_profile_creates_a_beach(publisher, client):
    response = await publisher.send_request("PUT", "/beaches/bronte-beach", json=BRONTE)

    assert response.json() == {"beachId": "bronte-beach", "isChanged": True}
    assert (await get_beach(client, "bronte-beach"))["timezone"] == "Australia/Sydney"


async def test_repeated_profile_changes_nothing(publisher):
    await publisher.send_request("PUT", "/beaches/bronte-beach", json=BRONTE)

    response = await publisher.send_request("PUT", "/beaches/bronte-beach", json=BRONTE)

    assert response.json()["isChanged"] is False


async def test_profile_for_an_alias_updates_the_given_fields_of_the_beach(publisher, client, rows):
    await rows.add_alias("old-bondi")

    await publisher.send_request("PUT", "/beaches/old-bondi", json={"hazardRating": 8})

    beach = await get_beach(client)
    assert (beach["name"], beach["hazardRating"]) == ("Bondi Beach", 8)


@pytest.mark.parametrize(
    ("path", "body"),
    [
        ("/beaches/new-beach", {"name": "New Beach"}),
        ("/beaches/bondi-beach", {"hazardRating": 11}),
        ("/beaches/a b", BRONTE),
        (ROSTER_PATH, build_roster("2027-01-19")),
    ],
)
async def test_invalid_write_names_its_fields(publisher, path, body):
    response = await publisher.send_request("PUT", path, json=body)

    assert response.status_code == 422
    assert response.json()["error"]["fields"]


async def test_roster_replaces_the_sessions_in_its_range(publisher, client):
    await publisher.send_request("PUT", ROSTER_PATH, json=build_roster("2027-01-16", "2027-01-17"))

    await publisher.send_request("PUT", ROSTER_PATH, json=build_roster("2027-01-17"))

    sessions = (await get_beach(client))["patrolSessions"]
    assert [session["start"] for session in sessions] == ["2027-01-16T22:00:00Z"]


async def test_repeated_roster_changes_nothing(publisher):
    await publisher.send_request("PUT", ROSTER_PATH, json=build_roster("2027-01-16"))

    response = await publisher.send_request("PUT", ROSTER_PATH, json=build_roster("2027-01-16"))

    expected = {"beachId": "bondi-beach", "isChanged": False, "addedCount": 0, "removedCount": 0}
    assert response.json() == expected


async def test_roster_for_an_unknown_beach_is_not_found(publisher):
    path = "/beaches/none/patrol-sessions"

    assert (await publisher.send_request("PUT", path, json=build_roster())).status_code == 404
