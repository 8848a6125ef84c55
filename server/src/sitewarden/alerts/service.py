"""Creates alerts and moves them from open through acknowledged to resolved."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.access.table import Caller, Permission, assert_permission
from sitewarden.alerts.models import Alert, AlertSource, AlertState, Severity
from sitewarden.alerts.queries import IS_ASSIGNED_ALERT, NEXT_ACTIONS, AlertNotFoundError
from sitewarden.alerts.schemas import AlertAction, AlertItem
from sitewarden.batches import BatchValidator, lock_batch_writes, resolve_external_ids
from sitewarden.clock import get_current_time
from sitewarden.errors import ConflictError
from sitewarden.realtime.events import EventName, publish_events
from sitewarden.sites.models import Site, SiteAssignment


class AlertStateConflictError(ConflictError):
    code = "alert_state_conflict"


@dataclass(frozen=True, kw_only=True)
class NewAlert:
    site_id: UUID
    source: AlertSource
    severity: Severity
    message: str
    sensor_id: UUID | None = None
    external_id: str | None = None


async def create_alerts(session: AsyncSession, alerts: Sequence[NewAlert]) -> list[UUID]:
    """Returns the ids of the created alerts. One whose `external_id` is stored is skipped."""
    if not alerts:
        return []
    statement = (
        insert(Alert).on_conflict_do_nothing(index_elements=["external_id"]).returning(Alert.id)
    )
    created_ids = list(await session.scalars(statement, [vars(alert) for alert in alerts]))
    await publish_events(session, EventName.ALERT_NEW, created_ids)
    return created_ids


async def create_external_alerts(session: AsyncSession, items: Sequence[AlertItem]) -> list[UUID]:
    """Returns one id per item; a repeated `external_id` yields the stored alert's."""
    validator = BatchValidator()
    site_ids = await validator.resolve_references(
        session, "siteExternalId", Site.external_id, [item.site_external_id for item in items]
    )
    validator.raise_errors()

    await lock_batch_writes(session, Alert)
    alerts = [
        NewAlert(
            site_id=site_ids[item.site_external_id],
            **item.model_dump(exclude={"site_external_id"}),
        )
        for item in items
    ]
    await create_alerts(session, alerts)
    external_ids = [item.external_id for item in items]
    alert_ids = await resolve_external_ids(session, Alert.external_id, external_ids)
    return [alert_ids[external_id] for external_id in external_ids]


async def acknowledge_alert(session: AsyncSession, caller: Caller, alert_id: UUID) -> None:
    alert = await _lock_alert(session, caller, alert_id, AlertAction.ACKNOWLEDGE)
    alert.state = AlertState.ACKNOWLEDGED
    alert.ack_by = caller.id
    alert.ack_at = get_current_time()
    await publish_events(session, EventName.ALERT_UPDATED, [alert_id])


async def resolve_alert(session: AsyncSession, caller: Caller, alert_id: UUID, note: str) -> None:
    alert = await _lock_alert(session, caller, alert_id, AlertAction.RESOLVE)
    alert.state = AlertState.RESOLVED
    alert.resolved_by = caller.id
    alert.resolved_at = get_current_time()
    alert.resolution_note = note
    await publish_events(session, EventName.ALERT_UPDATED, [alert_id])


async def _lock_alert(
    session: AsyncSession, caller: Caller, alert_id: UUID, action: AlertAction
) -> Alert:
    """Locks the alert until the transaction ends, and raises unless `action` is allowed."""
    statement = (
        select(Alert)
        .join(SiteAssignment, IS_ASSIGNED_ALERT)
        .where(Alert.id == alert_id)
        .with_for_update(of=Alert, key_share=True)
    )
    alert = await session.scalar(statement, {"user_id": caller.id})
    if alert is None:
        raise AlertNotFoundError(alert_id)
    assert_permission(caller.role, Permission.MANAGE_ALERTS)
    if action not in NEXT_ACTIONS[alert.state]:
        message = f"Alert {alert_id} has state '{alert.state}', which does not allow '{action}'."
        raise AlertStateConflictError(message)
    return alert
