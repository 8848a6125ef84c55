"""Sends notifications to the operator's push gateway, in Gorush's format."""

import re
from collections import defaultdict
from collections.abc import Sequence
from enum import IntEnum
from uuid import UUID

import httpx
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.alerts.models import Alert
from sitewarden.auth.models import AuthSession
from sitewarden.clock import get_current_time
from sitewarden.config import Settings
from sitewarden.database import match_any
from sitewarden.notifications.models import AlertNotification


class Platform(IntEnum):
    IOS = 1
    ANDROID = 2


# Gorush accepts 100 messages per request, and a notification needs at most one per platform.
PUSH_BATCH_SIZE = 100 // len(Platform)
GATEWAY_PATH = "/api/push"
GATEWAY_TIMEOUT_SECONDS = 5
# APNs and FCM reject a payload over 4 KB, and a character takes up to 4 bytes.
MAX_MESSAGE_LENGTH = 300
# An APNs device token is hexadecimal; an FCM registration token never is.
APNS_TOKEN_PATTERN = re.compile(r"[0-9a-fA-F]{64,}")


async def send_push_batch(
    session: AsyncSession, settings: Settings, notifications: Sequence[AlertNotification]
) -> None:
    """Raises `httpx.HTTPError` unless the gateway accepts the request."""
    tokens = await _load_tokens(session, [notification.user_id for notification in notifications])
    messages = [
        _build_message(settings, notification.alert, platform, platform_tokens)
        for notification in notifications
        for platform in Platform
        if (platform_tokens := tokens[notification.user_id, platform])
    ]
    if not messages:
        return
    base_url = str(settings.push_gateway_url).rstrip("/").removesuffix(GATEWAY_PATH)
    async with httpx.AsyncClient(timeout=GATEWAY_TIMEOUT_SECONDS) as client:
        response = await client.post(base_url + GATEWAY_PATH, json={"notifications": messages})
    # The message of `raise_for_status` holds the URL, which may include a password.
    if not response.is_success:
        raise httpx.HTTPError(f"The push gateway responded with status {response.status_code}.")


async def _load_tokens(
    session: AsyncSession, user_ids: Sequence[UUID]
) -> defaultdict[tuple[UUID, Platform], list[str]]:
    statement = select(AuthSession.user_id, AuthSession.push_token).where(
        match_any(AuthSession.user_id, user_ids), AuthSession.expires_at > get_current_time()
    )
    tokens: defaultdict[tuple[UUID, Platform], list[str]] = defaultdict(list)
    for user_id, token in await session.execute(statement):
        if token:
            platform = Platform.IOS if APNS_TOKEN_PATTERN.fullmatch(token) else Platform.ANDROID
            tokens[user_id, platform].append(token)
    return tokens


def _build_message(
    settings: Settings, alert: Alert, platform: Platform, tokens: list[str]
) -> dict[str, object]:
    data = {"alertId": str(alert.id)}
    message: dict[str, object] = {
        "tokens": tokens,
        "platform": platform,
        "title": f"{alert.severity.capitalize()}: {alert.site.name}",
        "message": alert.message[:MAX_MESSAGE_LENGTH],
        "priority": "high",
        "data": data,
    }
    if platform == Platform.IOS:
        # On iOS, expo-notifications reads custom data only from the payload's `body` object.
        message |= {"topic": settings.push_ios_topic, "sound": "default", "data": {"body": data}}
    return message
