"""Create timesheet entries"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "timesheet_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("clock_in", sa.DateTime(timezone=True), nullable=False),
        sa.Column("clock_out", sa.DateTime(timezone=True), nullable=True),
        sa.Column("break_minutes", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "break_minutes >= 0 AND clock_out - clock_in >= break_minutes * interval '1 minute'",
            name=op.f("ck_timesheet_entries_break_within_shift"),
        ),
        sa.ForeignKeyConstraint(
            ["site_id"], ["sites.id"], name=op.f("fk_timesheet_entries_site_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_timesheet_entries_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_timesheet_entries")),
        sa.UniqueConstraint("external_id", name=op.f("uq_timesheet_entries_external_id")),
    )
    op.create_index(
        "ix_timesheet_entries_completed",
        "timesheet_entries",
        ["user_id", "clock_out", "clock_in", "id"],
        unique=False,
        postgresql_where="clock_out IS NOT NULL",
    )
    op.create_index(
        "ix_timesheet_entries_in_progress",
        "timesheet_entries",
        ["site_id", "clock_in"],
        unique=False,
        postgresql_where="clock_out IS NULL",
    )
    op.create_index(
        op.f("ix_timesheet_entries_site_id_date"),
        "timesheet_entries",
        ["site_id", "date"],
        postgresql_include=["user_id", "id", "clock_in", "clock_out", "break_minutes"],
        unique=False,
    )
    op.create_index(
        op.f("ix_timesheet_entries_user_id_date"),
        "timesheet_entries",
        ["user_id", "date"],
        postgresql_include=["site_id", "id", "clock_in", "clock_out", "break_minutes"],
        unique=False,
    )
