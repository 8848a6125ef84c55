"""Seeds five weeks of shifts, and a crew that is clocked in now."""

from calendar import FRIDAY, MONDAY
from collections.abc import Iterator
from datetime import date, datetime, time, timedelta
from random import Random
from typing import NamedTuple
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.organization import TEST_LOGINS, SeedContext
from sitewarden.sites.models import Feature
from sitewarden.timesheets.schemas import TimesheetItem
from sitewarden.timesheets.service import upsert_timesheets
from sitewarden.users.models import User

HISTORY_DAY_COUNT = 35
ATTENDANCE_RATE = 0.65
MIN_REST_DURATION = timedelta(hours=8)
# This site has people clocked in at any hour; the other sites only during the day shift.
MAIN_SITE_ID = "harbour-point"


class Shift(NamedTuple):
    site_external_id: str
    start_time: time
    duration: timedelta
    break_minutes: int


# 07:00 to 17:30 with a 30-minute break: 10.00 hours, of which 2.00 are overtime.
OVERTIME_SHIFT = Shift(MAIN_SITE_ID, time(7), timedelta(hours=10.5), 30)
NIGHT_SHIFT = Shift(MAIN_SITE_ID, time(22), timedelta(hours=8), 30)
WEEKLY_SHIFTS = {("wanda.rebar", MONDAY): OVERTIME_SHIFT, ("wanda.rebar", FRIDAY): NIGHT_SHIFT}


async def seed_timesheets(session: AsyncSession, context: SeedContext) -> None:
    now = context.now.astimezone(ZoneInfo(context.sites[MAIN_SITE_ID].timezone))
    users = [user for user in context.users.values() if user.active and _list_site_ids(user)]
    await upsert_timesheets(session, [item for user in users for item in _build_items(user, now)])


def _build_items(user: User, now: datetime) -> Iterator[TimesheetItem]:
    random = Random(user.external_id)
    current_item = _build_current_item(user, now, random)
    if current_item:
        yield current_item

    max_clock_out = current_item.clock_in - MIN_REST_DURATION if current_item else now
    for work_date in _list_work_dates(now.date()):
        weekly_shift = WEEKLY_SHIFTS.get((user.external_id, work_date.weekday()))
        shift = weekly_shift or _build_day_shift(user, random)
        clock_in = datetime.combine(work_date, shift.start_time, now.tzinfo)
        # OVERTIME_SHIFT is seeded before it has ended, so that the current week always holds it.
        if shift is OVERTIME_SHIFT or clock_in + shift.duration <= max_clock_out:
            yield TimesheetItem(
                external_id=f"{user.external_id}-{work_date}",
                user_external_id=user.external_id,
                site_external_id=shift.site_external_id,
                clock_in=clock_in,
                clock_out=clock_in + shift.duration,
                break_minutes=shift.break_minutes,
            )


def _build_current_item(user: User, now: datetime, random: Random) -> TimesheetItem | None:
    site_ids = _list_site_ids(user)
    site_id = MAIN_SITE_ID if MAIN_SITE_ID in site_ids else site_ids[0]
    is_day_shift = now.weekday() <= FRIDAY and 7 <= now.hour < 17
    is_site_staffed = is_day_shift or site_id == MAIN_SITE_ID
    is_attending = user.email in TEST_LOGINS or random.random() < ATTENDANCE_RATE
    has_overtime_shift = WEEKLY_SHIFTS.get((user.external_id, now.weekday())) is OVERTIME_SHIFT
    if not is_site_staffed or not is_attending or has_overtime_shift:
        return None

    shift_start = now.replace(hour=7) if is_day_shift else now - timedelta(hours=2)
    return TimesheetItem(
        external_id=f"{user.external_id}-current",
        user_external_id=user.external_id,
        site_external_id=site_id,
        clock_in=shift_start.replace(minute=0) - timedelta(minutes=random.randrange(20)),
        break_minutes=0,
    )


def _build_day_shift(user: User, random: Random) -> Shift:
    return Shift(
        site_external_id=random.choice(_list_site_ids(user)),
        start_time=random.choice([time(6, 45), time(6, 56), time(7), time(7, 4)]),
        duration=timedelta(hours=random.choice([8, 8.5, 8.5, 8.5, 9, 9.5])),
        break_minutes=random.choice([30, 30, 45]),
    )


def _list_work_dates(today: date) -> list[date]:
    dates = (today - timedelta(days=age_days) for age_days in range(HISTORY_DAY_COUNT))
    return [work_date for work_date in dates if work_date.weekday() <= FRIDAY]


def _list_site_ids(user: User) -> list[str]:
    """Returns the external ids of the user's sites that keep timesheets."""
    return sorted(site.external_id for site in user.sites if Feature.TIMESHEETS in site.features)
