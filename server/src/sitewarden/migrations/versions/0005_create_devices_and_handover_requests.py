"""Create devices and handover requests"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"

# The high cost keeps the planner from evaluating the function per row instead of using its index.
CREATE_NGRAM_FUNCTION = """
CREATE FUNCTION list_ngrams(value text, min_length integer) RETURNS text[]
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE COST 1000
RETURN ARRAY(
    SELECT substr(value, start_index, ngram_length)
    FROM generate_series(min_length, 3) AS ngram_length,
        generate_series(1, length(value) - ngram_length + 1) AS start_index
)
"""

CREATE_COUNTER_TRIGGERS = """
CREATE FUNCTION add_device_count(counted_status devicestatus, delta bigint) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
    UPDATE device_counters SET device_count = device_count + delta
    WHERE id = (
        SELECT id FROM device_counters WHERE status = counted_status LIMIT 1 FOR UPDATE SKIP LOCKED
    );
    IF NOT FOUND THEN
        INSERT INTO device_counters (status, device_count) VALUES (counted_status, delta);
    END IF;
END $$;

CREATE FUNCTION update_device_counters() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    CASE TG_OP
        WHEN 'INSERT' THEN
            PERFORM add_device_count(status, count(*)) FROM inserted_devices GROUP BY status;
        WHEN 'UPDATE' THEN
            PERFORM add_device_count(OLD.status, -1), add_device_count(NEW.status, 1);
        WHEN 'DELETE' THEN
            PERFORM add_device_count(status, -count(*)) FROM deleted_devices GROUP BY status;
    END CASE;
    RETURN NULL;
END $$;

CREATE TRIGGER count_inserts AFTER INSERT ON devices REFERENCING NEW TABLE AS inserted_devices
FOR EACH STATEMENT EXECUTE FUNCTION update_device_counters();

CREATE TRIGGER count_status_changes AFTER UPDATE OF status ON devices
FOR EACH ROW EXECUTE FUNCTION update_device_counters();

CREATE TRIGGER count_deletes AFTER DELETE ON devices REFERENCING OLD TABLE AS deleted_devices
FOR EACH STATEMENT EXECUTE FUNCTION update_device_counters();
"""


def upgrade() -> None:
    op.execute(CREATE_NGRAM_FUNCTION)
    op.create_table(
        "device_counters",
        sa.Column("id", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "status",
            sa.Enum("available", "issued", "repair", "retired", name="devicestatus"),
            nullable=False,
        ),
        sa.Column("device_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_device_counters")),
    )
    op.create_table(
        "devices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("asset_tag", sa.Text(), nullable=False),
        sa.Column(
            "asset_tag_key",
            sa.Text(),
            sa.Computed("lower(asset_tag)", persisted=True),
            nullable=False,
        ),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("serial", sa.Text(), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed("lower(name || ' ' || asset_tag || ' ' || serial)", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum("available", "issued", "repair", "retired", name="devicestatus"),
            nullable=False,
        ),
        sa.Column("holder_id", sa.Uuid(), nullable=True),
        sa.Column("last_holder_id", sa.Uuid(), nullable=True),
        sa.Column(
            "ever_issued",
            sa.Boolean(),
            sa.Computed("last_holder_id IS NOT NULL", persisted=True),
            nullable=False,
        ),
        sa.Column("received_from_id", sa.Uuid(), nullable=True),
        sa.Column("held_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("receipt_confirmed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(status = 'issued') = (holder_id IS NOT NULL)",
            name=op.f("ck_devices_holder_matches_status"),
        ),
        sa.ForeignKeyConstraint(["holder_id"], ["users.id"], name=op.f("fk_devices_holder_id")),
        sa.ForeignKeyConstraint(
            ["last_holder_id"], ["users.id"], name=op.f("fk_devices_last_holder_id")
        ),
        sa.ForeignKeyConstraint(
            ["received_from_id"], ["users.id"], name=op.f("fk_devices_received_from_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_devices")),
    )
    op.create_index(
        op.f("ix_devices_asset_tag_key"),
        "devices",
        ["asset_tag_key"],
        unique=True,
        postgresql_include=["search_text"],
    )
    op.create_index(
        op.f("ix_devices_holder_id_asset_tag_key"),
        "devices",
        ["holder_id", "asset_tag_key"],
        unique=False,
    )
    op.create_index(
        op.f("ix_devices_last_holder_id"),
        "devices",
        ["last_holder_id"],
        unique=False,
        postgresql_include=["status", "asset_tag_key"],
    )
    op.create_index(
        "ix_devices_search_ngrams",
        "devices",
        [sa.literal_column("list_ngrams(search_text, 1)")],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": 128},
    )
    op.create_index(
        op.f("ix_devices_status_asset_tag_key"),
        "devices",
        ["status", "asset_tag_key"],
        unique=False,
        postgresql_include=["search_text"],
    )
    op.create_table(
        "device_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("issue", "return", "handover", "repair", "retire", name="deviceeventkind"),
            nullable=False,
        ),
        sa.Column("from_user_id", sa.Uuid(), nullable=True),
        sa.Column("to_user_id", sa.Uuid(), nullable=True),
        sa.Column("condition", sa.Enum("good", "damaged", name="devicecondition"), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("by_user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["by_user_id"], ["users.id"], name=op.f("fk_device_events_by_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_device_events_device_id")
        ),
        sa.ForeignKeyConstraint(
            ["from_user_id"], ["users.id"], name=op.f("fk_device_events_from_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["to_user_id"], ["users.id"], name=op.f("fk_device_events_to_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_device_events")),
    )
    op.create_index(
        op.f("ix_device_events_device_id_sequence_number"),
        "device_events",
        ["device_id", "sequence_number"],
        unique=False,
    )
    op.create_table(
        "handover_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("from_user_id", sa.Uuid(), nullable=False),
        sa.Column("to_user_id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("pending", "approved", "rejected", "cancelled", name="handoverstate"),
            nullable=False,
        ),
        sa.Column("decided_by", sa.Uuid(), nullable=True),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(state = 'pending') = (decided_at IS NULL)",
            name=op.f("ck_handover_requests_decision_matches_state"),
        ),
        sa.CheckConstraint(
            "from_user_id <> to_user_id", name=op.f("ck_handover_requests_users_differ")
        ),
        sa.ForeignKeyConstraint(
            ["decided_by"], ["users.id"], name=op.f("fk_handover_requests_decided_by")
        ),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_handover_requests_device_id")
        ),
        sa.ForeignKeyConstraint(
            ["from_user_id"], ["users.id"], name=op.f("fk_handover_requests_from_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["to_user_id"], ["users.id"], name=op.f("fk_handover_requests_to_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_handover_requests")),
    )
    op.create_index(
        op.f("ix_handover_requests_created_at_id"),
        "handover_requests",
        ["created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_handover_requests_device_id"), "handover_requests", ["device_id"], unique=False
    )
    op.create_index(
        op.f("ix_handover_requests_from_user_id_created_at_id"),
        "handover_requests",
        ["from_user_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_handover_requests_pending",
        "handover_requests",
        ["device_id"],
        unique=True,
        postgresql_where="decided_at IS NULL",
    )
    op.create_index(
        op.f("ix_handover_requests_state_created_at_id"),
        "handover_requests",
        ["state", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_handover_requests_to_user_id_created_at_id"),
        "handover_requests",
        ["to_user_id", "created_at", "id"],
        unique=False,
    )
    op.execute(CREATE_COUNTER_TRIGGERS)
