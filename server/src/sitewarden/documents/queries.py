from functools import cache
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.database import fetch_rows
from sitewarden.documents.models import ProfileDocument
from sitewarden.documents.schemas import DocumentResponse
from sitewarden.media.models import MediaFile
from sitewarden.pagination import AnySelect, Keyset, Page, PageQuery

DOCUMENT_KEYSET = Keyset(ProfileDocument.created_at, ProfileDocument.id, descending=True)

SELECT_OWN_DOCUMENTS = (
    select(ProfileDocument.__table__, MediaFile.content_type, MediaFile.size_bytes)
    .join_from(ProfileDocument, MediaFile)
    .where(ProfileDocument.user_id == bindparam("user_id"))
)
SELECT_OWN_DOCUMENT = SELECT_OWN_DOCUMENTS.where(ProfileDocument.id == bindparam("document_id"))


async def list_documents(
    session: AsyncSession, user_id: UUID, query: PageQuery
) -> Page[DocumentResponse]:
    return await DOCUMENT_KEYSET.fetch_page(
        session,
        _build_page_statement(has_cursor=bool(query.cursor)),
        query,
        parameters={"user_id": user_id},
        build_item=DocumentResponse.from_row,
    )


async def get_document(session: AsyncSession, user_id: UUID, document_id: UUID) -> DocumentResponse:
    parameters = {"user_id": user_id, "document_id": document_id}
    [row] = await fetch_rows(session, SELECT_OWN_DOCUMENT, parameters)
    return DocumentResponse.from_row(row)


@cache
def _build_page_statement(*, has_cursor: bool) -> AnySelect:
    return DOCUMENT_KEYSET.paginate_statement(SELECT_OWN_DOCUMENTS, has_cursor=has_cursor)
