"""Decides when two records describe the same real beach."""

import math
from collections import defaultdict
from collections.abc import Iterable, Iterator, Mapping, Sequence
from dataclasses import dataclass
from itertools import product

from flagside.beaches.name_keys import MAX_SIMILAR_NAME_RADIUS_KM, build_name_keys
from flagside.geometry import compute_distance_km

PIECE_RADIUS_KM = 2.5

# Each cell is wider than the largest radius of its kind at every Australian latitude.
EQUAL_NAME_CELL_DEG = 0.2
SIMILAR_NAME_CELL_DEG = 0.03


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


class KeyedGrid:
    """Beaches by key and grid cell, so that a lookup reads only neighbours that share a key."""

    def __init__(self, cell_deg: float) -> None:
        self._cell_deg = cell_deg
        self._beaches: dict[tuple[str, int, int], list[NamedPoint]] = defaultdict(list)

    def add_beach(self, keys: Iterable[str], beach: NamedPoint) -> None:
        row, column = self._get_cell(beach)
        for key in keys:
            self._beaches[key, row, column].append(beach)

    def find_neighbours(self, keys: Iterable[str], point: NamedPoint) -> set[NamedPoint]:
        row, column = self._get_cell(point)
        cells = product(keys, (row - 1, row, row + 1), (column - 1, column, column + 1))
        return {beach for cell in cells for beach in self._beaches.get(cell, ())}

    def _get_cell(self, point: NamedPoint) -> tuple[int, int]:
        return math.floor(point.lat / self._cell_deg), math.floor(point.lng / self._cell_deg)


class BeachIndex:
    def __init__(self, beaches: Iterable[NamedPoint]) -> None:
        self._equal_name_grid = KeyedGrid(EQUAL_NAME_CELL_DEG)
        self._similar_name_grid = KeyedGrid(SIMILAR_NAME_CELL_DEG)
        for beach in beaches:
            self.add_beach(beach)

    def add_beach(self, beach: NamedPoint) -> None:
        keys = build_name_keys(beach.name)
        self._equal_name_grid.add_beach([keys.primary], beach)
        self._similar_name_grid.add_beach(keys.list_similarity_keys(), beach)

    def find_matches(self, record: NamedPoint) -> Iterator[Match]:
        keys = build_name_keys(record.name)
        position = (record.lat, record.lng)
        namesakes = self._equal_name_grid.find_neighbours([keys.primary], record)
        for beach in namesakes:
            distance_km = compute_distance_km(position, (beach.lat, beach.lng))
            # The service lists the patrolled sections of a long beach under separate ids.
            is_section = (
                record.is_published and beach.is_published and distance_km > PIECE_RADIUS_KM
            )
            if distance_km <= keys.radius_km and not is_section:
                yield Match(False, distance_km, beach.id)

        neighbours = self._similar_name_grid.find_neighbours(keys.list_similarity_keys(), record)
        for beach in neighbours - namesakes:
            distance_km = compute_distance_km(position, (beach.lat, beach.lng))
            is_in_range = distance_km <= MAX_SIMILAR_NAME_RADIUS_KM
            if is_in_range and keys.is_similar(build_name_keys(beach.name), distance_km):
                yield Match(True, distance_km, beach.id)
