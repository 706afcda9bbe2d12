import pytest
from hypothesis import given
from hypothesis import strategies as st

from flagside.beaches.matching import NamedPoint, match_beaches

KM_PER_DEGREE = 111.195


def build_point(point_id, name, north_km=0.0, is_published=False):
    return NamedPoint(point_id, name, -34 + north_km / KM_PER_DEGREE, 151, is_published)


def is_matched(first_name, second_name, distance_km):
    record = build_point("new", first_name, distance_km)
    return match_beaches([record], [build_point("stored", second_name)], {}) == {"new": "stored"}


@pytest.mark.parametrize(
    ("first_name", "second_name", "distance_km"),
    [
        ("Bondi Beach", "BONDI", 5),
        ("Saint Kilda Beach", "St. Kilda", 1),
        ("Gordon's Bay", "Gordon Bay", 1),
        ("Shelley Beach", "Shelly Beach", 1),
        ("North Bondi", "Bondi North Beach", 1),
        ("White Haven Beach", "Whitehaven Beach", 1),
        ("7 Mile Beach", "Seven Mile Beach", 11),
        ("Glenalg Beach", "Glenelg Beach", 1),
        ("Warragon Beach", "Narragon Beach", 1),
        ("Noosa Main Beach", "Main Beach", 1),
        ("Noosa Main Beach", "Noosa Beach", 1),
        ("Sorrento Back Beach", "Sorrento Ocean Beach", 1),
        ("Byron Bay Main Beach", "Main Beach", 1.9),
        ("Jan Juc Beach", "Jan Juc Back Beach", 0.5),
        ("Torquay Surf Beach", "Torquay Back Beach (Surf Beach)", 0.2),
        ("North Wollongong Beach", "North Beach", 0.2),
    ],
)
def test_names_of_one_beach_match_in_both_directions(first_name, second_name, distance_km):
    assert is_matched(first_name, second_name, distance_km)
    assert is_matched(second_name, first_name, distance_km)


@pytest.mark.parametrize(
    ("first_name", "second_name", "distance_km"),
    [
        ("Shelly Beach", "Shelley Beach", 2.2),
        ("Main Beach", "Main Beach", 3),
        ("Little Beach", "Little Beach", 3),
        ("Bondi Beach", "Bondi Beach", 7),
        ("Glenalg Beach", "Glenelg Beach", 2),
        ("Cottesloe Beach", "North Cottesloe Beach", 0.5),
        ("North Curl Curl", "South Curl Curl", 0.5),
        ("Manly Beach", "Little Manly Beach", 0.5),
        ("North Bondi", "North Tamarama", 0.5),
        ("South Beach", "South Fremantle Dog Beach", 0.5),
        ("Surf Beach", "Back Beach", 0.5),
        ("Torquay Front Beach", "Torquay Back Beach", 0.5),
        ("Portsea Beach", "Portsea Back Beach", 1),
        ("Pascoe R (S 1)", "Pascoe R (S 2)", 0.1),
        ("Combe Pt", "Combe Pt (E)", 1),
        ("Forster Main Beach", "Tuncurry Main Beach", 1),
    ],
)
def test_different_beaches_stay_apart(first_name, second_name, distance_km):
    assert not is_matched(first_name, second_name, distance_km)
    assert not is_matched(second_name, first_name, distance_km)


def test_source_id_wins_over_a_name():
    stored = [build_point("namesake", "Bondi")]
    assert match_beaches([build_point("a", "Bondi")], stored, {"a": "other"}) == {"a": "other"}


def test_equal_name_wins_over_a_nearer_similar_name():
    stored = [build_point("similar", "Noosa Beach"), build_point("equal", "Noosa Main Beach", 1)]
    assert match_beaches([build_point("a", "Noosa Main Beach")], stored, {}) == {"a": "equal"}


def test_adjacent_open_data_pieces_become_one_beach():
    pieces = [build_point("a", "Cable Beach"), build_point("b", "Cable Beach", 1)]
    assert match_beaches(pieces, [], {}) == {"a": "a", "b": "a"}


def test_nearer_of_two_published_records_takes_the_stored_beach():
    records = [build_point("far", "Wanda", 1, True), build_point("near", "Wanda", 0.2, True)]
    assert match_beaches(records, [build_point("s", "Wanda")], {}) == {"near": "s", "far": "far"}


def test_published_sections_of_a_long_beach_stay_apart():
    stored = [build_point("south", "Seven Mile Beach", 0, True)]
    record = build_point("north", "Seven Mile Beach", 5, True)
    assert match_beaches([record], stored, {}) == {"north": "north"}


@given(st.permutations([build_point(f"r{km}", "Shelly Beach", km) for km in range(8)]))
def test_row_order_does_not_change_the_matches(records):
    stored = [build_point("stored", "Shelly Beach", 0.4)]
    sorted_records = sorted(records, key=lambda record: record.id)
    assert match_beaches(records, stored, {}) == match_beaches(sorted_records, stored, {})


def test_published_small_namesakes_stay_apart():
    stored = [build_point("cronulla", "Shelly Beach", 0, True)]
    record = build_point("bundeena", "Shelly Beach", 2.2, True)
    assert match_beaches([record], stored, {}) == {"bundeena": "bundeena"}
