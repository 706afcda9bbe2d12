from collections.abc import Sequence
from importlib.resources import files

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncConnection

OUTLINE_FILE = files("flagside.imports") / "data" / "inland.wkt"

INLAND_STATEMENT = text("""
    SELECT ST_Contains(ST_GeomFromText(:outline), ST_MakePoint(lng, lat))
    FROM unnest(CAST(:lats AS float8[]), CAST(:lngs AS float8[]))
        WITH ORDINALITY AS points (lat, lng, ordinal)
    ORDER BY ordinal
""")


async def classify_inland(
    connection: AsyncConnection, positions: Sequence[tuple[float | None, float | None]]
) -> list[bool]:
    """Return, for each (lat, lng), whether it is more than about 20 km from the sea."""
    parameters = {
        "outline": OUTLINE_FILE.read_text(encoding="ascii").strip(),
        "lats": [lat for lat, _ in positions],
        "lngs": [lng for _, lng in positions],
    }
    return list(await connection.scalars(INLAND_STATEMENT, parameters))
