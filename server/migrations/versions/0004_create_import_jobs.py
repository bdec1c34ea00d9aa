"""Create import jobs."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"

RECORD_KIND = sa.Enum(
    *("career", "institution", "course", "bursary", "resource"),
    name="recordkind",
    native_enum=False,
    create_constraint=True,
    length=40,
)
IMPORT_STATUS = sa.Enum(
    *("planning", "preview", "applying", "done", "failed"),
    name="importstatus",
    native_enum=False,
    create_constraint=True,
    length=40,
)


def upgrade() -> None:
    op.create_table(
        "import_jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("editor_id", sa.Uuid(), nullable=False),
        sa.Column("kind", RECORD_KIND, nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.Column("status", IMPORT_STATUS, nullable=False),
        sa.Column("progress", sa.Double(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("preview", postgresql.JSONB(), nullable=True),
        sa.Column("plan_hash", sa.Text(), nullable=True),
        sa.Column("failure", postgresql.JSONB(), nullable=True),
        sa.ForeignKeyConstraint(
            ["editor_id"], ["users.id"], name=op.f("fk_import_jobs_editor_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_import_jobs")),
    )
    op.create_index(op.f("ix_import_jobs_editor_id"), "import_jobs", ["editor_id"])


def downgrade() -> None:
    op.drop_table("import_jobs")
