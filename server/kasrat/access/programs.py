"""Authorized access to programs. An athlete sees another author's program once it is published."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select

from kasrat.access.clients import get_writable_client_for_coach, require_trainer
from kasrat.domain.enums import ProgramStatus
from kasrat.errors import NotFoundError
from kasrat.models.base import db
from kasrat.models.client import Client
from kasrat.models.program import Program
from kasrat.models.user import User


@dataclass(frozen=True)
class ProgramTarget:
    """A program's author and whom it is for. A template has neither client nor athlete."""

    owner: User
    client: Client | None
    athlete: User | None

    @property
    def is_template(self) -> bool:
        return self.client is None and self.athlete is None

    @property
    def settings_user(self) -> User:
        """The user whose unit and time zone apply."""
        return self.athlete or self.owner


def build_program_visibility_filter(viewer: User) -> ColumnElement[bool]:
    return or_(
        Program.owner_id == viewer.id,
        and_(Program.athlete_id == viewer.id, Program.status != ProgramStatus.DRAFT),
    )


def get_visible_program(viewer: User, program_id: UUID) -> Program:
    return _get_program(program_id, build_program_visibility_filter(viewer), is_locked=False)


def lock_visible_program(viewer: User, program_id: UUID) -> Program:
    return _get_program(program_id, build_program_visibility_filter(viewer), is_locked=True)


def lock_writable_program(owner: User, program_id: UUID) -> tuple[Program, ProgramTarget]:
    """Lock one of owner's programs until the commit, unless its client is read-only."""
    program = _get_program(program_id, Program.owner_id == owner.id, is_locked=True)
    return program, get_writable_target(owner, program.client_id, is_template=program.is_template)


def get_writable_target(
    owner: User, client_id: UUID | None, *, is_template: bool = False
) -> ProgramTarget:
    if client_id:
        client = get_writable_client_for_coach(owner, client_id)
        return ProgramTarget(owner, client, client.user)
    if is_template:
        require_trainer(owner)
        return ProgramTarget(owner, client=None, athlete=None)
    return ProgramTarget(owner, client=None, athlete=owner)


def _get_program(program_id: UUID, condition: ColumnElement[bool], *, is_locked: bool) -> Program:
    statement = select(Program).where(Program.id == program_id, condition)
    if is_locked:
        statement = statement.with_for_update(key_share=True).execution_options(
            populate_existing=True
        )
    program = db.session.scalar(statement)
    if program is None:
        raise NotFoundError("program")
    return program
