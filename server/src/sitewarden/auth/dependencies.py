from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from sitewarden.access.table import Caller
from sitewarden.auth.sessions import authenticate_caller
from sitewarden.dependencies import AppSettings, DatabaseSession
from sitewarden.errors import InvalidTokenError

access_token_scheme = HTTPBearer(scheme_name="AccessToken", auto_error=False)


async def get_caller(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(access_token_scheme)],
    session: DatabaseSession,
    settings: AppSettings,
) -> Caller:
    if credentials is None:
        raise InvalidTokenError("The Authorization header has no bearer token.")
    return await authenticate_caller(session, settings, credentials.credentials)


CurrentCaller = Annotated[Caller, Depends(get_caller)]
