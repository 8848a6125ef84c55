from datetime import timedelta
from io import BytesIO

from sqlalchemy.ext.asyncio import AsyncSession

from dev.paths import DEMO_DATA_DIRECTORY
from dev.seed.demo_files import load_demo_items
from dev.seed.media import store_media
from dev.seed.organization import SeedContext
from sitewarden.schemas import RequestModel
from sitewarden.updates.models import Comment, Update, UpdateCategory, UpdatePhoto

COMMENT_INTERVAL = timedelta(minutes=9)


class DemoComment(RequestModel):
    author_external_id: str
    text: str


class DemoUpdate(RequestModel):
    site_external_id: str
    author_external_id: str
    age_minutes: int
    category: UpdateCategory
    text: str
    photos: list[str]
    comments: list[DemoComment]


async def seed_updates(session: AsyncSession, context: SeedContext) -> None:
    for item in load_demo_items("updates", DemoUpdate):
        update = Update(
            site_id=context.sites[item.site_external_id].id,
            author_id=context.users[item.author_external_id].id,
            category=item.category,
            text=item.text,
            comment_count=len(item.comments),
            created_at=context.now - timedelta(minutes=item.age_minutes),
        )
        session.add(update)
        await session.flush()

        for photo_index, file_name in enumerate(item.photos):
            source = BytesIO((DEMO_DATA_DIRECTORY / "photos" / file_name).read_bytes())
            photo = await store_media(session, context.settings, update.author_id, source)
            session.add(UpdatePhoto(update_id=update.id, photo_index=photo_index, path=photo.path))
        session.add_all(
            Comment(
                update_id=update.id,
                author_id=context.users[comment.author_external_id].id,
                text=comment.text,
                created_at=update.created_at + COMMENT_INTERVAL * comment_number,
            )
            for comment_number, comment in enumerate(item.comments, start=1)
        )
