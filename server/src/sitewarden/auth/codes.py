"""One-time sign-in codes and their per-address limits."""

import hmac
import secrets
from datetime import timedelta
from uuid import UUID

import structlog
from aiosmtplib import SMTPException
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.auth.models import SignInChallenge
from sitewarden.clock import get_current_time
from sitewarden.config import Settings
from sitewarden.errors import AccountInactiveError, DomainError
from sitewarden.mail import send_mail
from sitewarden.rate_limits import RateLimit, lock_address_state
from sitewarden.users.models import User

logger = structlog.get_logger()

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPTS_PER_CODE = 5
CODE_LIMIT = RateLimit("codes an hour", 10, timedelta(hours=1))
FAILURE_LIMIT = RateLimit("failures in 24 hours", 20, timedelta(hours=24))


class InvalidCodeError(DomainError):
    code = "invalid_code"


async def create_code(session: AsyncSession, settings: Settings, email: str) -> str | None:
    """Replaces the code of `email`. Returns None for an unknown address, under the same limits."""
    user_id = await _find_active_user_id(session, email)
    challenge = await lock_address_state(session, SignInChallenge, email)
    code = f"{secrets.randbelow(1_000_000):06d}"
    challenge.code_times = CODE_LIMIT.add_event(challenge.code_times)
    challenge.code_hash = _hash_code(settings, email, code)
    challenge.attempt_count = 0
    return code if user_id else None


async def consume_code(
    session: AsyncSession, settings: Settings, email: str, code: str
) -> UUID | None:
    """Returns the user's id, or None for a rejected code: raising would roll back its count."""
    user_id = await _find_active_user_id(session, email)
    challenge = await lock_address_state(session, SignInChallenge, email)
    failure_times = FAILURE_LIMIT.add_event(challenge.failure_times)
    if user_id and _is_code_valid(challenge, _hash_code(settings, email, code)):
        await session.delete(challenge)
        return user_id

    challenge.attempt_count += 1
    challenge.failure_times = failure_times
    return None


async def reset_sign_in_limits(session: AsyncSession, email: str) -> None:
    await session.execute(delete(SignInChallenge).where(SignInChallenge.email == email))


async def send_code(settings: Settings, email: str, code: str) -> None:
    text = (
        f"Your Sitewarden sign-in code is {code}\n\n"
        f"It works once and is valid for {CODE_LIFETIME_MINUTES} minutes.\n"
        "If you did not ask for it, you can ignore this email.\n"
    )
    try:
        await send_mail(
            settings, recipient=email, subject="Your Sitewarden sign-in code", text=text
        )
    except SMTPException as error:
        logger.error("sign_in_mail_failed", reason=str(error))


async def _find_active_user_id(session: AsyncSession, email: str) -> UUID | None:
    user = await session.scalar(select(User).where(User.email == email))
    if user and not user.active:
        raise AccountInactiveError
    return user.id if user else None


def _is_code_valid(challenge: SignInChallenge, code_hash: bytes) -> bool:
    return (
        challenge.code_hash is not None
        and challenge.attempt_count < MAX_ATTEMPTS_PER_CODE
        and get_current_time() - challenge.code_times[-1] < timedelta(minutes=CODE_LIFETIME_MINUTES)
        and hmac.compare_digest(challenge.code_hash, code_hash)
    )


def _hash_code(settings: Settings, email: str, code: str) -> bytes:
    key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, f"sign-in-code:{email}:{code}".encode(), "sha256")
