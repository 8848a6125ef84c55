"""FastAPI dependencies that every router uses."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncSession

from sitewarden.config import Settings


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


async def open_session(request: Request) -> AsyncIterator[AsyncSession]:
    if request.method == "GET":
        session_context = request.app.state.read_session_factory()
    else:
        session_context = request.app.state.session_factory.begin()
    async with session_context as session:
        yield session


AppSettings = Annotated[Settings, Depends(get_settings)]

# With the default scope, "request", the commit would run after the response is sent.
DatabaseSession = Annotated[AsyncSession, Depends(open_session, scope="function")]
