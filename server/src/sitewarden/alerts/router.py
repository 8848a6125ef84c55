from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from sitewarden.alerts import queries, read_state, service
from sitewarden.alerts.schemas import (
    AlertItem,
    AlertListQuery,
    AlertResponse,
    ResolveAlertRequest,
    UnreadCount,
)
from sitewarden.api_keys.dependencies import REQUIRE_API_KEY
from sitewarden.auth.dependencies import CurrentCaller
from sitewarden.batches import Batch, BatchResponse
from sitewarden.dependencies import DatabaseSession
from sitewarden.pagination import Page

router = APIRouter(tags=["alerts"])


@router.get("/alerts")
async def list_alerts(
    query: Annotated[AlertListQuery, Query()], session: DatabaseSession, caller: CurrentCaller
) -> Page[AlertResponse]:
    return await queries.list_alerts(session, caller, query)


@router.get("/alerts/unread-count")
async def count_unread_alerts(session: DatabaseSession, caller: CurrentCaller) -> UnreadCount:
    return UnreadCount(count=await queries.count_unread_alerts(session, caller))


@router.post("/alerts/read-all", status_code=HTTPStatus.NO_CONTENT)
async def mark_all_alerts_read(session: DatabaseSession, caller: CurrentCaller) -> None:
    await read_state.mark_all_alerts_read(session, caller)


@router.get("/alerts/{alert_id}")
async def get_alert(
    alert_id: UUID, session: DatabaseSession, caller: CurrentCaller
) -> AlertResponse:
    return await queries.get_alert(session, caller, alert_id)


@router.post("/alerts/{alert_id}/read", status_code=HTTPStatus.NO_CONTENT)
async def mark_alert_read(alert_id: UUID, session: DatabaseSession, caller: CurrentCaller) -> None:
    await read_state.mark_alert_read(session, caller, alert_id)


@router.post("/alerts/{alert_id}/ack")
async def acknowledge_alert(
    alert_id: UUID, session: DatabaseSession, caller: CurrentCaller
) -> AlertResponse:
    await service.acknowledge_alert(session, caller, alert_id)
    return await queries.get_alert(session, caller, alert_id)


@router.post("/alerts/{alert_id}/resolve")
async def resolve_alert(
    alert_id: UUID, body: ResolveAlertRequest, session: DatabaseSession, caller: CurrentCaller
) -> AlertResponse:
    await service.resolve_alert(session, caller, alert_id, body.note)
    return await queries.get_alert(session, caller, alert_id)


@router.post("/integration/alerts", dependencies=[REQUIRE_API_KEY])
async def create_alerts(body: Batch[AlertItem], session: DatabaseSession) -> BatchResponse:
    return BatchResponse.from_ids(await service.create_external_alerts(session, body.items))
