from sqlalchemy import event

from kasrat.models.base import db


def count_sql_statements(call):
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    db.session.commit()
    event.listen(db.engine, "before_cursor_execute", record_statement)
    try:
        call()
    finally:
        event.remove(db.engine, "before_cursor_execute", record_statement)
    return len(statements)
