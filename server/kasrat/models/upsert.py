from sqlalchemy.dialects.postgresql import Insert, insert

from kasrat.models.base import Base


def build_upsert(model: type[Base]) -> Insert:
    """Return an INSERT that replaces the row with the same primary key."""
    table = Base.metadata.tables[model.__tablename__]
    statement = insert(table)
    updates = {
        column: statement.excluded[column.name] for column in table.c if not column.primary_key
    }
    return statement.on_conflict_do_update(constraint=table.primary_key, set_=updates)
