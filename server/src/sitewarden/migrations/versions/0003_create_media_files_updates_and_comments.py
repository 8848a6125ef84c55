"""Create media files, updates and comments"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "media_files",
        sa.Column("path", sa.Text(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=False),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["uploader_id"], ["users.id"], name=op.f("fk_media_files_uploader_id")
        ),
        sa.PrimaryKeyConstraint("path", name=op.f("pk_media_files")),
    )
    op.create_table(
        "updates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum("progress", "safety", "issue", "report", name="updatecategory"),
            nullable=False,
        ),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("comment_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_updates_author_id")),
        sa.ForeignKeyConstraint(["site_id"], ["sites.id"], name=op.f("fk_updates_site_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_updates")),
    )
    op.create_index(
        op.f("ix_updates_site_id_created_at_id"),
        "updates",
        ["site_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "comments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("update_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_comments_author_id")),
        sa.ForeignKeyConstraint(
            ["update_id"], ["updates.id"], name=op.f("fk_comments_update_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_comments")),
    )
    op.create_index(
        op.f("ix_comments_update_id_created_at_id"),
        "comments",
        ["update_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "update_photos",
        sa.Column("update_id", sa.Uuid(), nullable=False),
        sa.Column("photo_index", sa.Integer(), nullable=False),
        sa.Column("path", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["path"], ["media_files.path"], name=op.f("fk_update_photos_path")),
        sa.ForeignKeyConstraint(
            ["update_id"],
            ["updates.id"],
            name=op.f("fk_update_photos_update_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("update_id", "photo_index", name=op.f("pk_update_photos")),
    )
    op.create_index(op.f("ix_update_photos_path"), "update_photos", ["path"], unique=False)
    op.create_index(op.f("ix_users_photo_path"), "users", ["photo_path"], unique=False)
    op.create_foreign_key(
        op.f("fk_users_photo_path"),
        "users",
        "media_files",
        ["photo_path"],
        ["path"],
        initially="DEFERRED",
        deferrable=True,
        use_alter=True,
    )
