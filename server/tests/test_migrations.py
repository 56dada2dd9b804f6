from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from flask_migrate import downgrade, upgrade

from kasrat.models.base import Base, db
from tests.support.program_factories import create_published_program, get_personal_target
from tests.support.session_factories import log_session


def test_migrations_build_the_schema_of_the_models(app):
    context = MigrationContext.configure(db.session.connection(), opts={"compare_type": True})

    assert compare_metadata(context, Base.metadata) == []


def test_rows_survive_a_downgrade_and_an_upgrade(lifter, lifter_api):
    create_published_program(get_personal_target(lifter))
    log_session(lifter_api, {})
    path = f"/users/{lifter.id}/today"
    today_before = lifter_api.get(path).json
    db.session.close()

    downgrade(revision="0001")
    upgrade()

    assert lifter_api.get(path).json == today_before
