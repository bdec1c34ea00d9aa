"""Create catalogue and users."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None

STUDY_FIELD = sa.Enum(
    "agriculture",
    "arts_design",
    "built_environment",
    "business",
    "education",
    "engineering",
    "finance",
    "health",
    "hospitality_tourism",
    "humanities",
    "information_technology",
    "law",
    "media",
    "public_service",
    "science",
    "social_services",
    "sport",
    "trades",
    "transport_logistics",
    name="studyfield",
    native_enum=False,
    create_constraint=True,
    length=40,
)
RECORD_STATUS = sa.Enum(
    "draft",
    "published",
    "retired",
    name="recordstatus",
    native_enum=False,
    create_constraint=True,
    length=40,
)
SCORING_METHOD = sa.Enum(
    "standard_aps",
    "tut_aps",
    "eight_point_aps",
    "ukzn_aps",
    "wsu_aps",
    "wsu_aps_with_life_orientation",
    "ufs_ap",
    "cut_points",
    "wits_aps",
    "wits_composite_index",
    "uwc_points",
    "spu_points",
    "ump_aps",
    "seven_subject_aps",
    "ufh_commerce_aps",
    "uct_fps",
    "uct_fps_science",
    "uct_fps_health",
    "nmu_applicant_score",
    "average_percentage",
    "rhodes_points",
    "univen_points",
    "cput_method_1",
    "cput_method_2",
    "cput_method_3",
    name="scoringmethod",
    native_enum=False,
    create_constraint=True,
    length=40,
)


def upgrade() -> None:
    op.create_table(
        "attachments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_attachments")),
    )
    op.create_table(
        "careers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("field", STUDY_FIELD, nullable=False),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.Column("tasks", sa.Text(), nullable=False),
        sa.Column("school_subjects", sa.Text(), nullable=True),
        sa.Column("qualifications", sa.Text(), nullable=False),
        sa.Column("registration", sa.Text(), nullable=True),
        sa.Column("salary_min_zar", sa.Integer(), nullable=False),
        sa.Column("salary_max_zar", sa.Integer(), nullable=False),
        sa.Column(
            "demand",
            sa.Enum(
                "low",
                "medium",
                "high",
                name="demand",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("is_demand_estimate", sa.Boolean(), nullable=False),
        sa.Column("interest_codes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("interest_ratings", postgresql.ARRAY(sa.Double()), nullable=False),
        sa.Column("source_note", sa.Text(), nullable=False),
        sa.Column("status", RECORD_STATUS, nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "salary_min_zar <= salary_max_zar", name=op.f("ck_careers_salary_order")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_careers")),
        sa.UniqueConstraint("key", name=op.f("uq_careers_key")),
    )
    op.create_index(op.f("ix_careers_updated_at"), "careers", ["updated_at"], unique=False)
    op.create_table(
        "catalogue_state",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("dataset_id", sa.Uuid(), nullable=False),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("id = 1", name=op.f("ck_catalogue_state_single_row")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_catalogue_state")),
    )
    op.create_table(
        "resources",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.Column(
            "topic",
            sa.Enum(
                "subjects",
                "matric",
                "gapYear",
                "tvet",
                "abroad",
                "careerChange",
                name="resourcetopic",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("audience", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("source_note", sa.Text(), nullable=False),
        sa.Column("status", RECORD_STATUS, nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_resources")),
        sa.UniqueConstraint("key", name=op.f("uq_resources_key")),
    )
    op.create_index(op.f("ix_resources_updated_at"), "resources", ["updated_at"], unique=False)
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("is_editor", sa.Boolean(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "bursaries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("funder", sa.Text(), nullable=False),
        sa.Column("fields", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("study_levels", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("value_text", sa.Text(), nullable=True),
        sa.Column("eligibility", sa.Text(), nullable=True),
        sa.Column("documents", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("min_average_percent", sa.Integer(), nullable=True),
        sa.Column("household_income_max_zar", sa.Integer(), nullable=True),
        sa.Column("url", sa.Text(), nullable=True),
        sa.Column("is_listing_url", sa.Boolean(), nullable=False),
        sa.Column("is_featured", sa.Boolean(), nullable=False),
        sa.Column("attachment_id", sa.Uuid(), nullable=True),
        sa.Column("opens_on", sa.Date(), nullable=True),
        sa.Column("closes_on", sa.Date(), nullable=True),
        sa.Column("needs_confirmation", sa.Boolean(), nullable=False),
        sa.Column("source_note", sa.Text(), nullable=False),
        sa.Column("status", RECORD_STATUS, nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("opens_on <= closes_on", name=op.f("ck_bursaries_window_order")),
        sa.ForeignKeyConstraint(
            ["attachment_id"], ["attachments.id"], name=op.f("fk_bursaries_attachment_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bursaries")),
        sa.UniqueConstraint("key", name=op.f("uq_bursaries_key")),
    )
    op.create_index(op.f("ix_bursaries_updated_at"), "bursaries", ["updated_at"], unique=False)
    op.create_table(
        "change_log",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "record_kind",
            sa.Enum(
                "career",
                "institution",
                "course",
                "bursary",
                "resource",
                name="recordkind",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("record_title", sa.Text(), nullable=False),
        sa.Column("editor_id", sa.Uuid(), nullable=True),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("old_values", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("new_values", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["editor_id"], ["users.id"], name=op.f("fk_change_log_editor_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_change_log")),
    )
    op.create_index(op.f("ix_change_log_editor_id"), "change_log", ["editor_id"], unique=False)
    op.create_index(op.f("ix_change_log_record_id"), "change_log", ["record_id"], unique=False)
    op.create_table(
        "institutions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("short_name", sa.Text(), nullable=True),
        sa.Column(
            "type",
            sa.Enum(
                "university",
                "tvet",
                "private",
                "abroad",
                "mbaSchool",
                name="institutiontype",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "province",
            sa.Enum(
                "Eastern Cape",
                "Free State",
                "Gauteng",
                "KwaZulu-Natal",
                "Limpopo",
                "Mpumalanga",
                "North West",
                "Northern Cape",
                "Western Cape",
                name="province",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=True),
        sa.Column("website", sa.Text(), nullable=True),
        sa.Column("application_url", sa.Text(), nullable=True),
        sa.Column(
            "application_channel",
            sa.Enum(
                "direct",
                "cao",
                name="applicationchannel",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("application_fee_zar", sa.Integer(), nullable=True),
        sa.Column("registration_number", sa.Text(), nullable=True),
        sa.Column("scoring_method", SCORING_METHOD, nullable=True),
        sa.Column("guide", sa.Text(), nullable=False),
        sa.Column("attachment_id", sa.Uuid(), nullable=True),
        sa.Column("opens_on", sa.Date(), nullable=True),
        sa.Column("closes_on", sa.Date(), nullable=True),
        sa.Column("needs_confirmation", sa.Boolean(), nullable=False),
        sa.Column("source_note", sa.Text(), nullable=False),
        sa.Column("status", RECORD_STATUS, nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("opens_on <= closes_on", name=op.f("ck_institutions_window_order")),
        sa.ForeignKeyConstraint(
            ["attachment_id"], ["attachments.id"], name=op.f("fk_institutions_attachment_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_institutions")),
        sa.UniqueConstraint("key", name=op.f("uq_institutions_key")),
    )
    op.create_index(
        op.f("ix_institutions_updated_at"), "institutions", ["updated_at"], unique=False
    )
    op.create_table(
        "courses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("institution_id", sa.Uuid(), nullable=False),
        sa.Column(
            "qual_type",
            sa.Enum(
                "degree",
                "diploma",
                "higherCertificate",
                "nc_v",
                "nated",
                "occupationalCertificate",
                "postgraduate",
                "mba",
                "other",
                name="qualificationtype",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("field", STUDY_FIELD, nullable=False),
        sa.Column("qualification_code", sa.Text(), nullable=True),
        sa.Column("duration_years", sa.Double(), nullable=True),
        sa.Column("scoring_method", SCORING_METHOD, nullable=False),
        sa.Column("min_aps", sa.Double(), nullable=True),
        sa.Column("min_aps_with_maths_literacy", sa.Double(), nullable=True),
        sa.Column("min_aps_with_technical_maths", sa.Double(), nullable=True),
        sa.Column("required_subjects", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("conditions", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("entry_requirements", sa.Text(), nullable=True),
        sa.Column("opens_on", sa.Date(), nullable=True),
        sa.Column("closes_on", sa.Date(), nullable=True),
        sa.Column("needs_confirmation", sa.Boolean(), nullable=False),
        sa.Column("source_note", sa.Text(), nullable=False),
        sa.Column("status", RECORD_STATUS, nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("opens_on <= closes_on", name=op.f("ck_courses_window_order")),
        sa.ForeignKeyConstraint(
            ["institution_id"], ["institutions.id"], name=op.f("fk_courses_institution_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_courses")),
        sa.UniqueConstraint("key", name=op.f("uq_courses_key")),
    )
    op.create_index(op.f("ix_courses_institution_id"), "courses", ["institution_id"], unique=False)
    op.create_index(op.f("ix_courses_updated_at"), "courses", ["updated_at"], unique=False)
    op.create_table(
        "career_courses",
        sa.Column("career_id", sa.Uuid(), nullable=False),
        sa.Column("course_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["career_id"], ["careers.id"], name=op.f("fk_career_courses_career_id")
        ),
        sa.ForeignKeyConstraint(
            ["course_id"], ["courses.id"], name=op.f("fk_career_courses_course_id")
        ),
        sa.PrimaryKeyConstraint("career_id", "course_id", name=op.f("pk_career_courses")),
    )
    op.create_index(
        op.f("ix_career_courses_course_id"), "career_courses", ["course_id"], unique=False
    )
    op.execute("INSERT INTO catalogue_state VALUES (1, gen_random_uuid(), now())")


def downgrade() -> None:
    op.drop_index(op.f("ix_career_courses_course_id"), table_name="career_courses")
    op.drop_table("career_courses")
    op.drop_index(op.f("ix_courses_updated_at"), table_name="courses")
    op.drop_index(op.f("ix_courses_institution_id"), table_name="courses")
    op.drop_table("courses")
    op.drop_index(op.f("ix_institutions_updated_at"), table_name="institutions")
    op.drop_table("institutions")
    op.drop_index(op.f("ix_change_log_record_id"), table_name="change_log")
    op.drop_index(op.f("ix_change_log_editor_id"), table_name="change_log")
    op.drop_table("change_log")
    op.drop_index(op.f("ix_bursaries_updated_at"), table_name="bursaries")
    op.drop_table("bursaries")
    op.drop_table("users")
    op.drop_index(op.f("ix_resources_updated_at"), table_name="resources")
    op.drop_table("resources")
    op.drop_table("catalogue_state")
    op.drop_index(op.f("ix_careers_updated_at"), table_name="careers")
    op.drop_table("careers")
    op.drop_table("attachments")
