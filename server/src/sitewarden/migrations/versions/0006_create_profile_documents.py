"""Create profile documents"""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "profile_documents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "doc_type",
            sa.Enum("certificate", "license", "id", "other", name="documenttype"),
            nullable=False,
        ),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("path", sa.Text(), nullable=False),
        sa.Column("expires_on", sa.Date(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["path"], ["media_files.path"], name=op.f("fk_profile_documents_path")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_profile_documents_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_profile_documents")),
        sa.UniqueConstraint("path", name=op.f("uq_profile_documents_path")),
    )
    op.create_index(
        op.f("ix_profile_documents_user_id_created_at_id"),
        "profile_documents",
        ["user_id", "created_at", "id"],
        unique=False,
    )
