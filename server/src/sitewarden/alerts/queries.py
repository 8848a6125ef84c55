from collections.abc import Sequence
from functools import cache
from uuid import UUID

from sqlalchemy import bindparam, exists, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from sitewarden.access.service import authorize_site
from sitewarden.access.table import Caller, Permission, has_permission
from sitewarden.alerts.models import Alert, AlertReadReceipt, AlertState, Severity
from sitewarden.alerts.schemas import AlertAction, AlertListQuery, AlertPayload, AlertResponse
from sitewarden.database import RowValues, fetch_row, fetch_rows, match_any
from sitewarden.errors import NotFoundError
from sitewarden.pagination import ROW_LIMIT, AnySelect, Keyset, Page
from sitewarden.sites.models import Site, SiteAssignment
from sitewarden.users.models import User

# Counting stops here, so that the cost does not grow with an unread history.
MAX_UNREAD_COUNT = 1000

NEXT_ACTIONS = {
    AlertState.OPEN: [AlertAction.ACKNOWLEDGE],
    AlertState.ACKNOWLEDGED: [AlertAction.RESOLVE],
    AlertState.RESOLVED: [],
}

ALERT_KEYSET = Keyset(Alert.created_at, Alert.id, descending=True)

Acknowledger = aliased(User)
Resolver = aliased(User)

IS_CALLER_ASSIGNMENT = SiteAssignment.user_id == bindparam("user_id")
IS_ASSIGNED_ALERT = IS_CALLER_ASSIGNMENT & (SiteAssignment.site_id == Alert.site_id)
IS_UNREAD = (Alert.created_at > SiteAssignment.alerts_read_until) & ~exists().where(
    AlertReadReceipt.user_id == bindparam("user_id"), AlertReadReceipt.alert_id == Alert.id
)

SELECT_PAYLOADS = (
    select(
        Alert.__table__,
        Site.name.label("site_name"),
        Site.timezone.label("site_timezone"),
        Acknowledger.display_name.label("ack_by_name"),
        Resolver.display_name.label("resolved_by_name"),
    )
    .join_from(Alert, Site)
    .outerjoin(Acknowledger, Acknowledger.id == Alert.ack_by)
    .outerjoin(Resolver, Resolver.id == Alert.resolved_by)
)
SELECT_ASSIGNED_ALERTS = SELECT_PAYLOADS.add_columns(IS_UNREAD.label("is_unread")).join(
    SiteAssignment, IS_ASSIGNED_ALERT
)
SELECT_ASSIGNED_ALERT = SELECT_ASSIGNED_ALERTS.where(Alert.id == bindparam("alert_id"))
SELECT_UNREAD_COUNT = select(func.count()).select_from(
    select(Alert.id)
    .join(SiteAssignment, IS_ASSIGNED_ALERT)
    .where(IS_UNREAD)
    .limit(MAX_UNREAD_COUNT)
    .subquery()
)


class AlertNotFoundError(NotFoundError):
    def __init__(self, alert_id: UUID) -> None:
        super().__init__(f"Alert {alert_id} does not exist at the caller's sites.")


async def list_alerts(
    session: AsyncSession, caller: Caller, query: AlertListQuery
) -> Page[AlertResponse]:
    if query.site_id:
        await authorize_site(session, caller, query.site_id, Permission.READ_SITE)
    statement = _build_page_statement(
        severity=query.severity,
        state=query.state,
        unresolved=query.unresolved,
        has_site_id=bool(query.site_id),
        has_cursor=bool(query.cursor),
    )
    return await ALERT_KEYSET.fetch_page(
        session,
        statement,
        query,
        parameters={"user_id": caller.id, "site_id": query.site_id},
        build_item=lambda row: _build_alert(row, caller),
    )


async def get_alert(session: AsyncSession, caller: Caller, alert_id: UUID) -> AlertResponse:
    parameters = {"user_id": caller.id, "alert_id": alert_id}
    row = await fetch_row(session, SELECT_ASSIGNED_ALERT, parameters)
    if row is None:
        raise AlertNotFoundError(alert_id)
    return _build_alert(row, caller)


async def count_unread_alerts(session: AsyncSession, caller: Caller) -> int:
    return (await session.execute(SELECT_UNREAD_COUNT, {"user_id": caller.id})).scalar_one()


async def load_alert_payloads(
    session: AsyncSession, alert_ids: Sequence[UUID]
) -> list[AlertPayload]:
    statement = SELECT_PAYLOADS.where(match_any(Alert.id, alert_ids)).order_by(Alert.created_at)
    return [AlertPayload.from_row(row) for row in await fetch_rows(session, statement)]


@cache
def _build_page_statement(
    *,
    severity: Severity | None,
    state: AlertState | None,
    unresolved: bool,
    has_site_id: bool,
    has_cursor: bool,
) -> AnySelect:
    """Merges one index-ordered page per assigned site, so that no site's history is sorted."""
    site_alerts = select(Alert.id, Alert.created_at).where(Alert.site_id == SiteAssignment.site_id)
    if severity:
        site_alerts = site_alerts.where(Alert.severity == severity)
    if state:
        site_alerts = site_alerts.where(Alert.state == state)
    if unresolved:
        site_alerts = site_alerts.where(Alert.resolved_at.is_(None))
    site_alerts = ALERT_KEYSET.paginate_statement(site_alerts, has_cursor=has_cursor)
    site_page = site_alerts.correlate(SiteAssignment).lateral()

    page_ids = (
        select(site_page.c.id)
        .join_from(SiteAssignment, site_page, true())
        .where(IS_CALLER_ASSIGNMENT)
        .order_by(site_page.c.created_at.desc(), site_page.c.id.desc())
        .limit(ROW_LIMIT)
        .correlate(None)
    )
    if has_site_id:
        page_ids = page_ids.where(SiteAssignment.site_id == bindparam("site_id"))
    page = SELECT_ASSIGNED_ALERTS.where(Alert.id.in_(page_ids))
    return ALERT_KEYSET.paginate_statement(page, has_cursor=False)


def _build_alert(row: RowValues, caller: Caller) -> AlertResponse:
    can_manage = has_permission(caller.role, Permission.MANAGE_ALERTS)
    return AlertResponse.from_row(
        row,
        read_by={caller.id: not row["is_unread"]},
        allowed_actions=NEXT_ACTIONS[row["state"]] if can_manage else [],
    )
