"""Index user search, and pending handover requests by party"""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"

PARTY_COLUMN_NAMES = ["from_user_id", "to_user_id"]


def upgrade() -> None:
    op.create_index(
        "ix_users_search_ngrams",
        "users",
        [sa.literal_column("list_ngrams(search_text, 1)")],
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": 128},
    )
    for column_name in PARTY_COLUMN_NAMES:
        op.create_index(
            f"ix_handover_requests_pending_{column_name}",
            "handover_requests",
            [column_name, "created_at", "id"],
            postgresql_where="decided_at IS NULL",
        )


def downgrade() -> None:
    for column_name in PARTY_COLUMN_NAMES:
        op.drop_index(f"ix_handover_requests_pending_{column_name}")
    op.drop_index("ix_users_search_ngrams")
