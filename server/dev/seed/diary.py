from datetime import timedelta
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.demo_files import load_demo_items
from dev.seed.organization import SeedContext
from sitewarden.diary.models import DiaryEntry
from sitewarden.schemas import RequestModel
from sitewarden.sites.models import Feature

DAY_COUNT = 14
SUNDAY = 7


class DemoDiaryText(RequestModel):
    weather: str
    work_done: str
    incidents: str


async def seed_diary(session: AsyncSession, context: SeedContext) -> None:
    """Adds two weeks of entries, without Sundays, to every open site that keeps a diary."""
    texts = load_demo_items("diary", DemoDiaryText)
    for site_index, site in enumerate(context.sites.values()):
        if site.closed or Feature.DIARY not in site.features:
            continue
        crew_size = sum(site in user.sites for user in context.users.values() if user.active)
        today = context.now.astimezone(ZoneInfo(site.timezone)).date()
        for age_days in range(DAY_COUNT):
            entry_date = today - timedelta(days=age_days)
            if entry_date.isoweekday() == SUNDAY:
                continue
            text = texts[(site_index + age_days) % len(texts)]
            headcount = crew_size - age_days % 3
            session.add(DiaryEntry(site=site, date=entry_date, headcount=headcount, **dict(text)))
