"""The column types and indexes that make a table searchable."""

from typing import Any

from sqlalchemy import BindParameter, ColumnElement, Computed, Index, Text, TypeDecorator, func
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import MappedColumn, mapped_column


class UnaccentedText(TypeDecorator[str]):
    """Text that passes through `unaccent`, which folds letters such as ø and ŋ to ASCII."""

    impl = Text
    cache_ok = True

    def bind_expression(self, bindparam: BindParameter[str]) -> ColumnElement[str]:
        return func.unaccent(bindparam)


def build_search_vector_column(words_sql: str) -> MappedColumn[Any]:
    """Hold the words of `words_sql`, and `search_name` without spaces as one more word."""
    vector_sql = f"to_tsvector('simple', replace(search_name, ' ', '') || ' ' || {words_sql})"
    return mapped_column(TSVECTOR, Computed(vector_sql, persisted=True), nullable=False)


def build_gin_index(table: str, column: str, operator_class: str = "gin_trgm_ops") -> Index:
    """After a bulk write, `flush_search_indexes` must empty this index's pending list."""
    return Index(
        f"ix_{table}_{column}",
        column,
        postgresql_using="gin",
        postgresql_ops={column: operator_class},
    )
