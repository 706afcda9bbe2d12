"""Builds each block of a conditions response. An `entry` of None is an unconfigured endpoint."""

from dataclasses import dataclass
from datetime import datetime

from flagside.conditions.entries import CacheEntry
from flagside.conditions.repository import BeachSite
from flagside.conditions.schemas import (
    Credit,
    ErrorBlock,
    ForecastBlock,
    MissingBlock,
    SunBlock,
    SwellBlock,
    TideBlock,
    UnavailableBlock,
)
from flagside.conditions.sun import compute_sun_times
from flagside.conditions.window import ForecastWindow
from flagside.tides.assignment import compute_station_distance_km
from flagside.tides.prediction import estimate_tide, predict_station_tide
from flagside.tides.schemas import TideSource
from flagside.tides.stations import TideStation, find_station, get_station_attribution

TIDE_CONSTANTS_URL = "https://doi.org/10.17882/109129"
ESTIMATE_SOURCE = TideSource(
    kind="estimate", station_name=None, distance_km=None, datum="meanSeaLevel"
)


@dataclass(frozen=True)
class BlockBuilder:
    site: BeachSite
    window: ForecastWindow
    now: datetime
    provider_credit: Credit | None

    def build_forecast(self, entry: CacheEntry | None) -> ForecastBlock | MissingBlock:
        snapshot = entry.snapshot if entry else None
        if snapshot and (items := self.window.select_points(snapshot.data.forecast_points)):
            return ForecastBlock(
                fetched_at=snapshot.fetched_at, credit=self.provider_credit, items=items
            )
        return self._build_missing(entry)

    def build_swell(self, entry: CacheEntry | None) -> SwellBlock | MissingBlock:
        snapshot = entry.snapshot if entry else None
        if snapshot and (items := self.window.select_points(snapshot.data.swell_points)):
            return SwellBlock(
                fetched_at=snapshot.fetched_at, credit=self.provider_credit, items=items
            )
        return self._build_missing(entry)

    def build_tide(self, marine_entry: CacheEntry | None) -> TideBlock | MissingBlock:
        station = find_station(self.site.tide_station_id, self.site.tide_station_override)
        if station is None:
            return self._build_estimated_tide(marine_entry)
        return self._build_station_tide(station)

    def build_sun(self) -> SunBlock | MissingBlock:
        items = compute_sun_times(self.site.lat, self.site.lng, self.window)
        return SunBlock(fetched_at=self.now, items=items) if items else UnavailableBlock()

    def _build_station_tide(self, station: TideStation) -> TideBlock:
        prediction = predict_station_tide(station.id, self.window.start, self.window.end)
        distance_km = compute_station_distance_km(station, self.site.lat, self.site.lng)
        return TideBlock(
            fetched_at=self.now,
            credit=Credit(text=get_station_attribution(), url=TIDE_CONSTANTS_URL),
            source=TideSource(
                kind="station",
                station_name=station.name,
                distance_km=round(distance_km, 1),
                datum="chartDatum" if station.z0_source == "bom_2026" else "approximateChartDatum",
            ),
            curve=prediction.curve,
            items=prediction.events,
        )

    def _build_estimated_tide(self, entry: CacheEntry | None) -> TideBlock | MissingBlock:
        if entry and (snapshot := entry.snapshot):
            sea_levels_m = snapshot.data.sea_levels_m
            if prediction := estimate_tide(sea_levels_m, self.window.start, self.window.end):
                return TideBlock(
                    fetched_at=snapshot.fetched_at,
                    credit=self.provider_credit,
                    source=ESTIMATE_SOURCE,
                    curve=prediction.curve,
                    items=prediction.events,
                )
        return self._build_missing(entry)

    def _build_missing(self, entry: CacheEntry | None) -> MissingBlock:
        """Report data as unavailable only when a current answer of the provider lacks it."""
        if entry and (entry.has_failed or entry.is_refresh_due(self.now)):
            return ErrorBlock()
        return UnavailableBlock()
