"""Paged substring search over a table's lowercase `search_text` column.

An ordered scan finds a page of a frequent term at once, but reads every row for a rare one. The
n-gram index does the reverse. PostgreSQL cannot tell which kind a term is, so the statement takes
the first of these that yields the page: a bounded scan, a bounded index lookup, and a full scan.
"""

from sqlalchemy import (
    ARRAY,
    CTE,
    Index,
    ScalarSelect,
    Subquery,
    Text,
    bindparam,
    func,
    literal_column,
    select,
    union_all,
)
from sqlalchemy.orm import InstrumentedAttribute

from sitewarden.database import inline_integer
from sitewarden.pagination import ROW_LIMIT, AnySelect

MAX_SCANNED_ROW_COUNT = 750
MAX_INDEXED_ROW_COUNT = 10_000
NGRAM_LENGTH = 3

# The substrings of 1 to NGRAM_LENGTH characters.
INDEXED_NGRAMS = literal_column("list_ngrams(search_text, 1)", ARRAY(Text))

# As a subquery, the term is lowercased once instead of once per row.
TERM = select(func.lower(bindparam("search", type_=Text))).scalar_subquery()
# Overlapping n-grams would triple the index lookups, and exclude few more rows.
TERM_NGRAMS = func.array(
    select(
        func.substr(TERM, func.generate_series(1, func.length(TERM), NGRAM_LENGTH), NGRAM_LENGTH)
    ).scalar_subquery()
)


def build_search_index(name: str) -> Index:
    return Index(
        name,
        INDEXED_NGRAMS,
        postgresql_using="gin",
        # Every search scans the pending list, whose default size is 4,096 kB.
        postgresql_with={"gin_pending_list_limit": 128},
    )


def select_matches(page_keys: AnySelect, search_text: InstrumentedAttribute[str]) -> Subquery:
    """Restricts `page_keys` to the rows whose `search_text` contains the parameter `search`.

    `page_keys` is a paginated statement that selects the columns of an ascending keyset.
    """
    key_names = page_keys.selected_columns.keys()
    is_match = func.strpos(search_text, TERM) > 0

    def select_page(rows: Subquery | CTE) -> AnySelect:
        keys = [rows.c[name] for name in key_names]
        return select(*keys).where(rows.c.is_match).order_by(*keys).limit(ROW_LIMIT)

    rows = page_keys.add_columns(is_match.label("is_match"))
    scanned_rows = rows.limit(inline_integer(MAX_SCANNED_ROW_COUNT))
    indexed_rows = (
        rows.where(INDEXED_NGRAMS.bool_op("@>")(TERM_NGRAMS))
        .order_by(None)
        .limit(inline_integer(MAX_INDEXED_ROW_COUNT))
        .cte("indexed_rows")
    )
    # The condition applies before the limit, so this scan goes on until it finds a page.
    matching_rows = scanned_rows.where(is_match).subquery()
    scanned_page = select_page(scanned_rows.subquery()).cte("scanned_page")
    is_page_full = _count_rows(scanned_page) == ROW_LIMIT
    is_index_exhausted = _count_rows(indexed_rows) < MAX_INDEXED_ROW_COUNT
    return union_all(
        select(scanned_page).where(is_page_full),
        select_page(indexed_rows).where(~is_page_full, is_index_exhausted),
        select_page(matching_rows).where(~is_page_full, ~is_index_exhausted),
    ).subquery()


def _count_rows(rows: CTE) -> ScalarSelect[int]:
    return select(func.count()).select_from(rows).scalar_subquery()
