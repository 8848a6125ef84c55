from collections.abc import Sequence
from datetime import datetime
from functools import cache
from uuid import UUID

from sqlalchemy import Label, SQLColumnExpression, Subquery, bindparam, exists, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from sitewarden.access.service import authorize_site
from sitewarden.access.table import Caller, Permission, has_permission
from sitewarden.alerts.models import Alert, AlertReadReceipt, AlertState, Severity
from sitewarden.alerts.schemas import AlertAction, AlertListQuery, AlertPayload, AlertResponse
from sitewarden.database import RowValues, fetch_row, fetch_rows, inline_integer, match_any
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
HAS_READ_RECEIPT = exists().where(
    AlertReadReceipt.user_id == bindparam("user_id"), AlertReadReceipt.alert_id == Alert.id
)


def _match_unread(read_until: SQLColumnExpression[datetime]) -> Label[bool]:
    return ((Alert.created_at > read_until) & ~HAS_READ_RECEIPT).label("is_unread")


IS_UNREAD = _match_unread(SiteAssignment.alerts_read_until)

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
SELECT_ASSIGNED_ALERT = (
    SELECT_PAYLOADS.add_columns(IS_UNREAD)
    .join(SiteAssignment, IS_ASSIGNED_ALERT)
    .where(Alert.id == bindparam("alert_id"))
)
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
    keys = select(Alert.id, Alert.created_at)
    if severity:
        keys = keys.where(Alert.severity == severity)
    if state:
        keys = keys.where(Alert.state == state)
    if unresolved:
        keys = keys.where(Alert.resolved_at.is_(None))
    keys = ALERT_KEYSET.paginate_statement(keys, has_cursor=has_cursor)

    sites = select(SiteAssignment.__table__).where(IS_CALLER_ASSIGNMENT)
    if has_site_id:
        sites = sites.where(SiteAssignment.site_id == bindparam("site_id"))
    # A page of n alerts lies within the n sites whose first alert is the newest.
    page_sites = _merge_site_pages(sites.subquery(), keys.limit(inline_integer(1)))
    page_keys = _merge_site_pages(page_sites, keys)
    return (
        SELECT_PAYLOADS.add_columns(_match_unread(page_keys.c.alerts_read_until))
        .join(page_keys, page_keys.c.id == Alert.id)
        .order_by(page_keys.c.created_at.desc(), page_keys.c.id.desc())
    )


def _merge_site_pages(sites: Subquery, keys: AnySelect) -> Subquery:
    """Merges one index-ordered page of `keys` per site, so that no site's history is sorted."""
    site_page = keys.where(Alert.site_id == sites.c.site_id).correlate(sites).lateral()
    return (
        select(sites.c.site_id, sites.c.alerts_read_until, site_page)
        .join_from(sites, site_page, true())
        .order_by(site_page.c.created_at.desc(), site_page.c.id.desc())
        .limit(ROW_LIMIT)
        .subquery()
    )


def _build_alert(row: RowValues, caller: Caller) -> AlertResponse:
    can_manage = has_permission(caller.role, Permission.MANAGE_ALERTS)
    return AlertResponse.from_row(
        row,
        read_by={caller.id: not row["is_unread"]},
        allowed_actions=NEXT_ACTIONS[row["state"]] if can_manage else [],
    )
