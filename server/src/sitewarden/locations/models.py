from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from sitewarden.clock import get_current_time
from sitewarden.database import Record
from sitewarden.sites.models import Site
from sitewarden.users.models import User


class LocationPing(Record):
    """A shared position. `site_id` is None if no assigned site was in range."""

    __tablename__ = "location_pings"
    __table_args__ = (Index(None, "user_id", "at"), Index(None, "site_id", "at"))

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    site_id: Mapped[UUID | None] = mapped_column(ForeignKey(Site.id, ondelete="SET NULL"))
    lat: Mapped[float]
    lng: Mapped[float]
    at: Mapped[datetime] = mapped_column(default=get_current_time)
