from datetime import timedelta

from sqlalchemy import func, select

from dev.sample_data.loader import load_sample_data
from flagside.beaches.models import Beach
from flagside.hazards.models import HazardReport
from flagside.patrols.models import PatrolSession
from tests.builders import NOW

CITY_POSITIONS = {
    "Adelaide": (-34.929, 138.601),
    "Brisbane": (-27.468, 153.028),
    "Darwin": (-12.463, 130.842),
    "Gold Coast": (-28.002, 153.43),
    "Hobart": (-42.882, 147.327),
    "Melbourne": (-37.814, 144.963),
    "Perth": (-31.952, 115.861),
    "Sydney": (-33.868, 151.209),
}


async def get_beach(client, beach_id):
    response = await client.get(f"/beaches/{beach_id}")
    return response.json()["beach"]


async def count_rows(database):
    async with database.connect() as connection:
        return [
            await connection.scalar(select(func.count()).select_from(model))
            for model in (Beach, PatrolSession, HazardReport)
        ]


async def test_each_coastal_capital_and_the_gold_coast_fills_a_nearby_list(database, client):
    await load_sample_data(database, NOW)

    beach_counts = {}
    for city, (lat, lng) in CITY_POSITIONS.items():
        response = await client.get("/beaches/nearby", params={"lat": lat, "lng": lng})
        beach_counts[city] = len(response.json()["beaches"])

    assert beach_counts == dict.fromkeys(CITY_POSITIONS, 20)


async def test_beaches_show_the_states_that_the_readme_lists(database, client):
    await load_sample_data(database, NOW)

    bondi = await get_beach(client, "bondi-beach")
    assert len({session["provider"] for session in bondi["patrolSessions"]}) == 2
    tamarama = await get_beach(client, "tamarama-beach")
    assert [report["type"] for report in tamarama["activeReports"]] == ["closure", "rip", "stinger"]
    maroubra = await get_beach(client, "maroubra-beach")
    assert maroubra["activeReports"] == []
    assert maroubra["reopenedAt"] is not None
    mackenzies_bay = await get_beach(client, "mackenzies-bay")
    for field_name in ("hazardRating", "rosterEndDate", "summary", "facilities"):
        assert mackenzies_bay[field_name] is None


async def test_second_load_adds_no_row(database):
    await load_sample_data(database, NOW)
    expected_counts = await count_rows(database)

    await load_sample_data(database, NOW)

    assert await count_rows(database) == expected_counts


async def test_later_load_renews_rosters_and_reports(database, client, clock):
    await load_sample_data(database, NOW)
    clock.set_time(NOW + timedelta(days=30))

    await load_sample_data(database, clock.now())

    tamarama = await get_beach(client, "tamarama-beach")
    assert (tamarama["rosterEndDate"], tamarama["patrolSource"]) == ("2027-08-14", "Sample data")
    assert len(tamarama["activeReports"]) == 3
