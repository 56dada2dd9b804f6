"""Finding and locking a user's row."""

from sqlalchemy import select

from kasrat.domain.identifiers import Identifier
from kasrat.models.base import db
from kasrat.models.user import User


def lock_user(user: User) -> None:
    """Reload user, and make other writers of that user wait until the transaction ends.

    FOR NO KEY UPDATE does not block the insertion of rows that refer to the user.
    """
    db.session.refresh(user, with_for_update={"key_share": True})


def find_user(identifier: Identifier) -> User | None:
    column = User.phone if identifier.is_phone else User.email
    return db.session.scalar(select(User).where(column == identifier.value))
