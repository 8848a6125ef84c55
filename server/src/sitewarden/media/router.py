import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from http import HTTPStatus
from typing import Any, BinaryIO

import structlog
from fastapi import APIRouter, Request
from fastapi.responses import FileResponse
from starlette.datastructures import UploadFile
from starlette.requests import ClientDisconnect

from sitewarden.auth.dependencies import CurrentCaller
from sitewarden.dependencies import AppSettings, DatabaseSession
from sitewarden.errors import ContentTooLargeError, DomainError, FieldError, InvalidFieldsError
from sitewarden.media import queries, service
from sitewarden.media.schemas import MediaSize, UploadResponse
from sitewarden.media.storage import get_file_location

MAX_UPLOAD_BYTES = 10 * 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 64 * 1024

BINARY_SCHEMA = {"type": "string", "format": "binary"}
UPLOAD_FORM_SCHEMA = {"type": "object", "properties": {"file": BINARY_SCHEMA}, "required": ["file"]}
UPLOAD_REQUEST_BODY = {
    "required": True,
    "content": {"multipart/form-data": {"schema": UPLOAD_FORM_SCHEMA}},
}
DOWNLOAD_RESPONSE: dict[str, Any] = {
    "content": {
        content_type: {"schema": BINARY_SCHEMA}
        for content_type in ("image/jpeg", "image/png", "application/pdf")
    }
}
# The app keeps its own image cache, which sign-out clears; a phone's HTTP cache would outlive it.
DOWNLOAD_HEADERS = {"Cache-Control": "private, no-store", "X-Content-Type-Options": "nosniff"}

logger = structlog.get_logger()
router = APIRouter(tags=["media"])


class InsufficientStorageError(DomainError):
    status = HTTPStatus.INSUFFICIENT_STORAGE
    code = "insufficient_storage"


# An `UploadFile` parameter would make FastAPI read the whole body before authentication.
@router.post(
    "/media",
    status_code=HTTPStatus.CREATED,
    max_body_size=MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES,
    openapi_extra={"requestBody": UPLOAD_REQUEST_BODY},
)
async def create_media(
    request: Request, session: DatabaseSession, settings: AppSettings, caller: CurrentCaller
) -> UploadResponse:
    # Returns the connection that authenticated the caller to the pool while the body arrives.
    await session.commit()
    session_factory = request.app.state.session_factory
    try:
        async with _receive_file(request) as source:
            media_file = await service.store_upload(session_factory, settings, caller.id, source)
    except ClientDisconnect as error:
        raise DomainError("The client disconnected before the end of the body.") from error
    except OSError as error:
        logger.error("media_write_failed", reason=str(error))
        raise InsufficientStorageError(f"Writing the file failed: {error.strerror}.") from error
    return UploadResponse(path=media_file.path)


@router.get(
    "/media/{path}", response_class=FileResponse, responses={HTTPStatus.OK: DOWNLOAD_RESPONSE}
)
async def get_media(
    path: str,
    session: DatabaseSession,
    settings: AppSettings,
    caller: CurrentCaller,
    size: MediaSize = MediaSize.FULL,
) -> FileResponse:
    """Returns the file. A PDF has no thumbnail."""
    media_file = await queries.get_readable_file(session, caller, path)
    location = get_file_location(settings.media_directory, media_file.path, size)
    try:
        stat_result = await asyncio.to_thread(location.stat)
    except FileNotFoundError as error:
        raise queries.MediaFileNotFoundError(path) from error
    return FileResponse(
        location,
        media_type=media_file.content_type,
        headers=DOWNLOAD_HEADERS,
        stat_result=stat_result,
    )


@asynccontextmanager
async def _receive_file(request: Request) -> AsyncIterator[BinaryIO]:
    """Yields the form's `file` field, spooled to a temporary file."""
    async with request.form(max_files=1) as form:
        file = form.get("file")
        if not isinstance(file, UploadFile):
            raise InvalidFieldsError([FieldError(None, "file", "Input should be a file")])
        if file.size and file.size > MAX_UPLOAD_BYTES:
            message = f"file has {file.size:,} bytes; the limit is {MAX_UPLOAD_BYTES:,}."
            raise ContentTooLargeError(message)
        yield file.file
