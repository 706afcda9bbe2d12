"""Ranks the beaches and places that match a query. Each function runs one statement."""

from sqlalchemy import Select, Subquery, Text, cast, func, select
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


def select_beach_matches(scores: Subquery) -> Select[str]:
    ranked_ids = build_json_array(
        Beach.id,
        scores.c.score,
        scores.c.locality_distance,
        # A roster or a rating marks a beach that many people visit.
        Beach.roster_end_date.is_(None),
        Beach.hazard_rating.is_(None),
        Beach.search_name,
        Beach.id,
    )
    matches = build_json_object(ids=ranked_ids, bestScore=func.min(scores.c.score))
    return select(matches).join_from(scores, Beach, Beach.id == scores.c.id)


def select_place_matches(scores: Subquery) -> Select[str]:
    is_partial = scores.c.score.between(
        build_constant(MatchScore.PHRASE_IN_NAME), build_constant(MatchScore.WORDS_IN_NAME_OR_AREA)
    )
    rank = func.row_number().over(
        order_by=(
            is_partial,
            Place.is_coastal.desc(),
            scores.c.score,
            scores.c.locality_distance,
            Place.population.desc().nulls_last(),
            Place.id,
        )
    )
    # Namesakes in one state, such as Bondi and Bondi Beach, would look alike in the list.
    distinct = (
        select(Place.id, scores.c.score, rank.label("rank"))
        .ext(distinct_on(Place.search_name, Place.state))
        .join_from(scores, Place, Place.id == scores.c.id)
        .order_by(Place.search_name, Place.state, "rank")
        .subquery()
    )
    best = select(distinct).order_by(distinct.c.rank).limit(build_constant(PLACE_LIMIT)).subquery()
    match = build_json_object(place=PLACE_JSON, score=best.c.score, isCoastal=Place.is_coastal)
    return select(build_json_array(match, best.c.rank)).join_from(
        best, Place, Place.id == best.c.id
    )


def select_matches_document(beach_scores: Subquery, place_scores: Subquery) -> Select[str]:
    document = build_json_object(
        beaches=select_beach_matches(beach_scores).scalar_subquery(),
        places=select_place_matches(place_scores).scalar_subquery(),
    )
    return select(cast(document, Text))


LITERAL_STATEMENT = select_matches_document(
    select_literal_scores(Beach), select_literal_scores(Place)
)
TYPO_STATEMENT = select_matches_document(
    select_typo_scores(Beach, Beach.search_name, Beach.search_area),
    select_typo_scores(Place, Place.search_name),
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
