"""Mails a supervisor about a critical alert that nobody has acknowledged."""

from collections.abc import Sequence
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.alerts.models import Alert
from sitewarden.config import Settings
from sitewarden.mail import send_mail
from sitewarden.notifications.models import AlertNotification


async def send_mail_batch(
    _: AsyncSession, settings: Settings, notifications: Sequence[AlertNotification]
) -> None:
    """Raises `aiosmtplib.SMTPException` if a delivery fails."""
    for notification in notifications:
        await send_mail(
            settings,
            recipient=notification.user.email,
            subject=f"Critical alert still open at {notification.alert.site.name}",
            text=_build_text(notification.alert),
        )


def _build_text(alert: Alert) -> str:
    local_time = alert.created_at.astimezone(ZoneInfo(alert.site.timezone))
    return (
        f"{alert.message}\n\n"
        f"Site: {alert.site.name}\n"
        f"Raised: {local_time:%d %b %Y, %H:%M} site time\n\n"
        "Nobody has acknowledged this alert yet. Open it in Sitewarden:\n"
        f"sitewarden://alerts/{alert.id}\n"
    )
