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
        async with request.app.state.read_session_factory() as session:
            yield session
    else:
        async with request.app.state.session_factory() as session:
            yield session
            await session.commit()


AppSettings = Annotated[Settings, Depends(get_settings)]

# With the default scope, "request", the commit would run after the response is sent.
DatabaseSession = Annotated[AsyncSession, Depends(open_session, scope="function")]
