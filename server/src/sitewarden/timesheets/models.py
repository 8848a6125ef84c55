from datetime import date, datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, Date, ForeignKey, Index, literal_column
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sitewarden.database import Record
from sitewarden.sites.models import Site
from sitewarden.users.models import User

# Equals `date`, for queries over all sites and users. The planner would misuse an index on the
# plain column for one site's or user's entries on dates newer than the table's statistics.
INDEXED_DATE = literal_column("(date + 0)", Date)
SHIFT_COLUMN_NAMES = ["id", "clock_in", "clock_out", "break_minutes"]


class TimesheetEntry(Record):
    """Hours and overtime are not stored: `hours.py` derives them on every read."""

    __tablename__ = "timesheet_entries"
    __table_args__ = (
        CheckConstraint(
            "break_minutes >= 0 AND clock_out - clock_in >= break_minutes * interval '1 minute'",
            "break_within_shift",
        ),
        # Covering indexes: in the table, each entry of a site or user is on a different page.
        Index(None, "site_id", "date", postgresql_include=["user_id", *SHIFT_COLUMN_NAMES]),
        Index(None, "user_id", "date", postgresql_include=["site_id", *SHIFT_COLUMN_NAMES]),
        Index("ix_timesheet_entries_date", INDEXED_DATE),
        Index(
            "ix_timesheet_entries_completed",
            "user_id",
            "clock_out",
            "clock_in",
            "id",
            postgresql_where="clock_out IS NOT NULL",
        ),
        Index(
            "ix_timesheet_entries_in_progress",
            "site_id",
            "clock_in",
            postgresql_where="clock_out IS NULL",
        ),
    )

    external_id: Mapped[str] = mapped_column(unique=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    site_id: Mapped[UUID] = mapped_column(ForeignKey(Site.id))
    # The date of clock_in in the site's time zone.
    date: Mapped[date]
    clock_in: Mapped[datetime]
    clock_out: Mapped[datetime | None]
    break_minutes: Mapped[int]

    user: Mapped[User] = relationship(lazy="raise")
    site: Mapped[Site] = relationship(lazy="raise")
