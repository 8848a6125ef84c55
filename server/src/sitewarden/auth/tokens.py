"""Signed access and refresh tokens. They identify a session and carry no permissions."""

from datetime import UTC, datetime, timedelta
from functools import cache, lru_cache
from typing import Literal, NamedTuple
from uuid import UUID

import jwt
from pydantic import SecretStr

from sitewarden.auth.models import AuthSession
from sitewarden.auth.schemas import TokenPair
from sitewarden.clock import get_current_time
from sitewarden.config import Settings
from sitewarden.errors import InvalidTokenError

ALGORITHM = "HS256"
ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)

TokenType = Literal["access", "refresh"]


class TokenClaims(NamedTuple):
    auth_session_id: UUID
    generation: int
    expires_at: datetime


def issue_tokens(settings: Settings, auth_session: AuthSession) -> TokenPair:
    def encode_token(token_type: TokenType, expires_at: datetime) -> str:
        claims = {
            "aud": token_type,
            "exp": expires_at,
            "sid": str(auth_session.id),
            "gen": auth_session.refresh_generation,
        }
        return jwt.encode(claims, _load_key(settings.secret_key), ALGORITHM)

    return TokenPair(
        access_token=encode_token("access", get_current_time() + ACCESS_TOKEN_LIFETIME),
        refresh_token=encode_token("refresh", auth_session.expires_at),
    )


def decode_token(settings: Settings, token: str, token_type: TokenType) -> TokenClaims:
    claims = _verify_token(settings.secret_key, token, token_type)
    # The token may have expired since its claims were cached.
    if claims.expires_at <= get_current_time():
        raise InvalidTokenError(f"The {token_type} token has expired.")
    return claims


@lru_cache(maxsize=5000)
def _verify_token(secret_key: SecretStr, token: str, token_type: TokenType) -> TokenClaims:
    try:
        claims = jwt.decode(token, _load_key(secret_key), [ALGORITHM], audience=token_type)
    except (jwt.InvalidTokenError, UnicodeError) as error:
        raise InvalidTokenError(f"The {token_type} token is invalid or has expired.") from error
    expires_at = datetime.fromtimestamp(claims["exp"], UTC)
    return TokenClaims(UUID(claims["sid"]), claims["gen"], expires_at)


@cache
def _load_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), ALGORITHM)
