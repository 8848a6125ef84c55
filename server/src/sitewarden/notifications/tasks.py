from collections.abc import Awaitable, Callable, Sequence

import httpx
import structlog
from aiosmtplib import SMTPException
from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.clock import get_current_time
from sitewarden.config import Settings
from sitewarden.database import SessionFactory
from sitewarden.notifications import outbox
from sitewarden.notifications.escalation import send_mail_batch
from sitewarden.notifications.models import AlertNotification, Channel
from sitewarden.notifications.push import PUSH_BATCH_SIZE, send_push_batch

logger = structlog.get_logger()

BatchSender = Callable[[AsyncSession, Settings, Sequence[AlertNotification]], Awaitable[None]]


async def send_push_notifications(session_factory: SessionFactory, settings: Settings) -> None:
    if settings.push_gateway_url:
        await _drain_outbox(
            session_factory, settings, Channel.PUSH, send_push_batch, batch_size=PUSH_BATCH_SIZE
        )


async def send_escalation_mails(session_factory: SessionFactory, settings: Settings) -> None:
    # With one mail per batch, the retry for a refused address repeats no other mail.
    await _drain_outbox(session_factory, settings, Channel.MAIL, send_mail_batch, batch_size=1)


async def _drain_outbox(
    session_factory: SessionFactory,
    settings: Settings,
    channel: Channel,
    send_batch: BatchSender,
    *,
    batch_size: int,
) -> None:
    """A batch is marked as sent after its delivery, so a crash repeats it and never loses it."""
    async with session_factory.begin() as session:
        await outbox.refresh_outbox(session, channel)

    # Retries that fall due during this run wait for the next one, so that every run ends.
    due_time = get_current_time()
    while True:
        async with session_factory.begin() as session:
            batch = await outbox.lock_due_notifications(session, channel, due_time, batch_size)
            if not batch:
                return
            try:
                await send_batch(session, settings, batch)
            except (httpx.HTTPError, SMTPException) as error:
                logger.warning("notification_failed", channel=channel, reason=repr(error))
                outbox.schedule_retries(batch)
            else:
                outbox.mark_sent(batch)
