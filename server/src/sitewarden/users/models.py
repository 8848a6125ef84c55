from enum import StrEnum, auto

from sqlalchemy import Computed, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sitewarden.database import Record
from sitewarden.search import build_search_index
from sitewarden.sites.models import Site


class Role(StrEnum):
    WORKER = auto()
    SUPERVISOR = auto()
    STOREKEEPER = auto()


class User(Record):
    __tablename__ = "users"
    __table_args__ = (
        # Deferred, so that one batch can exchange two users' addresses.
        UniqueConstraint("email", deferrable=True, initially="DEFERRED"),
        Index(None, "display_name", "id", postgresql_include=["active", "search_text"]),
        build_search_index("ix_users_search_ngrams"),
    )

    external_id: Mapped[str] = mapped_column(unique=True)
    email: Mapped[str]
    display_name: Mapped[str]
    role: Mapped[Role]
    trade: Mapped[str]
    search_text: Mapped[str] = mapped_column(
        Computed("lower(display_name || ' ' || trade)", persisted=True)
    )
    phone: Mapped[str | None]
    # `users` and `media_files` reference each other, so this constraint is separate and deferred.
    photo_path: Mapped[str | None] = mapped_column(
        ForeignKey("media_files.path", use_alter=True, deferrable=True, initially="DEFERRED"),
        index=True,
    )
    share_location: Mapped[bool] = mapped_column(default=False)
    active: Mapped[bool] = mapped_column(default=True)

    sites: Mapped[list[Site]] = relationship(secondary="site_assignments", lazy="raise")
