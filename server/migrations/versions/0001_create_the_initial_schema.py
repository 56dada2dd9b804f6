"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("identifier_hash", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("used_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_codes")),
    )
    op.create_index(
        op.f("ix_sign_in_codes_identifier_hash_created_at"),
        "sign_in_codes",
        ["identifier_hash", "created_at"],
        unique=False,
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "trainer",
                "client",
                "lifter",
                name="role",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("birth_date", sa.Date(), nullable=True),
        sa.Column("adult_confirmed", sa.Boolean(), nullable=False),
        sa.Column(
            "units",
            sa.Enum("kg", "lb", name="units", native_enum=False, create_constraint=True, length=32),
            nullable=False,
        ),
        sa.Column(
            "tier",
            sa.Enum(
                "free", "paid", name="tier", native_enum=False, create_constraint=True, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "tier_status",
            sa.Enum(
                "active",
                "lapsed",
                name="tier_status",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("default_rest_sec", sa.Integer(), nullable=False),
        sa.Column("intake_completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("disclaimer_accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "default_rest_sec BETWEEN 0 AND 900", name=op.f("ck_users_default_rest_sec_range")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("phone", name=op.f("uq_users_phone")),
    )
    op.create_table(
        "auth_tokens",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_tokens_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_tokens")),
    )
    op.create_index(op.f("ix_auth_tokens_user_id"), "auth_tokens", ["user_id"], unique=False)
    op.create_table(
        "check_ins",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("weight_kg", sa.Numeric(precision=12, scale=3), nullable=False),
        sa.Column("waist_cm", sa.Numeric(precision=12, scale=3), nullable=True),
        sa.Column("neck_cm", sa.Numeric(precision=12, scale=3), nullable=True),
        sa.Column("hip_cm", sa.Numeric(precision=12, scale=3), nullable=True),
        sa.Column("body_fat_pct", sa.Numeric(precision=12, scale=3), nullable=True),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_check_ins_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_check_ins")),
    )
    op.create_index(
        op.f("ix_check_ins_user_id_date_created_at"),
        "check_ins",
        ["user_id", "date", "created_at"],
        unique=False,
    )
    op.create_table(
        "clients",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("coach_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("goal", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "invited",
                "active",
                "archived",
                name="status",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("renewal_date", sa.Date(), nullable=True),
        sa.Column("is_demo", sa.Boolean(), nullable=False),
        sa.Column("linked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("disconnected_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("consent_attested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("anonymized_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("anonymized_session_count", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "status <> 'active' OR user_id IS NOT NULL", name=op.f("ck_clients_active_has_user")
        ),
        sa.CheckConstraint("user_id <> coach_id", name=op.f("ck_clients_user_is_not_coach")),
        sa.ForeignKeyConstraint(
            ["coach_id"], ["users.id"], name=op.f("fk_clients_coach_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_clients_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_clients")),
    )
    op.create_index(op.f("ix_clients_coach_id"), "clients", ["coach_id"], unique=False)
    op.create_index(op.f("ix_clients_user_id"), "clients", ["user_id"], unique=False)
    op.create_index(
        "uq_clients_active_user_id",
        "clients",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_table(
        "exercises",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "primary_muscle",
            sa.Enum(
                "chest",
                "back",
                "traps",
                "lower_back",
                "shoulders",
                "biceps",
                "triceps",
                "forearms",
                "abs",
                "obliques",
                "glutes",
                "quads",
                "hamstrings",
                "adductors",
                "calves",
                name="primary_muscle",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "secondary_muscles",
            postgresql.ARRAY(
                sa.Enum(
                    "chest",
                    "back",
                    "traps",
                    "lower_back",
                    "shoulders",
                    "biceps",
                    "triceps",
                    "forearms",
                    "abs",
                    "obliques",
                    "glutes",
                    "quads",
                    "hamstrings",
                    "adductors",
                    "calves",
                    native_enum=False,
                    length=32,
                )
            ),
            nullable=False,
        ),
        sa.Column(
            "equipment",
            sa.Enum(
                "barbell",
                "dumbbell",
                "kettlebell",
                "machine",
                "cable",
                "band",
                "pull_up_bar",
                "other",
                "bodyweight",
                name="equipment",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "movement_pattern",
            sa.Enum(
                "squat",
                "hinge",
                "lunge",
                "horizontal_push",
                "vertical_push",
                "horizontal_pull",
                "vertical_pull",
                "carry",
                "core",
                "isolation",
                "power",
                "conditioning",
                "mobility",
                name="movement_pattern",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("is_isolation", sa.Boolean(), nullable=False),
        sa.Column(
            "load_type",
            sa.Enum(
                "weight",
                "bodyweight",
                "assisted",
                "timed",
                name="load_type",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "injury_areas",
            postgresql.ARRAY(
                sa.Enum(
                    "neck",
                    "shoulder",
                    "elbow",
                    "wrist",
                    "lower_back",
                    "hip",
                    "knee",
                    "ankle",
                    native_enum=False,
                    length=32,
                )
            ),
            nullable=False,
        ),
        sa.Column("aliases", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("cues", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("video_url", sa.Text(), nullable=True),
        sa.Column("vetted", sa.Boolean(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "owner_id IS NULL OR NOT vetted", name=op.f("ck_exercises_custom_not_vetted")
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_exercises_owner_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_exercises")),
    )
    op.create_index(op.f("ix_exercises_owner_id"), "exercises", ["owner_id"], unique=False)
    op.create_table(
        "foods",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "bread",
                "rice",
                "dal",
                "vegetable",
                "protein",
                "breakfast",
                "curd",
                "protein_side",
                "one_pot",
                "milk",
                "fruit",
                "snack",
                "nuts",
                "salad",
                "drink",
                "condiment",
                "fat",
                "supplement",
                "sweet",
                name="role",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("kcal100", sa.Numeric(precision=12, scale=3), nullable=False),
        sa.Column("protein100", sa.Numeric(precision=12, scale=3), nullable=False),
        sa.Column("carb100", sa.Numeric(precision=12, scale=3), nullable=False),
        sa.Column("fat100", sa.Numeric(precision=12, scale=3), nullable=False),
        sa.Column(
            "diet_tags",
            postgresql.ARRAY(
                sa.Enum("veg", "egg", "nonveg", "vegan", "jain", native_enum=False, length=32)
            ),
            nullable=False,
        ),
        sa.Column(
            "allergens",
            postgresql.ARRAY(
                sa.Enum(
                    "gluten",
                    "milk",
                    "egg",
                    "fish",
                    "shellfish",
                    "peanut",
                    "tree_nut",
                    "soy",
                    "sesame",
                    "mustard",
                    "sulphite",
                    native_enum=False,
                    length=32,
                )
            ),
            nullable=False,
        ),
        sa.Column("portions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("name_terms", sa.Text(), nullable=False),
        sa.Column("search_terms", sa.Text(), nullable=False),
        sa.Column("name_word_count", sa.Integer(), nullable=False),
        sa.Column(
            "daily_cuisines",
            postgresql.ARRAY(
                sa.Enum("north", "south", "east", "west", native_enum=False, length=32)
            ),
            nullable=False,
        ),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("carb100 BETWEEN 0 AND 100", name=op.f("ck_foods_carb100_range")),
        sa.CheckConstraint("fat100 BETWEEN 0 AND 100", name=op.f("ck_foods_fat100_range")),
        sa.CheckConstraint("kcal100 BETWEEN 0 AND 900", name=op.f("ck_foods_kcal100_range")),
        sa.CheckConstraint("protein100 BETWEEN 0 AND 100", name=op.f("ck_foods_protein100_range")),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_foods_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_foods")),
    )
    op.create_index(op.f("ix_foods_owner_id"), "foods", ["owner_id"], unique=False)
    op.create_table(
        "health_risks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "question_id",
            sa.Enum(
                "heart",
                "chest_pain",
                "dizziness",
                "chronic_illness",
                "bone_or_joint",
                "pregnancy",
                "eating_disorder",
                "supervision",
                name="question_id",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("withdrawn_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cleared_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_health_risks_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_health_risks")),
    )
    op.create_index(op.f("ix_health_risks_user_id"), "health_risks", ["user_id"], unique=False)
    op.create_table(
        "history_imports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("workout_count", sa.Integer(), nullable=False),
        sa.Column("set_count", sa.Integer(), nullable=False),
        sa.Column("created_exercise_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_history_imports_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_history_imports")),
    )
    op.create_index(
        op.f("ix_history_imports_user_id"), "history_imports", ["user_id"], unique=False
    )
    op.create_table(
        "intakes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "goal",
            sa.Enum(
                "fat_loss",
                "gain",
                "strength",
                "maintain",
                name="goal",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "experience",
            sa.Enum(
                "novice",
                "intermediate",
                "advanced",
                name="experience",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("days_per_week", sa.Integer(), nullable=False),
        sa.Column("session_minutes", sa.Integer(), nullable=False),
        sa.Column(
            "equipment",
            postgresql.ARRAY(
                sa.Enum(
                    "barbell",
                    "dumbbell",
                    "kettlebell",
                    "machine",
                    "cable",
                    "band",
                    "pull_up_bar",
                    "other",
                    "bodyweight",
                    native_enum=False,
                    length=32,
                )
            ),
            nullable=False,
        ),
        sa.Column("injuries", sa.Text(), nullable=False),
        sa.Column(
            "injury_areas",
            postgresql.ARRAY(
                sa.Enum(
                    "neck",
                    "shoulder",
                    "elbow",
                    "wrist",
                    "lower_back",
                    "hip",
                    "knee",
                    "ankle",
                    native_enum=False,
                    length=32,
                )
            ),
            nullable=False,
        ),
        sa.Column("height_cm", sa.Numeric(precision=12, scale=3), nullable=False),
        sa.Column("weight_kg", sa.Numeric(precision=12, scale=3), nullable=False),
        sa.Column(
            "sex",
            sa.Enum(
                "male",
                "female",
                "other",
                name="sex",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "diet_type",
            sa.Enum(
                "veg",
                "egg",
                "nonveg",
                "vegan",
                "jain",
                name="diet_type",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "allergens",
            postgresql.ARRAY(
                sa.Enum(
                    "gluten",
                    "milk",
                    "egg",
                    "fish",
                    "shellfish",
                    "peanut",
                    "tree_nut",
                    "soy",
                    "sesame",
                    "mustard",
                    "sulphite",
                    native_enum=False,
                    length=32,
                )
            ),
            nullable=False,
        ),
        sa.Column("confirmed_food_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("excluded_food_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("health_answers", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("health_flagged", sa.Boolean(), nullable=False),
        sa.Column("ai_consent", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "days_per_week BETWEEN 2 AND 6", name=op.f("ck_intakes_days_per_week_range")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_intakes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_intakes")),
    )
    op.create_table(
        "invite_failures",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_invite_failures_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invite_failures")),
    )
    op.create_index(
        op.f("ix_invite_failures_user_id"), "invite_failures", ["user_id"], unique=False
    )
    op.create_table(
        "report_brandings",
        sa.Column("coach_id", sa.Uuid(), nullable=False),
        sa.Column("business_name", sa.Text(), nullable=False),
        sa.Column("color", sa.Text(), nullable=False),
        sa.Column("logo_png", sa.LargeBinary(), nullable=True),
        sa.CheckConstraint(
            "color ~ '^#[0-9A-Fa-f]{6}$'", name=op.f("ck_report_brandings_color_is_hex")
        ),
        sa.ForeignKeyConstraint(
            ["coach_id"],
            ["users.id"],
            name=op.f("fk_report_brandings_coach_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("coach_id", name=op.f("pk_report_brandings")),
    )
    op.create_table(
        "subscriptions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("store_subscription_id", sa.Text(), nullable=True),
        sa.Column("receipt", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_subscriptions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_subscriptions")),
        sa.UniqueConstraint(
            "store_subscription_id", name=op.f("uq_subscriptions_store_subscription_id")
        ),
        sa.UniqueConstraint("user_id", name=op.f("uq_subscriptions_user_id")),
    )
    op.create_table(
        "activity_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("coach_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "joined",
                "left",
                "intake",
                "workout",
                "record",
                "check_in",
                "missed_session",
                "compliance_alert",
                "program_ending",
                "renewal_due",
                "health_change",
                "weekly_summary",
                name="type",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("subject_id", sa.Uuid(), nullable=True),
        sa.Column("values", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("deduplication_key", sa.Text(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["client_id"],
            ["clients.id"],
            name=op.f("fk_activity_events_client_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["coach_id"], ["users.id"], name=op.f("fk_activity_events_coach_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_activity_events")),
        sa.UniqueConstraint(
            "client_id",
            "deduplication_key",
            name=op.f("uq_activity_events_client_id_deduplication_key"),
        ),
    )
    op.create_index(
        op.f("ix_activity_events_coach_id_at_id"),
        "activity_events",
        ["coach_id", "at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_activity_events_subject_id"), "activity_events", ["subject_id"], unique=False
    )
    op.create_table(
        "check_in_photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("check_in_id", sa.Uuid(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.Column("thumbnail", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["check_in_id"],
            ["check_ins.id"],
            name=op.f("fk_check_in_photos_check_in_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_check_in_photos")),
    )
    op.create_index(
        op.f("ix_check_in_photos_check_in_id"), "check_in_photos", ["check_in_id"], unique=False
    )
    op.create_table(
        "client_notes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["client_id"],
            ["clients.id"],
            name=op.f("fk_client_notes_client_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_client_notes")),
    )
    op.create_index(
        op.f("ix_client_notes_client_id_created_at"),
        "client_notes",
        ["client_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "diet_plans",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("coach_id", sa.Uuid(), nullable=True),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.Column("draft_client_id", sa.Uuid(), nullable=True),
        sa.Column("athlete_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "signed",
                name="status",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "source",
            sa.Enum(
                "manual",
                "generated",
                name="source",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "cuisine",
            sa.Enum(
                "north",
                "south",
                "east",
                "west",
                name="cuisine",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("target_kcal", sa.Integer(), nullable=False),
        sa.Column("target_protein_g", sa.Integer(), nullable=False),
        sa.Column("meals", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("foods", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("signed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(status = 'draft') = (draft_client_id IS NOT NULL)",
            name=op.f("ck_diet_plans_draft_has_client"),
        ),
        sa.CheckConstraint(
            "status = 'draft' OR (signed_at IS NOT NULL AND athlete_id IS NOT NULL)",
            name=op.f("ck_diet_plans_signed_has_athlete"),
        ),
        sa.ForeignKeyConstraint(
            ["athlete_id"], ["users.id"], name=op.f("fk_diet_plans_athlete_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["client_id"], ["clients.id"], name=op.f("fk_diet_plans_client_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["coach_id"], ["users.id"], name=op.f("fk_diet_plans_coach_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["draft_client_id"],
            ["clients.id"],
            name=op.f("fk_diet_plans_draft_client_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_diet_plans")),
        sa.UniqueConstraint("draft_client_id", name=op.f("uq_diet_plans_draft_client_id")),
    )
    op.create_index(op.f("ix_diet_plans_athlete_id"), "diet_plans", ["athlete_id"], unique=False)
    op.create_index(op.f("ix_diet_plans_client_id"), "diet_plans", ["client_id"], unique=False)
    op.create_index(op.f("ix_diet_plans_coach_id"), "diet_plans", ["coach_id"], unique=False)
    op.create_table(
        "draft_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("coach_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.Column("program_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "completed",
                "failed",
                name="status",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("is_dismissed", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["client_id"],
            ["clients.id"],
            name=op.f("fk_draft_requests_client_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["coach_id"], ["users.id"], name=op.f("fk_draft_requests_coach_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_draft_requests")),
    )
    op.create_index(
        op.f("ix_draft_requests_client_id_created_at"),
        "draft_requests",
        ["client_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_draft_requests_coach_id_created_at"),
        "draft_requests",
        ["coach_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "exercise_grants",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("exercise_id", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["exercise_id"],
            ["exercises.id"],
            name=op.f("fk_exercise_grants_exercise_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_exercise_grants_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "exercise_id", name=op.f("pk_exercise_grants")),
    )
    op.create_index(
        op.f("ix_exercise_grants_exercise_id"), "exercise_grants", ["exercise_id"], unique=False
    )
    op.create_table(
        "health_reviews",
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("acknowledged_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["client_id"],
            ["clients.id"],
            name=op.f("fk_health_reviews_client_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("client_id", name=op.f("pk_health_reviews")),
    )
    op.create_table(
        "invites",
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("coach_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "redeemed",
                "revoked",
                name="status",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "code ~ '^[ABCDEFGHJKLMNPQRSTUVWXYZ23456789]{6}$'", name=op.f("ck_invites_code_format")
        ),
        sa.ForeignKeyConstraint(
            ["client_id"], ["clients.id"], name=op.f("fk_invites_client_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["coach_id"], ["users.id"], name=op.f("fk_invites_coach_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_invites")),
    )
    op.create_index(op.f("ix_invites_client_id"), "invites", ["client_id"], unique=False)
    op.create_index(op.f("ix_invites_coach_id"), "invites", ["coach_id"], unique=False)
    op.create_index(
        "uq_invites_pending_client_id",
        "invites",
        ["client_id"],
        unique=True,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "one_rep_maxes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("exercise_id", sa.Text(), nullable=False),
        sa.Column("kg", sa.Numeric(precision=12, scale=3), nullable=False),
        sa.Column(
            "source",
            sa.Enum(
                "tested",
                "estimated",
                name="source",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("date", sa.Date(), nullable=False),
        sa.CheckConstraint("kg > 0 AND kg <= 1000", name=op.f("ck_one_rep_maxes_kg_range")),
        sa.ForeignKeyConstraint(
            ["exercise_id"],
            ["exercises.id"],
            name=op.f("fk_one_rep_maxes_exercise_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_one_rep_maxes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "exercise_id", name=op.f("pk_one_rep_maxes")),
    )
    op.create_index(
        op.f("ix_one_rep_maxes_exercise_id"), "one_rep_maxes", ["exercise_id"], unique=False
    )
    op.create_table(
        "programs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.Column("athlete_id", sa.Uuid(), nullable=True),
        sa.Column("revision_of_id", sa.Uuid(), nullable=True),
        sa.Column("is_template", sa.Boolean(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("weeks", sa.Integer(), nullable=False),
        sa.Column("days", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("days_per_week", sa.Integer(), nullable=False),
        sa.Column("featured_exercise_id", sa.Text(), nullable=True),
        sa.Column("pct_cap", sa.Numeric(precision=3, scale=2), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "published",
                "archived",
                name="status",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "source",
            sa.Enum(
                "manual", "ai", name="source", native_enum=False, create_constraint=True, length=32
            ),
            nullable=False,
        ),
        sa.Column("rationale", sa.Text(), nullable=True),
        sa.Column("start_date", sa.Date(), nullable=True),
        sa.Column("weekdays", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "NOT is_template OR (status = 'draft' AND client_id IS NULL AND athlete_id IS NULL)",
            name=op.f("ck_programs_template_is_unassigned"),
        ),
        sa.CheckConstraint("pct_cap BETWEEN 0 AND 1", name=op.f("ck_programs_pct_cap_range")),
        sa.CheckConstraint("weeks BETWEEN 1 AND 16", name=op.f("ck_programs_weeks_range")),
        sa.ForeignKeyConstraint(
            ["athlete_id"], ["users.id"], name=op.f("fk_programs_athlete_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["client_id"], ["clients.id"], name=op.f("fk_programs_client_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_programs_owner_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["revision_of_id"],
            ["programs.id"],
            name=op.f("fk_programs_revision_of_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_programs")),
        sa.UniqueConstraint("revision_of_id", name=op.f("uq_programs_revision_of_id")),
    )
    op.create_index(op.f("ix_programs_athlete_id"), "programs", ["athlete_id"], unique=False)
    op.create_index(op.f("ix_programs_client_id"), "programs", ["client_id"], unique=False)
    op.create_index(op.f("ix_programs_owner_id"), "programs", ["owner_id"], unique=False)
    op.create_index(
        "uq_programs_published_athlete_id",
        "programs",
        ["athlete_id"],
        unique=True,
        postgresql_where=sa.text("status = 'published'"),
    )
    op.create_table(
        "report_comments",
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["client_id"],
            ["clients.id"],
            name=op.f("fk_report_comments_client_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_report_comments_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("client_id", name=op.f("pk_report_comments")),
    )
    op.create_index(
        op.f("ix_report_comments_user_id"), "report_comments", ["user_id"], unique=False
    )
    op.create_table(
        "schedule_rules",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("weekdays", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("local_time", sa.Time(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("duration_minutes", sa.Integer(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column("generated_through", sa.Date(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["client_id"],
            ["clients.id"],
            name=op.f("fk_schedule_rules_client_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_schedule_rules")),
    )
    op.create_index(
        op.f("ix_schedule_rules_client_id"), "schedule_rules", ["client_id"], unique=False
    )
    op.create_table(
        "weekly_summaries",
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("week_start", sa.Date(), nullable=False),
        sa.Column("sets_done", sa.Integer(), nullable=False),
        sa.Column("sets_prescribed", sa.Integer(), nullable=False),
        sa.Column("prs", sa.Integer(), nullable=False),
        sa.Column("weight_change_kg", sa.Numeric(precision=12, scale=3), nullable=True),
        sa.Column("text", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["client_id"],
            ["clients.id"],
            name=op.f("fk_weekly_summaries_client_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("client_id", "week_start", name=op.f("pk_weekly_summaries")),
    )
    op.create_table(
        "appointments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("rule_id", sa.Uuid(), nullable=True),
        sa.Column("occurrence_date", sa.Date(), nullable=True),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("duration_minutes", sa.Integer(), nullable=False),
        sa.Column(
            "outcome",
            sa.Enum(
                "scheduled",
                "completed",
                "missed",
                "cancelled",
                "rescheduled",
                name="outcome",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("replacement_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "duration_minutes BETWEEN 15 AND 240",
            name=op.f("ck_appointments_duration_minutes_range"),
        ),
        sa.ForeignKeyConstraint(
            ["client_id"],
            ["clients.id"],
            name=op.f("fk_appointments_client_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["replacement_id"],
            ["appointments.id"],
            name=op.f("fk_appointments_replacement_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["rule_id"],
            ["schedule_rules.id"],
            name=op.f("fk_appointments_rule_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_appointments")),
        sa.UniqueConstraint("replacement_id", name=op.f("uq_appointments_replacement_id")),
        sa.UniqueConstraint(
            "rule_id", "occurrence_date", name=op.f("uq_appointments_rule_id_occurrence_date")
        ),
    )
    op.create_index(
        op.f("ix_appointments_client_id_at"), "appointments", ["client_id", "at"], unique=False
    )
    op.create_table(
        "draft_reports",
        sa.Column("program_id", sa.Uuid(), nullable=False),
        sa.Column("facts", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["program_id"],
            ["programs.id"],
            name=op.f("fk_draft_reports_program_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("program_id", name=op.f("pk_draft_reports")),
    )
    op.create_table(
        "planned_workouts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("program_id", sa.Uuid(), nullable=False),
        sa.Column("athlete_id", sa.Uuid(), nullable=True),
        sa.Column("day_id", sa.Text(), nullable=False),
        sa.Column("week", sa.Integer(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("working_set_count", sa.Integer(), nullable=False),
        sa.Column("exercises", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["athlete_id"],
            ["users.id"],
            name=op.f("fk_planned_workouts_athlete_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["program_id"],
            ["programs.id"],
            name=op.f("fk_planned_workouts_program_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_planned_workouts")),
    )
    op.create_index(
        op.f("ix_planned_workouts_athlete_id_due_date"),
        "planned_workouts",
        ["athlete_id", "due_date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_planned_workouts_program_id"), "planned_workouts", ["program_id"], unique=False
    )
    op.create_table(
        "workout_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("logged_by_id", sa.Uuid(), nullable=True),
        sa.Column("planned_workout_id", sa.Uuid(), nullable=True),
        sa.Column("import_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=True),
        sa.Column("prescription", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "in_progress",
                "finished",
                name="status",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("planned_day_count", sa.Integer(), nullable=False),
        sa.Column("prescribed_set_count", sa.Integer(), nullable=False),
        sa.Column("working_set_count", sa.Integer(), nullable=False),
        sa.Column("volume_kg", sa.Numeric(precision=16, scale=3), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("coach_reply", sa.Text(), nullable=False),
        sa.Column("coach_replied_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(status = 'finished') = (finished_at IS NOT NULL)",
            name=op.f("ck_workout_sessions_finished_at"),
        ),
        sa.ForeignKeyConstraint(
            ["import_id"],
            ["history_imports.id"],
            name=op.f("fk_workout_sessions_import_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["logged_by_id"],
            ["users.id"],
            name=op.f("fk_workout_sessions_logged_by_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["planned_workout_id"],
            ["planned_workouts.id"],
            name=op.f("fk_workout_sessions_planned_workout_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_workout_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_workout_sessions")),
    )
    op.create_index(
        op.f("ix_workout_sessions_import_id"), "workout_sessions", ["import_id"], unique=False
    )
    op.create_index(
        op.f("ix_workout_sessions_logged_by_id"), "workout_sessions", ["logged_by_id"], unique=False
    )
    op.create_index(
        op.f("ix_workout_sessions_planned_workout_id"),
        "workout_sessions",
        ["planned_workout_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_workout_sessions_user_id_coach_replied_at"),
        "workout_sessions",
        ["user_id", "coach_replied_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_workout_sessions_user_id_local_date"),
        "workout_sessions",
        ["user_id", "local_date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_workout_sessions_user_id_started_at"),
        "workout_sessions",
        ["user_id", "started_at"],
        unique=False,
    )
    op.create_index(
        "uq_workout_sessions_open_user_id",
        "workout_sessions",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("status = 'in_progress'"),
    )
    op.create_table(
        "exercise_results",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("exercise_id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("best_weight_kg", sa.Numeric(precision=12, scale=3), nullable=False),
        sa.Column("best_reps", sa.Integer(), nullable=False),
        sa.Column("best_seconds", sa.Integer(), nullable=True),
        sa.Column("e1rm_kg", sa.Numeric(precision=12, scale=3), nullable=True),
        sa.Column("basis_kg", sa.Numeric(precision=12, scale=3), nullable=True),
        sa.Column("basis_weight_kg", sa.Numeric(precision=12, scale=3), nullable=True),
        sa.Column("basis_reps", sa.Integer(), nullable=True),
        sa.Column(
            "new_record_type",
            sa.Enum(
                "weight",
                "reps",
                "seconds",
                "assistance",
                "e1rm",
                name="new_record_type",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("new_record_gain", sa.Numeric(precision=12, scale=3), nullable=True),
        sa.Column("record_weight_kg", sa.Numeric(precision=12, scale=3), nullable=False),
        sa.Column("record_reps", sa.Integer(), nullable=False),
        sa.Column("record_seconds", sa.Integer(), nullable=True),
        sa.Column("record_date", sa.Date(), nullable=False),
        sa.Column("record_e1rm_kg", sa.Numeric(precision=12, scale=3), nullable=True),
        sa.ForeignKeyConstraint(
            ["exercise_id"], ["exercises.id"], name=op.f("fk_exercise_results_exercise_id")
        ),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["workout_sessions.id"],
            name=op.f("fk_exercise_results_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_exercise_results_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("session_id", "exercise_id", name=op.f("pk_exercise_results")),
    )
    op.create_index(
        op.f("ix_exercise_results_exercise_id"), "exercise_results", ["exercise_id"], unique=False
    )
    op.create_index(
        op.f("ix_exercise_results_user_id_exercise_id_started_at"),
        "exercise_results",
        ["user_id", "exercise_id", "started_at"],
        unique=False,
    )
    op.create_table(
        "logged_sets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("exercise_id", sa.Text(), nullable=False),
        sa.Column("entry_id", sa.Text(), nullable=False),
        sa.Column("exercise_position", sa.Integer(), nullable=False),
        sa.Column("set_position", sa.Integer(), nullable=False),
        sa.Column("prescribed_set_index", sa.Integer(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "working",
                "warm_up",
                "drop",
                "failure",
                name="kind",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("weight_kg", sa.Numeric(precision=12, scale=3), nullable=False),
        sa.Column("reps", sa.Integer(), nullable=False),
        sa.Column("seconds", sa.Integer(), nullable=True),
        sa.Column("rpe", sa.Numeric(precision=3, scale=1), nullable=True),
        sa.Column("logged_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.CheckConstraint("reps BETWEEN 0 AND 200", name=op.f("ck_logged_sets_reps_range")),
        sa.CheckConstraint("rpe BETWEEN 6 AND 10", name=op.f("ck_logged_sets_rpe_range")),
        sa.CheckConstraint(
            "seconds BETWEEN 0 AND 86400", name=op.f("ck_logged_sets_seconds_range")
        ),
        sa.CheckConstraint(
            "weight_kg BETWEEN 0 AND 1000", name=op.f("ck_logged_sets_weight_kg_range")
        ),
        sa.ForeignKeyConstraint(
            ["exercise_id"], ["exercises.id"], name=op.f("fk_logged_sets_exercise_id")
        ),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["workout_sessions.id"],
            name=op.f("fk_logged_sets_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_logged_sets")),
    )
    op.create_index(
        op.f("ix_logged_sets_exercise_id"), "logged_sets", ["exercise_id"], unique=False
    )
    op.create_index(op.f("ix_logged_sets_session_id"), "logged_sets", ["session_id"], unique=False)
    op.create_table(
        "athlete_exercise_stats",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("exercise_id", sa.Text(), nullable=False),
        sa.Column("last_session_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["last_session_id", "exercise_id"],
            ["exercise_results.session_id", "exercise_results.exercise_id"],
            name=op.f("fk_athlete_exercise_stats_last_session_id_exercise_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_athlete_exercise_stats_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "exercise_id", name=op.f("pk_athlete_exercise_stats")),
    )
    op.create_index(
        op.f("ix_athlete_exercise_stats_last_session_id"),
        "athlete_exercise_stats",
        ["last_session_id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_athlete_exercise_stats_last_session_id"), table_name="athlete_exercise_stats"
    )
    op.drop_table("athlete_exercise_stats")
    op.drop_index(op.f("ix_logged_sets_session_id"), table_name="logged_sets")
    op.drop_index(op.f("ix_logged_sets_exercise_id"), table_name="logged_sets")
    op.drop_table("logged_sets")
    op.drop_index(
        op.f("ix_exercise_results_user_id_exercise_id_started_at"), table_name="exercise_results"
    )
    op.drop_index(op.f("ix_exercise_results_exercise_id"), table_name="exercise_results")
    op.drop_table("exercise_results")
    op.drop_index(
        "uq_workout_sessions_open_user_id",
        table_name="workout_sessions",
        postgresql_where=sa.text("status = 'in_progress'"),
    )
    op.drop_index(op.f("ix_workout_sessions_user_id_started_at"), table_name="workout_sessions")
    op.drop_index(op.f("ix_workout_sessions_user_id_local_date"), table_name="workout_sessions")
    op.drop_index(
        op.f("ix_workout_sessions_user_id_coach_replied_at"), table_name="workout_sessions"
    )
    op.drop_index(op.f("ix_workout_sessions_planned_workout_id"), table_name="workout_sessions")
    op.drop_index(op.f("ix_workout_sessions_logged_by_id"), table_name="workout_sessions")
    op.drop_index(op.f("ix_workout_sessions_import_id"), table_name="workout_sessions")
    op.drop_table("workout_sessions")
    op.drop_index(op.f("ix_planned_workouts_program_id"), table_name="planned_workouts")
    op.drop_index(op.f("ix_planned_workouts_athlete_id_due_date"), table_name="planned_workouts")
    op.drop_table("planned_workouts")
    op.drop_table("draft_reports")
    op.drop_index(op.f("ix_appointments_client_id_at"), table_name="appointments")
    op.drop_table("appointments")
    op.drop_table("weekly_summaries")
    op.drop_index(op.f("ix_schedule_rules_client_id"), table_name="schedule_rules")
    op.drop_table("schedule_rules")
    op.drop_index(op.f("ix_report_comments_user_id"), table_name="report_comments")
    op.drop_table("report_comments")
    op.drop_index(
        "uq_programs_published_athlete_id",
        table_name="programs",
        postgresql_where=sa.text("status = 'published'"),
    )
    op.drop_index(op.f("ix_programs_owner_id"), table_name="programs")
    op.drop_index(op.f("ix_programs_client_id"), table_name="programs")
    op.drop_index(op.f("ix_programs_athlete_id"), table_name="programs")
    op.drop_table("programs")
    op.drop_index(op.f("ix_one_rep_maxes_exercise_id"), table_name="one_rep_maxes")
    op.drop_table("one_rep_maxes")
    op.drop_index(
        "uq_invites_pending_client_id",
        table_name="invites",
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.drop_index(op.f("ix_invites_coach_id"), table_name="invites")
    op.drop_index(op.f("ix_invites_client_id"), table_name="invites")
    op.drop_table("invites")
    op.drop_table("health_reviews")
    op.drop_index(op.f("ix_exercise_grants_exercise_id"), table_name="exercise_grants")
    op.drop_table("exercise_grants")
    op.drop_index(op.f("ix_draft_requests_coach_id_created_at"), table_name="draft_requests")
    op.drop_index(op.f("ix_draft_requests_client_id_created_at"), table_name="draft_requests")
    op.drop_table("draft_requests")
    op.drop_index(op.f("ix_diet_plans_coach_id"), table_name="diet_plans")
    op.drop_index(op.f("ix_diet_plans_client_id"), table_name="diet_plans")
    op.drop_index(op.f("ix_diet_plans_athlete_id"), table_name="diet_plans")
    op.drop_table("diet_plans")
    op.drop_index(op.f("ix_client_notes_client_id_created_at"), table_name="client_notes")
    op.drop_table("client_notes")
    op.drop_index(op.f("ix_check_in_photos_check_in_id"), table_name="check_in_photos")
    op.drop_table("check_in_photos")
    op.drop_index(op.f("ix_activity_events_subject_id"), table_name="activity_events")
    op.drop_index(op.f("ix_activity_events_coach_id_at_id"), table_name="activity_events")
    op.drop_table("activity_events")
    op.drop_table("subscriptions")
    op.drop_table("report_brandings")
    op.drop_index(op.f("ix_invite_failures_user_id"), table_name="invite_failures")
    op.drop_table("invite_failures")
    op.drop_table("intakes")
    op.drop_index(op.f("ix_history_imports_user_id"), table_name="history_imports")
    op.drop_table("history_imports")
    op.drop_index(op.f("ix_health_risks_user_id"), table_name="health_risks")
    op.drop_table("health_risks")
    op.drop_index(op.f("ix_foods_owner_id"), table_name="foods")
    op.drop_table("foods")
    op.drop_index(op.f("ix_exercises_owner_id"), table_name="exercises")
    op.drop_table("exercises")
    op.drop_index(
        "uq_clients_active_user_id",
        table_name="clients",
        postgresql_where=sa.text("status = 'active'"),
    )
    op.drop_index(op.f("ix_clients_user_id"), table_name="clients")
    op.drop_index(op.f("ix_clients_coach_id"), table_name="clients")
    op.drop_table("clients")
    op.drop_index(op.f("ix_check_ins_user_id_date_created_at"), table_name="check_ins")
    op.drop_table("check_ins")
    op.drop_index(op.f("ix_auth_tokens_user_id"), table_name="auth_tokens")
    op.drop_table("auth_tokens")
    op.drop_table("users")
    op.drop_index(op.f("ix_sign_in_codes_identifier_hash_created_at"), table_name="sign_in_codes")
    op.drop_table("sign_in_codes")
