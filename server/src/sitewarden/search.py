"""Paged substring search over a table's lowercase `search_text` column.

An ordered scan finds a page of a frequent term at once, but reads every row for a rare one. The
n-gram index does the reverse. PostgreSQL cannot tell which kind a term is, so the statement scans a
bounded number of rows first, and reads the index only if they do not fill the page.
"""

from sqlalchemy import (
    ARRAY,
    Index,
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
        literal_column(INDEXED_NGRAMS.name),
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

    def select_page(rows: Subquery) -> AnySelect:
        keys = [rows.c[name] for name in key_names]
        return select(*keys).where(rows.c.is_match).order_by(*keys).limit(ROW_LIMIT)

    rows = page_keys.add_columns(is_match.label("is_match"))
    scanned_rows = rows.limit(inline_integer(MAX_SCANNED_ROW_COUNT))
    # OFFSET 0 keeps the planner from replacing the index lookup with an ordered scan.
    indexed_rows = (
        rows.where(INDEXED_NGRAMS.bool_op("@>")(TERM_NGRAMS)).order_by(None).limit(None).offset(0)
    )
    scanned_page = select_page(scanned_rows.subquery()).cte("scanned_page")
    is_page_full = select(func.count()).select_from(scanned_page).scalar_subquery() == ROW_LIMIT
    return union_all(
        select(scanned_page).where(is_page_full),
        select_page(indexed_rows.subquery()).where(~is_page_full),
    ).subquery()
