from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from kasrat.models.base import Base, db


def test_migrations_build_the_schema_of_the_models(app):
    context = MigrationContext.configure(db.session.connection(), opts={"compare_type": True})

    assert compare_metadata(context, Base.metadata) == []
