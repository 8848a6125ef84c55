from typing import Annotated

from pydantic import Field

from sitewarden.profile.schemas import Profile
from sitewarden.schemas import RequestModel, ResponseModel, Text
from sitewarden.users.schemas import EmailAddress


class StartSignInRequest(RequestModel):
    email: EmailAddress


class VerifyCodeRequest(RequestModel):
    email: EmailAddress
    code: Annotated[Text, Field(max_length=20)]


class RefreshTokenRequest(RequestModel):
    refresh_token: Annotated[Text, Field(max_length=2000)]


class TokenPair(ResponseModel):
    access_token: str
    refresh_token: str


class SignInResult(TokenPair):
    user: Profile
