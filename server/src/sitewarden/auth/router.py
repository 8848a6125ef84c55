from http import HTTPStatus

from fastapi import APIRouter, BackgroundTasks, Response

from sitewarden.auth import codes, sessions
from sitewarden.auth.schemas import (
    RefreshTokenRequest,
    SignInResult,
    StartSignInRequest,
    TokenPair,
    VerifyCodeRequest,
)
from sitewarden.dependencies import AppSettings, DatabaseSession
from sitewarden.error_handlers import build_error_response
from sitewarden.errors import InvalidTokenError
from sitewarden.profile.queries import get_profile

router = APIRouter(tags=["auth"])


@router.post("/auth/start", status_code=HTTPStatus.ACCEPTED)
async def start_sign_in(
    body: StartSignInRequest,
    session: DatabaseSession,
    settings: AppSettings,
    background_tasks: BackgroundTasks,
) -> None:
    code = await codes.create_code(session, settings, body.email)
    # Sending after the response keeps its duration from revealing whether the account exists.
    if code:
        background_tasks.add_task(codes.send_code, settings, body.email, code)


@router.post("/auth/verify", response_model=SignInResult)
async def verify_code(
    body: VerifyCodeRequest, session: DatabaseSession, settings: AppSettings
) -> SignInResult | Response:
    user_id = await codes.consume_code(session, settings, body.email, body.code)
    if user_id is None:
        # Returned, not raised, so that the failure count is committed.
        return build_error_response(codes.InvalidCodeError("code is wrong or has expired."))
    tokens = await sessions.start_session(session, settings, user_id)
    return SignInResult(**dict(tokens), user=await get_profile(session, user_id))


@router.post("/auth/refresh", response_model=TokenPair)
async def refresh_tokens(
    body: RefreshTokenRequest, session: DatabaseSession, settings: AppSettings
) -> TokenPair | Response:
    tokens = await sessions.refresh_session(session, settings, body.refresh_token)
    # Returned, not raised, so that a revocation is committed.
    return tokens or build_error_response(InvalidTokenError("The session is revoked."))


@router.post("/auth/sign-out", status_code=HTTPStatus.NO_CONTENT)
async def revoke_session(
    body: RefreshTokenRequest, session: DatabaseSession, settings: AppSettings
) -> None:
    await sessions.revoke_session(session, settings, body.refresh_token)
