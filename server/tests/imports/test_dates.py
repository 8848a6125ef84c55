from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

import pytest

from sitewarden.imports.dates import DateOrder, parse_date, parse_timestamp

BERLIN = ZoneInfo("Europe/Berlin")


@pytest.mark.parametrize(
    "text",
    [
        "2026-04-23",
        "2026/4/23",
        "23.4.2026",
        "4/23/2026",
        "23-Apr-26",
        "Thursday, April 23rd, 2026",
    ],
)
def test_unambiguous_date_needs_no_order(text):
    assert parse_date(text, None) == date(2026, 4, 23)


@pytest.mark.parametrize("text", ["03/04/26", "03.04.2026", "26-04-23"])
def test_ambiguous_date_needs_an_order(text):
    with pytest.raises(ValueError, match="ambiguous; pass --date-order"):
        parse_date(text, None)


@pytest.mark.parametrize(
    ("date_order", "expected_date"),
    [(DateOrder.DMY, date(2026, 4, 3)), (DateOrder.MDY, date(2026, 3, 4))],
)
def test_order_decides_an_ambiguous_date(date_order, expected_date):
    assert parse_date("03/04/26", date_order) == expected_date


def test_date_that_contradicts_the_order_is_rejected():
    with pytest.raises(ValueError, match="not a date in --date-order mdy"):
        parse_date("23/04/2026", DateOrder.MDY)


@pytest.mark.parametrize(
    "text",
    [
        "2026-04-23 17:30",
        "2026-04-23T15:30:00.000Z",
        "2026-04-23 18:30:00 +03:00",
        "23.4.2026 17.30",
        "4/23/2026 5:30:00 PM",
        "23 Apr 2026, 17:30",
    ],
)
def test_timestamp_spellings_give_the_same_instant(text):
    assert parse_timestamp(text, None, BERLIN) == datetime(2026, 4, 23, 15, 30, tzinfo=UTC)


@pytest.mark.parametrize("text", ["2026-04-23", "07:00"])
def test_timestamp_needs_both_date_and_time(text):
    with pytest.raises(ValueError, match="not a date with a time"):
        parse_timestamp(text, None, BERLIN)


@pytest.mark.parametrize("text", ["2026-03-29 02:30", "2026-10-25 02:30"])
def test_time_within_a_clock_change_needs_an_offset(text):
    with pytest.raises(ValueError, match="add its offset"):
        parse_timestamp(text, None, BERLIN)
