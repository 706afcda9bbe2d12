"""Decides when two records describe the same real beach."""

import math
from collections import defaultdict
from collections.abc import Iterable, Iterator, Mapping, Sequence
from dataclasses import dataclass
from itertools import product

from flagside.beaches.name_keys import NameKeys, build_name_keys

EARTH_RADIUS_KM = 6371.0088

PIECE_RADIUS_KM = 2.5
SIMILAR_NAME_RADIUS_KM = 1.5

# Wider than the largest `NameKeys.radius_km` at every Australian latitude.
GRID_CELL_DEG = 0.2


@dataclass(frozen=True, slots=True)
class NamedPoint:
    id: str
    name: str
    lat: float
    lng: float
    # True if the beach data service gave the record, and False for open data.
    is_published: bool = False


@dataclass(frozen=True, slots=True, order=True)
class Match:
    """Orders an equal name before a similar one, then by distance."""

    is_similar_only: bool
    distance_km: float
    beach_id: str


def match_beaches(
    records: Iterable[NamedPoint],
    stored_beaches: Sequence[NamedPoint],
    known_ids: Mapping[str, str],
) -> dict[str, str]:
    """Map each record id to the id of its beach; a new beach maps to its own id.

    `known_ids` holds the matches by source id, which win. Published records of one call are
    always distinct beaches, but open data splits some beaches into adjacent pieces.
    """
    unknown_records = {record.id: record for record in records if record.id not in known_ids}
    index = BeachIndex(stored_beaches)
    beach_ids = dict(known_ids)
    claimed_ids = set(known_ids.values())
    for match, record_id in sorted(
        (match, record.id)
        for record in unknown_records.values()
        for match in index.find_matches(record)
    ):
        is_piece = (
            not unknown_records[record_id].is_published and match.distance_km <= PIECE_RADIUS_KM
        )
        if record_id not in beach_ids and (is_piece or match.beach_id not in claimed_ids):
            beach_ids[record_id] = match.beach_id
            claimed_ids.add(match.beach_id)

    new_records = [unknown_records[key] for key in sorted(unknown_records) if key not in beach_ids]
    beach_ids |= {record.id: record.id for record in new_records if record.is_published}
    return beach_ids | _merge_pieces(record for record in new_records if not record.is_published)


def _merge_pieces(records: Iterable[NamedPoint]) -> dict[str, str]:
    index = BeachIndex([])
    beach_ids = {}
    for record in records:
        match = min(index.find_matches(record), default=None)
        if match is not None and match.distance_km <= PIECE_RADIUS_KM:
            beach_ids[record.id] = match.beach_id
        else:
            beach_ids[record.id] = record.id
            index.add_beach(record)
    return beach_ids


class BeachIndex:
    """Beaches by name key and grid cell, so a lookup's cost is independent of size."""

    def __init__(self, beaches: Iterable[NamedPoint]) -> None:
        self._beaches: dict[tuple[str, int, int], list[NamedPoint]] = defaultdict(list)
        for beach in beaches:
            self.add_beach(beach)

    def add_beach(self, beach: NamedPoint) -> None:
        keys = build_name_keys(beach.name)
        for key in keys.list_index_keys():
            self._beaches[(key, *_get_grid_cell(beach))].append(beach)

    def find_matches(self, record: NamedPoint) -> Iterator[Match]:
        if not self._beaches:
            return
        keys = build_name_keys(record.name)
        for beach in self._find_candidates(keys, record):
            distance_km = compute_distance_km(record, beach)
            # The service lists the patrolled sections of a long beach under separate ids.
            are_both_published = record.is_published and beach.is_published
            if distance_km > (PIECE_RADIUS_KM if are_both_published else keys.radius_km):
                continue
            beach_keys = build_name_keys(beach.name)
            if keys.primary == beach_keys.primary:
                yield Match(False, distance_km, beach.id)
            elif distance_km <= SIMILAR_NAME_RADIUS_KM and keys.is_similar(beach_keys):
                yield Match(True, distance_km, beach.id)

    def _find_candidates(self, keys: NameKeys, record: NamedPoint) -> set[NamedPoint]:
        row, column = _get_grid_cell(record)
        index_keys = product(
            keys.list_index_keys(),
            (row - 1, row, row + 1),
            (column - 1, column, column + 1),
        )
        return {beach for key in index_keys for beach in self._beaches.get(key, ())}


def compute_distance_km(first: NamedPoint, second: NamedPoint) -> float:
    """Return the great-circle distance by the haversine formula."""
    first_lat, second_lat = math.radians(first.lat), math.radians(second.lat)
    lng_difference = math.radians(second.lng - first.lng)
    haversine = (
        math.sin((second_lat - first_lat) / 2) ** 2
        + math.cos(first_lat) * math.cos(second_lat) * math.sin(lng_difference / 2) ** 2
    )
    return 2 * EARTH_RADIUS_KM * math.asin(math.sqrt(haversine))


def _get_grid_cell(point: NamedPoint) -> tuple[int, int]:
    return math.floor(point.lat / GRID_CELL_DEG), math.floor(point.lng / GRID_CELL_DEG)
