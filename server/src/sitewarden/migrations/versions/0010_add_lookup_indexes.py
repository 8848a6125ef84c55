"""Add indexes for device upserts, user search, charts and forecasts"""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.create_index("ix_devices_asset_tag", "devices", ["asset_tag"])
    search_text = sa.Computed("lower(display_name || ' ' || trade)", persisted=True)
    op.add_column("users", sa.Column("search_text", sa.Text(), search_text, nullable=False))
    _recreate_indexes(
        user_columns=["active", "search_text"],
        bucket_columns=["reading_count", "value_sum", "peak_value", "peak_at"],
    )


def downgrade() -> None:
    _recreate_indexes(user_columns=[], bucket_columns=[])
    op.drop_column("users", "search_text")
    op.drop_index("ix_devices_asset_tag")


def _recreate_indexes(*, user_columns: list[str], bucket_columns: list[str]) -> None:
    op.drop_index("ix_users_display_name_id")
    op.create_index(
        "ix_users_display_name_id", "users", ["display_name", "id"], postgresql_include=user_columns
    )
    include_clause = f"INCLUDE ({', '.join(bucket_columns)})" if bucket_columns else ""
    op.execute(
        "ALTER TABLE reading_buckets DROP CONSTRAINT pk_reading_buckets, "
        "ADD CONSTRAINT pk_reading_buckets "
        f"PRIMARY KEY (sensor_id, duration, start_at) {include_clause}"
    )
