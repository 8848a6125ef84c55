from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from sitewarden.clock import get_current_time
from sitewarden.database import Base
from sitewarden.users.models import User


class MediaFile(Base):
    """An upload. `content_type` and `size_bytes` describe the file as stored."""

    __tablename__ = "media_files"

    path: Mapped[str] = mapped_column(primary_key=True)
    uploader_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    content_type: Mapped[str]
    size_bytes: Mapped[int]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @property
    def is_image(self) -> bool:
        return self.content_type.startswith("image/")
