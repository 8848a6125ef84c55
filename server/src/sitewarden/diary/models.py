import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sitewarden.database import Record
from sitewarden.sites.models import Site


class DiaryEntry(Record):
    __tablename__ = "diary_entries"
    __table_args__ = (
        UniqueConstraint("site_id", "date"),
        CheckConstraint("headcount >= 0", "headcount_not_negative"),
    )

    site_id: Mapped[UUID] = mapped_column(ForeignKey(Site.id))
    date: Mapped[datetime.date]
    weather: Mapped[str]
    headcount: Mapped[int]
    work_done: Mapped[str]
    incidents: Mapped[str]

    site: Mapped[Site] = relationship(lazy="raise")
