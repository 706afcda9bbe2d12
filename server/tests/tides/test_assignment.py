import pytest

from flagside.tides.assignment import select_default_station_id
from flagside.tides.stations import find_station, get_stations, validate_station_override
from flagside.tides.zones import get_zones


@pytest.mark.parametrize(
    ("lat", "lng", "expected_id"),
    [
        pytest.param(-38.402, 144.802, "point_lonsdale", id="Rye Ocean Beach"),
        pytest.param(-38.336, 144.705, "point_lonsdale", id="Portsea Surf Beach"),
        pytest.param(-38.539, 145.333, "point_lonsdale", id="Cape Woolamai"),
        pytest.param(-27.425, 153.533, "gold_coast_southport", id="Cylinder Beach"),
        pytest.param(-31.443, 152.927, "forster", id="Flynns Beach"),
    ],
)
def test_ocean_beach_skips_a_nearer_bay_station(lat, lng, expected_id):
    assert select_default_station_id(lat, lng) == expected_id


@pytest.mark.parametrize(
    ("lat", "lng", "expected_id"),
    [
        pytest.param(-37.868, 144.973, "melbourne_williamstown", id="St Kilda"),
        pytest.param(-38.149, 145.114, "hovell_pile", id="Frankston"),
        pytest.param(-38.368, 144.823, "hovell_pile", id="Rye Front Beach"),
        pytest.param(-38.448, 145.238, "western_port_stony_point", id="Cowes"),
        pytest.param(-27.228, 153.116, "brisbane_bar", id="Redcliffe"),
        pytest.param(-25.283, 152.875, "urangan", id="Torquay, Hervey Bay"),
        pytest.param(-35.446, 138.307, "cape_jervis", id="Normanville"),
        pytest.param(-35.636, 138.5, "victor_harbor", id="Waitpinga"),
    ],
)
def test_bay_beach_gets_a_station_in_its_own_bay(lat, lng, expected_id):
    assert select_default_station_id(lat, lng) == expected_id


@pytest.mark.parametrize(
    ("lat", "lng"),
    [
        pytest.param(-38.343, 144.748, id="Sorrento Front Beach"),
        pytest.param(-38.521, 145.365, id="San Remo"),
        pytest.param(-35.639, 138.284, id="Backstairs Passage"),
        pytest.param(-24.985, 153.351, id="Waddy Point"),
        pytest.param(-22.09, 113.93, id="Turquoise Bay"),
        pytest.param(-34.62, 135.47, id="Coffin Bay"),
        pytest.param(-33.03, 151.64, id="Lake Macquarie"),
    ],
)
def test_beach_in_water_that_no_station_represents_gets_none(lat, lng):
    assert select_default_station_id(lat, lng) is None


def test_beach_out_of_range_of_every_station_gets_none():
    assert select_default_station_id(-20.66, 116.7) is None


def test_open_coast_beach_gets_the_nearest_station():
    assert select_default_station_id(-33.8915, 151.2767) == "sydney_fort_denison"


def test_every_zone_contains_its_stations():
    misplaced_ids = [
        station.id
        for zone in get_zones()
        for station in (get_stations()[station_id] for station_id in zone.station_ids)
        if select_default_station_id(station.lat, station.lng) != station.id
    ]

    assert misplaced_ids == []


def test_override_takes_precedence_over_the_default_station():
    assert find_station("eden", "darwin").id == "darwin"


def test_none_override_disables_the_default_station():
    assert find_station("eden", validate_station_override("none")) is None


def test_unknown_override_is_rejected():
    with pytest.raises(ValueError, match="'atlantis'"):
        validate_station_override("atlantis")
