from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.config import Settings
from sitewarden.documents.models import ProfileDocument
from sitewarden.documents.schemas import CreateDocumentRequest
from sitewarden.errors import NotFoundError
from sitewarden.media.service import delete_unreferenced_media, lock_own_uploads


async def create_document(
    session: AsyncSession, user_id: UUID, request: CreateDocumentRequest
) -> UUID:
    """A file has one document, so a retry after a lost response updates the stored one."""
    await lock_own_uploads(session, user_id, [request.path])
    statement = (
        insert(ProfileDocument)
        .values(user_id=user_id, **request.model_dump())
        .on_conflict_do_update(index_elements=["path"], set_=request.model_dump(exclude={"path"}))
        .returning(ProfileDocument.id)
    )
    return (await session.execute(statement)).scalar_one()


async def delete_document(
    session: AsyncSession, settings: Settings, user_id: UUID, document_id: UUID
) -> None:
    path = await session.scalar(
        delete(ProfileDocument)
        .where(ProfileDocument.id == document_id, ProfileDocument.user_id == user_id)
        .returning(ProfileDocument.path)
    )
    if path is None:
        raise NotFoundError(f"Document {document_id} is not one of the caller's documents.")
    await delete_unreferenced_media(session, settings, [path])
