"""Ranks the beaches and places that match a query. Each function runs one statement."""

from sqlalchemy import CTE, Select, Subquery, Text, cast, func, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncConnection

from flagside.beaches.models import Beach
from flagside.places import schemas as place_schemas
from flagside.places.models import Place
from flagside.places.repository import PLACE_JSON
from flagside.schemas import Schema
from flagside.search.interpretation import Interpretation
from flagside.search.scoring import (
    MatchScore,
    build_interpretation_parameters,
    select_literal_scores,
    select_typo_scores,
)
from flagside.sql import build_constant, build_json_array, build_json_object

PLACE_LIMIT = 3


class PlaceMatch(Schema):
    place: place_schemas.Place
    score: int
    is_coastal: bool


class BeachMatches(Schema):
    ids: list[str]
    best_score: int | None


class Matches(Schema):
    """Every matching beach and the best `PLACE_LIMIT` places, both best first."""

    beaches: BeachMatches
    places: list[PlaceMatch]


def select_best_places(scores: Subquery) -> CTE:
    is_partial = scores.c.score.between(
        build_constant(MatchScore.PHRASE_IN_NAME), build_constant(MatchScore.WORDS_IN_NAME_OR_AREA)
    )
    rank = func.row_number().over(
        order_by=(
            is_partial,
            scores.c.is_coastal.desc(),
            scores.c.score,
            scores.c.locality_distance,
            scores.c.population.desc().nulls_last(),
            scores.c.id,
        )
    )
    # Namesakes in one state, such as Bondi and Bondi Beach, would look alike in the list.
    distinct = (
        select(scores.c.id, scores.c.state, scores.c.score, rank.label("rank"))
        .ext(distinct_on(scores.c.search_name, scores.c.state))
        .order_by(scores.c.search_name, scores.c.state, "rank")
        .subquery()
    )
    limit = build_constant(PLACE_LIMIT)
    return select(distinct).order_by(distinct.c.rank).limit(limit).cte("best_place")


def select_place_matches(places: CTE) -> Select[str]:
    match = build_json_object(place=PLACE_JSON, score=places.c.score, isCoastal=Place.is_coastal)
    return select(build_json_array(match, places.c.rank)).join_from(
        places, Place, Place.id == places.c.id
    )


def select_beach_matches(scores: Subquery, places: CTE) -> Select[str]:
    first_place_state = select(places.c.state).where(places.c.rank == build_constant(1))
    ranked_ids = build_json_array(
        scores.c.id,
        scores.c.score,
        scores.c.locality_distance,
        # Beaches have no popularity figure. A roster, a rating and a well-known namesake town
        # each suggest the one that most people mean.
        scores.c.roster_end_date.is_(None),
        scores.c.hazard_rating.is_(None),
        scores.c.state != first_place_state.scalar_subquery(),
        scores.c.search_name,
        scores.c.id,
    )
    return select(build_json_object(ids=ranked_ids, bestScore=func.min(scores.c.score)))


def select_matches_document(beach_scores: Subquery, place_scores: Subquery) -> Select[str]:
    places = select_best_places(place_scores)
    document = build_json_object(
        beaches=select_beach_matches(beach_scores, places).scalar_subquery(),
        places=select_place_matches(places).scalar_subquery(),
    )
    return select(cast(document, Text))


LITERAL_STATEMENT = select_matches_document(
    select_literal_scores(Beach), select_literal_scores(Place)
)
TYPO_STATEMENT = select_matches_document(
    select_typo_scores(Beach, Beach.search_area),
    select_typo_scores(Place),
)


async def find_literal_matches(
    connection: AsyncConnection, interpretations: list[Interpretation]
) -> Matches:
    parameters = build_interpretation_parameters(interpretations)
    result = await connection.execute(LITERAL_STATEMENT, parameters)
    return Matches.model_validate_json(result.scalar_one())


async def find_typo_matches(
    connection: AsyncConnection, interpretations: list[Interpretation]
) -> Matches:
    parameters = build_interpretation_parameters(interpretations)
    result = await connection.execute(TYPO_STATEMENT, parameters)
    return Matches.model_validate_json(result.scalar_one())
