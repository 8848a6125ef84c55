from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from sitewarden.api_keys.models import ApiKeyScope
from sitewarden.api_keys.service import authenticate_api_key
from sitewarden.dependencies import DatabaseSession
from sitewarden.errors import ForbiddenError, InvalidTokenError

api_key_scheme = HTTPBearer(scheme_name="ApiKey", auto_error=False)


async def get_api_key_scope(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(api_key_scheme)],
    session: DatabaseSession,
) -> ApiKeyScope:
    if credentials is None:
        raise InvalidTokenError("The Authorization header has no bearer API key.")
    return await authenticate_api_key(session, credentials.credentials)


REQUIRE_API_KEY = Depends(get_api_key_scope)


async def assert_back_office_scope(scope: Annotated[ApiKeyScope, REQUIRE_API_KEY]) -> None:
    if scope != ApiKeyScope.BACK_OFFICE:
        raise ForbiddenError(f"The API key has scope '{scope}'; expected 'back-office'.")


REQUIRE_BACK_OFFICE_KEY = Depends(assert_back_office_scope)
