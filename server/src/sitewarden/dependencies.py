"""FastAPI dependencies that every router uses."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.config import Settings


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


async def begin_transaction(request: Request) -> AsyncIterator[AsyncSession]:
    async with request.app.state.session_factory.begin() as session:
        yield session


AppSettings = Annotated[Settings, Depends(get_settings)]

# With the default scope, "request", the commit would run after the response is sent.
DatabaseSession = Annotated[AsyncSession, Depends(begin_transaction, scope="function")]
