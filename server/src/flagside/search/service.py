from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncConnection

from flagside.places.schemas import Place
from flagside.search.beach_list import list_beaches
from flagside.search.interpretation import interpret_leading_name, interpret_query
from flagside.search.patrol_filter import PatrolFilter
from flagside.search.repository import PLACE_LIMIT, Matches, find_literal_matches, find_typo_matches
from flagside.search.schemas import SearchResults

BEACH_LIMIT = 20


async def search_catalogue(
    connection: AsyncConnection, query: str, patrol_filter: PatrolFilter | None, now: datetime
) -> SearchResults:
    """Search in at most three statements: literal matches, typos, and the beaches' list items."""
    matches = await find_matches(connection, query)
    beaches = await list_beaches(connection, matches.beaches.ids, patrol_filter, BEACH_LIMIT, now)
    return SearchResults(places=choose_places(matches), **dict(beaches))


async def find_matches(connection: AsyncConnection, query: str) -> Matches:
    """Match `query` as typed, and loosely only if that finds nothing on the coast."""
    interpretations = interpret_query(query)
    literal = await find_literal_matches(connection, interpretations)
    if literal.beaches.ids or any(match.is_coastal for match in literal.places):
        return literal
    typos = await find_typo_matches(connection, interpretations + interpret_leading_name(query))
    literal_ids = {match.place.id for match in literal.places}
    typo_places = [match for match in typos.places if match.place.id not in literal_ids]
    return Matches(beaches=typos.beaches, places=(literal.places + typo_places)[:PLACE_LIMIT])


def choose_places(matches: Matches) -> list[Place]:
    """Drop the places that would push a better beach down the screen, which lists places first.

    A coastal place leads to the beaches around it, so it stays on a tie, or if it is the best.
    """
    beach_score = matches.beaches.best_score
    return [
        match.place
        for index, match in enumerate(matches.places)
        if beach_score is None
        or match.score < beach_score
        or (match.is_coastal and (match.score == beach_score or index == 0))
    ]
