import hashlib
import secrets
from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.api_keys.models import ApiKey, ApiKeyScope
from sitewarden.clock import get_current_time
from sitewarden.errors import InvalidTokenError

SELECT_KEY_SCOPE = select(ApiKey.scope).where(
    ApiKey.key_hash == bindparam("key_hash"), ApiKey.revoked_at.is_(None)
)


async def create_api_key(session: AsyncSession, name: str, scope: ApiKeyScope) -> str:
    """Returns the new key, which cannot be read back later."""
    key = f"sw_{secrets.token_urlsafe(32)}"
    session.add(ApiKey(name=name, scope=scope, key_hash=_hash_key(key)))
    await session.flush()
    return key


async def authenticate_api_key(session: AsyncSession, key: str) -> ApiKeyScope:
    scope = await session.scalar(SELECT_KEY_SCOPE, {"key_hash": _hash_key(key)})
    if scope is None:
        raise InvalidTokenError("The API key is unknown or revoked.")
    return scope


async def revoke_api_key(session: AsyncSession, key_id: UUID) -> None:
    statement = update(ApiKey).where(ApiKey.id == key_id, ApiKey.revoked_at.is_(None))
    await session.execute(statement.values(revoked_at=get_current_time()))


def _hash_key(key: str) -> bytes:
    # A key has 256 random bits, so it needs no slow password hash.
    return hashlib.sha256(key.encode()).digest()
