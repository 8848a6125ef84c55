from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from sitewarden.access.service import authorize_site
from sitewarden.access.table import Permission
from sitewarden.auth.dependencies import CurrentCaller
from sitewarden.dependencies import DatabaseSession
from sitewarden.pagination import Page, PageQuery
from sitewarden.updates import queries, service
from sitewarden.updates.schemas import (
    CommentPayload,
    CommentResponse,
    CreateCommentRequest,
    CreateUpdateRequest,
    UpdateResponse,
)

router = APIRouter(tags=["updates"])


@router.get("/sites/{site_id}/updates")
async def list_updates(
    site_id: UUID,
    query: Annotated[PageQuery, Query()],
    session: DatabaseSession,
    caller: CurrentCaller,
) -> Page[UpdateResponse]:
    await authorize_site(session, caller, site_id, Permission.USE_UPDATES)
    return await queries.list_updates(session, site_id, query)


@router.post("/sites/{site_id}/updates", status_code=HTTPStatus.CREATED)
async def create_update(
    site_id: UUID, body: CreateUpdateRequest, session: DatabaseSession, caller: CurrentCaller
) -> UpdateResponse:
    await authorize_site(session, caller, site_id, Permission.USE_UPDATES)
    update_id = await service.create_update(session, body, site_id=site_id, author_id=caller.id)
    [update] = await queries.load_updates(session, [update_id])
    return update


@router.get("/updates/{update_id}")
async def get_update(
    update_id: UUID, session: DatabaseSession, caller: CurrentCaller
) -> UpdateResponse:
    await queries.authorize_update(session, caller, update_id)
    [update] = await queries.load_updates(session, [update_id])
    return update


@router.get("/updates/{update_id}/comments")
async def list_comments(
    update_id: UUID,
    query: Annotated[PageQuery, Query()],
    session: DatabaseSession,
    caller: CurrentCaller,
) -> Page[CommentResponse]:
    await queries.authorize_update(session, caller, update_id)
    return await queries.list_comments(session, update_id, query)


@router.post("/updates/{update_id}/comments", status_code=HTTPStatus.CREATED)
async def create_comment(
    update_id: UUID, body: CreateCommentRequest, session: DatabaseSession, caller: CurrentCaller
) -> CommentPayload:
    await queries.authorize_update(session, caller, update_id)
    comment_id = await service.create_comment(
        session, body, update_id=update_id, author_id=caller.id
    )
    [comment] = await queries.load_comment_payloads(session, [comment_id])
    return comment
