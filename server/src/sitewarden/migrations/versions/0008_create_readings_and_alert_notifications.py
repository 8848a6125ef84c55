"""Create readings and alert notifications"""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_table(
        "reading_buckets",
        sa.Column("sensor_id", sa.Uuid(), nullable=False),
        sa.Column("duration", sa.Interval(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reading_count", sa.Integer(), nullable=False),
        sa.Column("value_sum", sa.Double(), nullable=False),
        sa.Column("peak_value", sa.Double(), nullable=False),
        sa.Column("peak_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["sensor_id"], ["sensors.id"], name=op.f("fk_reading_buckets_sensor_id")
        ),
        sa.PrimaryKeyConstraint(
            "sensor_id", "duration", "start_at", name=op.f("pk_reading_buckets")
        ),
    )
    op.create_table(
        "sensor_readings",
        sa.Column("sensor_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("value", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(
            ["sensor_id"], ["sensors.id"], name=op.f("fk_sensor_readings_sensor_id")
        ),
        sa.PrimaryKeyConstraint("sensor_id", "at", name=op.f("pk_sensor_readings")),
    )
    op.create_table(
        "alert_notifications",
        sa.Column("alert_id", sa.Uuid(), nullable=False),
        sa.Column("channel", sa.Enum("push", "mail", name="channel"), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["alert_id"],
            ["alerts.id"],
            name=op.f("fk_alert_notifications_alert_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_alert_notifications_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "alert_id", "channel", "user_id", name=op.f("pk_alert_notifications")
        ),
    )
    op.create_index(
        op.f("ix_alert_notifications_channel_due_at"),
        "alert_notifications",
        ["channel", "due_at"],
        unique=False,
        postgresql_where="due_at IS NOT NULL",
    )
    op.create_index(
        op.f("ix_alerts_sensor_id_resolved_at"),
        "alerts",
        ["sensor_id", "resolved_at"],
        unique=False,
    )
    op.add_column(
        "sensors",
        sa.Column("is_outage_reported", sa.Boolean(), server_default="false", nullable=False),
    )
