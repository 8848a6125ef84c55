from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sitewarden.documents.models import DocumentType
from sitewarden.media.schemas import MediaPath
from sitewarden.schemas import CalendarDate, RequestModel, RowModel, ShortText


class CreateDocumentRequest(RequestModel):
    doc_type: DocumentType
    file_name: ShortText
    path: MediaPath
    expires_on: CalendarDate | None = None


@dataclass
class DocumentResponse(RowModel):
    """`contentType` and `sizeBytes` describe the file as stored."""

    id: UUID
    user_id: UUID
    doc_type: DocumentType
    file_name: str
    path: str
    content_type: str
    size_bytes: int
    expires_on: date | None
