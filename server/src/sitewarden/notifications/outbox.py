"""Decides who is notified of which alert, and keeps the queue of attempts in PostgreSQL."""

from collections.abc import Iterable, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, exists, literal, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from sitewarden.access.table import ACCESS_TABLE, Permission
from sitewarden.alerts.models import Alert, AlertState, Severity
from sitewarden.clock import get_current_time
from sitewarden.notifications.models import AlertNotification, Channel
from sitewarden.sites.models import SiteAssignment
from sitewarden.users.models import User

MAX_PUSH_AGE = timedelta(hours=24)
ESCALATION_DELAY = timedelta(minutes=5)
MAX_RETRY_DELAY_SECONDS = 60


async def refresh_outbox(session: AsyncSession, channel: Channel) -> None:
    """Queues the notifications that became necessary, and cancels those that no longer are."""
    required = _select_required_notifications(channel)
    is_same_notification = (
        (AlertNotification.alert_id == Alert.id)
        & (AlertNotification.user_id == User.id)
        & (AlertNotification.channel == channel)
    )
    missing = required.where(~exists().where(is_same_notification)).add_columns(
        literal(channel, AlertNotification.channel.type), literal(get_current_time())
    )
    await session.execute(
        insert(AlertNotification)
        .from_select(["alert_id", "user_id", "channel", "due_at"], missing)
        .on_conflict_do_nothing()
    )
    await session.execute(
        update(AlertNotification)
        .where(AlertNotification.channel == channel, AlertNotification.due_at.is_not(None))
        .where(~required.where(is_same_notification).exists())
        .values(due_at=None)
    )


async def lock_due_notifications(
    session: AsyncSession, channel: Channel, due_time: datetime, limit: int
) -> Sequence[AlertNotification]:
    statement = (
        select(AlertNotification)
        .options(joinedload(AlertNotification.alert).joinedload(Alert.site))
        .options(joinedload(AlertNotification.user))
        .where(AlertNotification.channel == channel, AlertNotification.due_at <= due_time)
        .order_by(AlertNotification.due_at)
        .limit(limit)
        .with_for_update(of=AlertNotification, skip_locked=True)
    )
    return (await session.scalars(statement)).all()


def mark_sent(notifications: Iterable[AlertNotification]) -> None:
    for notification in notifications:
        notification.due_at = None
        notification.sent_at = get_current_time()


def schedule_retries(notifications: Iterable[AlertNotification]) -> None:
    for notification in notifications:
        delay_seconds = min(2**notification.failure_count, MAX_RETRY_DELAY_SECONDS)
        notification.due_at = get_current_time() + timedelta(seconds=delay_seconds)
        notification.failure_count += 1


def _select_required_notifications(channel: Channel) -> Select[UUID, UUID]:
    now = get_current_time()
    statement = (
        select(Alert.id, User.id)
        .join_from(Alert, SiteAssignment, SiteAssignment.site_id == Alert.site_id)
        .join(User, User.id == SiteAssignment.user_id)
        .where(Alert.resolved_at.is_(None), User.active)
    )
    if channel == Channel.PUSH:
        return statement.where(
            Alert.severity != Severity.INFO, Alert.created_at > now - MAX_PUSH_AGE
        )
    return statement.where(
        Alert.severity == Severity.CRITICAL,
        Alert.state == AlertState.OPEN,
        Alert.created_at <= now - ESCALATION_DELAY,
        User.role.in_(ACCESS_TABLE[Permission.MANAGE_ALERTS].roles),
    )
