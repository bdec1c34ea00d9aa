"""Add the advisor's quota counters and search vectors."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"

SEARCH_WEIGHTS = {
    "institutions": {"title": "A", "city": "B", "country": "B", "guide": "D"},
    "courses": {"title": "A", "field": "B"},
    "careers": {"title": "A", "summary": "B", "qualifications": "B", "tasks": "D"},
    "bursaries": {"title": "A", "funder": "A", "eligibility": "D", "value_text": "D"},
    "resources": {"title": "A", "summary": "B", "body": "D"},
}


def upgrade() -> None:
    op.create_table(
        "advisor_quota_counters",
        sa.Column("quota_date", sa.Date(), nullable=False),
        sa.Column("key_digest", sa.Text(), nullable=False),
        sa.Column("message_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("quota_date", "key_digest", name=op.f("pk_advisor_quota_counters")),
    )
    for table_name, weights in SEARCH_WEIGHTS.items():
        expression = " || ".join(
            f"setweight(to_tsvector('english', coalesce({column_name}, '')), '{weight}')"
            for column_name, weight in weights.items()
        )
        computed = sa.Computed(expression, persisted=True)
        op.add_column(table_name, sa.Column("search_vector", postgresql.TSVECTOR(), computed))
        op.create_index(
            f"ix_{table_name}_search_vector", table_name, ["search_vector"], postgresql_using="gin"
        )


def downgrade() -> None:
    for table_name in SEARCH_WEIGHTS:
        op.drop_column(table_name, "search_vector")
    op.drop_table("advisor_quota_counters")
