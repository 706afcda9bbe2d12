"""SQL that scores rows against a query's interpretations. A lower score is a better match."""

from enum import IntEnum
from typing import Any

from sqlalchemy import (
    CTE,
    ColumnElement,
    Select,
    Subquery,
    Text,
    and_,
    bindparam,
    case,
    func,
    literal_column,
    or_,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import aliased

from flagside.beaches.models import Beach
from flagside.places.models import Place
from flagside.search.interpretation import Interpretation
from flagside.sql import Expression, build_constant, build_distance, build_radius_filter

# Far enough for "cronulla sydney" and "coolangatta gold coast".
LOCALITY_RADIUS_KM = 50
# Two letters start a word of too many names, so they match only the start of a name.
MIN_LENGTH_FOR_LATER_WORDS = 3
MIN_LENGTH_FOR_TWO_EDITS = 5
MAX_LEVENSHTEIN_LENGTH = 255

SearchableModel = type[Beach] | type[Place]
RANKING_COLUMNS: dict[SearchableModel, tuple[Expression, ...]] = {
    Beach: (Beach.search_name, Beach.state, Beach.roster_end_date, Beach.hazard_rating),
    Place: (Place.search_name, Place.state, Place.is_coastal, Place.population),
}


class MatchScore(IntEnum):
    EXACT = 0
    PREFIX = 1
    EXACT_NEAR_LOCALITY = 2
    PHRASE_IN_NAME = 3
    WORDS_IN_NAME_OR_AREA = 4
    # The edit distance is added to it, and 1 more if only the area is that close.
    TYPO = 5


def build_interpretation_parameters(
    interpretations: list[Interpretation],
) -> dict[str, list[str | None]]:
    return {
        "names": [item.name for item in interpretations],
        "states": [item.state for item in interpretations],
        "localities": [item.locality for item in interpretations],
        "text_queries": [build_text_query(item.name) for item in interpretations],
    }


def build_text_query(name: str) -> str:
    """Build a tsquery: each word of `name` starts a word, or all of them joined start one."""
    words = name.split()
    return " & ".join(f"{word}:*" for word in words) + f" | {''.join(words)}:*"


def remove_spaces(text: Expression) -> ColumnElement[str]:
    return func.replace(text, literal_column("' '"), literal_column("''"), type_=Text)


def select_interpretations() -> CTE:
    """One row for each interpretation and position of its locality. An unknown one has none."""
    names = ("names", "states", "localities", "text_queries")
    given = (
        func.unnest(*(bindparam(name, type_=ARRAY(Text)) for name in names))
        .table_valued("name", "state", "locality", "text_query")
        .render_derived()
    )
    locality = aliased(Place, name="locality")
    is_locality = and_(locality.search_name == func.unaccent(given.c.locality), locality.is_coastal)
    text_query = func.to_tsquery(literal_column("'simple'"), func.unaccent(given.c.text_query))
    return (
        select(
            func.unaccent(given.c.name, type_=Text).label("name"),
            given.c.state,
            text_query.label("text_query"),
            func.geography(locality.location).label("origin"),
        )
        .outerjoin_from(given, locality, is_locality)
        .where(or_(given.c.locality.is_(None), locality.id.is_not(None)))
        .cte("interpretation")
        .prefix_with("MATERIALIZED")
    )


INTERPRETATION = select_interpretations()
QUERY = INTERPRETATION.c


def select_scores(
    model: SearchableModel, score: Expression, *filters: ColumnElement[bool]
) -> Select[*tuple[Any, ...]]:
    """Select the best `score` of each row that passes `filters` under any interpretation."""
    is_in_state = or_(QUERY.state.is_(None), model.state == QUERY.state)
    is_near_locality = or_(
        QUERY.origin.is_(None),
        build_radius_filter(model.location, QUERY.origin, LOCALITY_RADIUS_KM),
    )
    return (
        select(
            model.id,
            *RANKING_COLUMNS[model],
            func.min(score).label("score"),
            func.min(build_distance(model.location, QUERY.origin)).label("locality_distance"),
        )
        .join_from(INTERPRETATION, model, and_(*filters))
        .where(is_in_state, is_near_locality)
        .group_by(model.id)
    )


def select_literal_scores(model: SearchableModel) -> Subquery:
    space = literal_column("' '", Text)
    joined_name, joined_query = remove_spaces(model.search_name), remove_spaces(QUERY.name)
    has_phrase = func.strpos(model.search_name, space + QUERY.name) > build_constant(0)
    is_prefix = func.starts_with(joined_name, joined_query)
    score = case(
        (QUERY.origin.is_not(None), build_constant(MatchScore.EXACT_NEAR_LOCALITY)),
        (joined_name == joined_query, build_constant(MatchScore.EXACT)),
        (is_prefix, build_constant(MatchScore.PREFIX)),
        (has_phrase, build_constant(MatchScore.PHRASE_IN_NAME)),
        else_=build_constant(MatchScore.WORDS_IN_NAME_OR_AREA),
    )
    return select_scores(
        model,
        score,
        model.search_vector.bool_op("@@")(QUERY.text_query),
        or_(QUERY.origin.is_(None), joined_name == joined_query),
        or_(func.length(QUERY.name) >= build_constant(MIN_LENGTH_FOR_LATER_WORDS), is_prefix),
    ).subquery()


def build_edit_distance(column: Expression) -> ColumnElement[int]:
    max_length = build_constant(MAX_LEVENSHTEIN_LENGTH)
    return func.levenshtein(
        func.left(remove_spaces(column), max_length),
        func.left(remove_spaces(QUERY.name), max_length),
    )


def select_typo_scores(model: SearchableModel, *other_columns: Expression) -> Subquery:
    """Score the rows whose name, or one of `other_columns`, is one or two edits from the query."""
    columns = (model.search_name, *other_columns)
    edit_distance = func.least(*(build_edit_distance(column) for column in columns))
    max_edit_distance = case(
        (func.length(QUERY.name) < build_constant(MIN_LENGTH_FOR_TWO_EDITS), build_constant(1)),
        else_=build_constant(2),
    )
    return select_scores(
        model,
        build_constant(MatchScore.TYPO)
        + func.least(build_edit_distance(model.search_name), edit_distance + build_constant(1)),
        # pg_trgm's similarity operator narrows the rows through the trigram indexes.
        or_(*(column.bool_op("%")(QUERY.name) for column in columns)),
        edit_distance <= max_edit_distance,
    ).subquery()
