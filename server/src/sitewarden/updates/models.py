from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from sitewarden.clock import get_current_time
from sitewarden.database import Base, Record
from sitewarden.media.models import MediaFile
from sitewarden.sites.models import Site
from sitewarden.users.models import User


class UpdateCategory(StrEnum):
    PROGRESS = auto()
    SAFETY = auto()
    ISSUE = auto()
    REPORT = auto()


class Update(Record):
    __tablename__ = "updates"
    __table_args__ = (Index(None, "site_id", "created_at", "id"),)

    site_id: Mapped[UUID] = mapped_column(ForeignKey(Site.id))
    author_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    category: Mapped[UpdateCategory]
    text: Mapped[str]
    comment_count: Mapped[int] = mapped_column(server_default="0")
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class UpdatePhoto(Base):
    __tablename__ = "update_photos"

    update_id: Mapped[UUID] = mapped_column(
        ForeignKey(Update.id, ondelete="CASCADE"), primary_key=True
    )
    photo_index: Mapped[int] = mapped_column(primary_key=True)
    path: Mapped[str] = mapped_column(ForeignKey(MediaFile.path), index=True)


class Comment(Record):
    __tablename__ = "comments"
    __table_args__ = (Index(None, "update_id", "created_at", "id"),)

    update_id: Mapped[UUID] = mapped_column(ForeignKey(Update.id, ondelete="CASCADE"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    text: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
