from sitewarden.updates.models import Comment, Update, UpdateCategory, UpdatePhoto
from tests.support.factories import save_record


async def create_update(session, site, author, *, photos=(), **overrides):
    defaults = {"category": UpdateCategory.PROGRESS, "text": "Slab poured"}
    update = Update(site_id=site.id, author_id=author.id, **defaults | overrides)
    await save_record(session, update)
    for index, photo in enumerate(photos):
        await save_record(
            session, UpdatePhoto(update_id=update.id, photo_index=index, path=photo.path)
        )
    return update


async def create_comment(session, update, author, *, text):
    return await save_record(session, Comment(update_id=update.id, author_id=author.id, text=text))


async def post_update(client, headers, site, **overrides):
    body = {"category": "safety", "text": "Guard rail missing", "photoPaths": []} | overrides
    return await client.post(f"/sites/{site.id}/updates", json=body, headers=headers)


async def post_comment(client, headers, update, **overrides):
    body = {"text": "On my way"} | overrides
    return await client.post(f"/updates/{update.id}/comments", json=body, headers=headers)
