"""Substring search over name, asset tag and serial number.

An ordered scan finds a page of a common term at once, but reads every device for a rare one. The
n-gram index does the reverse. PostgreSQL cannot tell which kind a term is, so the statement reads
a bounded number of matches from the index first, and scans only if it reaches that bound.
"""

from sqlalchemy import (
    CompoundSelect,
    func,
    select,
    union_all,
)

from sitewarden.database import SEARCH_TERM
from sitewarden.devices.models import SEARCH_NGRAMS, Device
from sitewarden.pagination import ROW_LIMIT, AnySelect

INDEX_MATCH_LIMIT = 300

# list_ngrams(text, min_length) returns the substrings of min_length to 3 characters.
TERM_NGRAMS = func.list_ngrams(SEARCH_TERM, func.least(func.length(SEARCH_TERM), 3))
HAS_TERM_NGRAMS = SEARCH_NGRAMS.bool_op("@>")(TERM_NGRAMS)


def select_matching_keys(candidates: AnySelect) -> CompoundSelect[str]:
    """Selects the first page of `candidates` that contain the parameter `search`.

    `candidates` selects `asset_tag_key` in ascending order.
    """
    matches = candidates.where(func.strpos(Device.search_text, SEARCH_TERM) > 0)
    indexed_matches = (
        matches.where(HAS_TERM_NGRAMS)
        .order_by(None)
        .limit(INDEX_MATCH_LIMIT)
        .cte("indexed_matches")
    )
    indexed_count = select(func.count()).select_from(indexed_matches).scalar_subquery()
    return union_all(
        matches.where(indexed_count == INDEX_MATCH_LIMIT),
        select(indexed_matches)
        .where(indexed_count < INDEX_MATCH_LIMIT)
        .order_by(indexed_matches.c.asset_tag_key)
        .limit(ROW_LIMIT),
    )
