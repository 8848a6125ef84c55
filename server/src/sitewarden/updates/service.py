"""Creates posts and comments. Repeating a request with the same `id` changes nothing."""

from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, exists, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.errors import ConflictError
from sitewarden.media.service import lock_own_uploads
from sitewarden.realtime.events import EventName, publish_events
from sitewarden.updates.models import Comment, Update, UpdatePhoto
from sitewarden.updates.schemas import CreateCommentRequest, CreateUpdateRequest


class IdInUseError(ConflictError):
    code = "id_in_use"


async def create_update(
    session: AsyncSession, request: CreateUpdateRequest, *, site_id: UUID, author_id: UUID
) -> UUID:
    update_id = request.id or uuid4()
    statement = insert(Update).values(
        id=update_id,
        site_id=site_id,
        author_id=author_id,
        category=request.category,
        text=request.text,
    )
    # A concurrent insert of the same id blocks this one until its transaction ends.
    if not await session.scalar(statement.on_conflict_do_nothing().returning(Update.id)):
        await _assert_repeated_request(
            session,
            Update.id == update_id,
            Update.site_id == site_id,
            Update.author_id == author_id,
        )
        return update_id

    await lock_own_uploads(session, author_id, request.photo_paths, images_only=True)
    session.add_all(
        UpdatePhoto(update_id=update_id, photo_index=photo_index, path=path)
        for photo_index, path in enumerate(request.photo_paths)
    )
    await publish_events(session, EventName.UPDATE_NEW, [update_id])
    return update_id


async def create_comment(
    session: AsyncSession, request: CreateCommentRequest, *, update_id: UUID, author_id: UUID
) -> UUID:
    comment_id = request.id or uuid4()
    statement = insert(Comment).values(
        id=comment_id, update_id=update_id, author_id=author_id, text=request.text
    )
    if not await session.scalar(statement.on_conflict_do_nothing().returning(Comment.id)):
        await _assert_repeated_request(
            session,
            Comment.id == comment_id,
            Comment.update_id == update_id,
            Comment.author_id == author_id,
        )
        return comment_id

    await session.execute(
        update(Update).where(Update.id == update_id).values(comment_count=Update.comment_count + 1)
    )
    await publish_events(session, EventName.COMMENT_NEW, [comment_id])
    return comment_id


async def _assert_repeated_request(session: AsyncSession, *conditions: ColumnElement[bool]) -> None:
    """Raises unless the record that holds the request's id satisfies `conditions`."""
    if not await session.scalar(select(exists().where(*conditions))):
        raise IdInUseError("id belongs to a record with another author or parent.")
