import sys

import pytest
from hypothesis import given, strategies
from sqlalchemy import func, select

from flagside.search.normalisation import normalise_name, split_words


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("St. Kilda Beach", "saint kilda"),
        ("Gordon’s Bay", "gordons bay"),
        ("Brighton-le-Sands", "brighton le sands"),
        ("  CAFÉ  Cove ", "cafe cove"),
        ("90 Mile Beach", "ninety mile"),
        ("The Beach", "the beach"),
        ("%_", ""),
    ],
)
def test_normalise_name_returns_the_normal_form(name, expected):
    assert normalise_name(name) == expected


@given(strategies.text())
def test_normalise_name_is_idempotent(name):
    assert normalise_name(normalise_name(name)) == normalise_name(name)


async def test_no_word_contains_a_tsquery_operator_after_unaccent(database):
    every_character = " ".join(map(chr, range(sys.maxunicode + 1)))
    words = "".join(split_words(every_character))

    async with database.connect() as connection:
        unaccented = await connection.scalar(select(func.unaccent(words)))

    assert set(unaccented).isdisjoint("&|!():*<>'\\ ")
