"""Substring search over name, asset tag and serial number.

An ordered scan finds a page of a common term at once, but reads every device for a rare one. The
n-gram index does the reverse. PostgreSQL cannot tell which kind a term is, so the statement scans
a bounded number of devices first and reads the index only if they do not fill the page.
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

SCAN_LIMIT = 2000

# list_ngrams(text, min_length) returns the substrings of min_length to 3 characters.
TERM_NGRAMS = func.list_ngrams(SEARCH_TERM, func.least(func.length(SEARCH_TERM), 3))
HAS_TERM_NGRAMS = SEARCH_NGRAMS.bool_op("@>")(TERM_NGRAMS)


def select_matching_keys(candidates: AnySelect) -> CompoundSelect[str]:
    """Selects the first page of `candidates` that contain the parameter `search`.

    `candidates` selects `asset_tag_key` in ascending order.
    """
    scanned = candidates.add_columns(Device.search_text).limit(SCAN_LIMIT).subquery()
    scanned_matches = (
        select(scanned.c.asset_tag_key)
        .where(func.strpos(scanned.c.search_text, SEARCH_TERM) > 0)
        .order_by(scanned.c.asset_tag_key)
        .limit(ROW_LIMIT)
        .cte("scanned_matches")
    )
    is_page_full = select(func.count()).select_from(scanned_matches).scalar_subquery() == ROW_LIMIT

    indexed_matches = (
        candidates.order_by(None)
        .limit(None)
        .where(HAS_TERM_NGRAMS, func.strpos(Device.search_text, SEARCH_TERM) > 0)
        .cte("indexed_matches")
        .prefix_with("MATERIALIZED")
    )
    return union_all(
        select(scanned_matches).where(is_page_full),
        select(indexed_matches)
        .where(~is_page_full)
        .order_by(indexed_matches.c.asset_tag_key)
        .limit(ROW_LIMIT),
    )
