from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from sitewarden.auth.dependencies import CurrentCaller
from sitewarden.dependencies import DatabaseSession
from sitewarden.handovers import queries, service
from sitewarden.handovers.schemas import (
    CreateHandoverRequest,
    HandoverAction,
    HandoverListQuery,
    HandoverResponse,
    PendingCount,
)
from sitewarden.pagination import Page

router = APIRouter(tags=["handovers"])


@router.get("/handovers")
async def list_handovers(
    query: Annotated[HandoverListQuery, Query()], session: DatabaseSession, caller: CurrentCaller
) -> Page[HandoverResponse]:
    return await queries.list_handovers(session, caller, query)


@router.get("/handovers/pending-count")
async def count_pending_handovers(session: DatabaseSession, caller: CurrentCaller) -> PendingCount:
    return PendingCount(count=await queries.count_pending_handovers(session, caller))


@router.post("/handovers", status_code=HTTPStatus.CREATED)
async def create_handover(
    body: CreateHandoverRequest, session: DatabaseSession, caller: CurrentCaller
) -> HandoverResponse:
    handover_id = await service.create_handover(session, caller, body)
    return await queries.get_handover(session, caller, handover_id)


@router.post("/handovers/{handover_id}/approve")
async def approve_handover(
    handover_id: UUID, session: DatabaseSession, caller: CurrentCaller
) -> HandoverResponse:
    await service.decide_handover(session, caller, handover_id, HandoverAction.APPROVE)
    return await queries.get_handover(session, caller, handover_id)


@router.post("/handovers/{handover_id}/reject")
async def reject_handover(
    handover_id: UUID, session: DatabaseSession, caller: CurrentCaller
) -> HandoverResponse:
    await service.decide_handover(session, caller, handover_id, HandoverAction.REJECT)
    return await queries.get_handover(session, caller, handover_id)


@router.post("/handovers/{handover_id}/cancel")
async def cancel_handover(
    handover_id: UUID, session: DatabaseSession, caller: CurrentCaller
) -> HandoverResponse:
    await service.decide_handover(session, caller, handover_id, HandoverAction.CANCEL)
    return await queries.get_handover(session, caller, handover_id)
