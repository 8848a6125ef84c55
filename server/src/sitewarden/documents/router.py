from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from sitewarden.auth.dependencies import CurrentCaller
from sitewarden.dependencies import AppSettings, DatabaseSession
from sitewarden.documents import queries, service
from sitewarden.documents.schemas import CreateDocumentRequest, DocumentResponse
from sitewarden.pagination import Page, PageQuery

router = APIRouter(tags=["documents"])


@router.get("/me/documents")
async def list_documents(
    query: Annotated[PageQuery, Query()], session: DatabaseSession, caller: CurrentCaller
) -> Page[DocumentResponse]:
    return await queries.list_documents(session, caller.id, query)


@router.post("/me/documents", status_code=HTTPStatus.CREATED)
async def create_document(
    body: CreateDocumentRequest, session: DatabaseSession, caller: CurrentCaller
) -> DocumentResponse:
    document_id = await service.create_document(session, caller.id, body)
    return await queries.get_document(session, caller.id, document_id)


@router.delete("/me/documents/{document_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_document(
    document_id: UUID, session: DatabaseSession, settings: AppSettings, caller: CurrentCaller
) -> None:
    await service.delete_document(session, settings, caller.id, document_id)
