"""Rebuild imports/data/inland.wkt from Natural Earth's 1:10m land polygons.

Usage: python scripts/extract_inland_outline.py ne_10m_land.geojson DATABASE_URL

The database only lends PostGIS functions; nothing is written to it.
"""

import asyncio
import json
import sys
from pathlib import Path

import asyncpg

OUTPUT_PATH = Path(__file__).parents[1] / "src/flagside/imports/data/inland.wkt"
INLAND_DISTANCE_M = 20_000
TOLERANCE_M = 3_000

# EPSG:3577 (Australian Albers) is in metres.
OUTLINE_QUERY = """
WITH land AS (
    SELECT (ST_Dump(ST_GeomFromGeoJSON(geometry))).geom
    FROM unnest($1::text[]) AS geometry
), inland AS (
    SELECT ST_Buffer(ST_Transform(ST_MakePolygon(ST_ExteriorRing(geom)), 3577), -$2::float)
        AS geom
    FROM land
    WHERE geom @ ST_MakeEnvelope(112, -44, 154, -10, 4326)
)
SELECT ST_AsText(ST_Transform(ST_Segmentize(ST_Simplify(ST_Union(geom), $3), 1e5), 4326), 2)
FROM inland
"""


async def write_inland_outline(land_geojson: bytes, database_url: str) -> None:
    features = json.loads(land_geojson)["features"]
    geometries = [json.dumps(feature["geometry"]) for feature in features]
    connection = await asyncpg.connect(database_url)
    try:
        outline = await connection.fetchval(
            OUTLINE_QUERY, geometries, INLAND_DISTANCE_M, TOLERANCE_M
        )
    finally:
        await connection.close()
    OUTPUT_PATH.write_text(f"{outline}\n")


if __name__ == "__main__":
    asyncio.run(write_inland_outline(Path(sys.argv[1]).read_bytes(), sys.argv[2]))
