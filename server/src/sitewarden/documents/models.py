from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from sitewarden.clock import get_current_time
from sitewarden.database import Record
from sitewarden.media.models import MediaFile
from sitewarden.users.models import User


class DocumentType(StrEnum):
    CERTIFICATE = auto()
    LICENSE = auto()
    ID = auto()
    OTHER = auto()


class ProfileDocument(Record):
    __tablename__ = "profile_documents"
    __table_args__ = (Index(None, "user_id", "created_at", "id"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    doc_type: Mapped[DocumentType]
    file_name: Mapped[str]
    path: Mapped[str] = mapped_column(ForeignKey(MediaFile.path), unique=True)
    expires_on: Mapped[date | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
