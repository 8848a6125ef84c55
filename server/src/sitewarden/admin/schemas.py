from typing import Annotated

from pydantic import Field

from sitewarden.schemas import RequestModel
from sitewarden.users.schemas import EmailAddress

MIN_PASSWORD_LENGTH = 12


class Credentials(RequestModel):
    email: EmailAddress
    password: Annotated[str, Field(min_length=1, repr=False)]


class NewCredentials(Credentials):
    password: Annotated[str, Field(min_length=MIN_PASSWORD_LENGTH, repr=False)]
