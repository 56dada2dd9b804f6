"""Creating, saving, copying and deleting drafts, templates and revisions."""

from http import HTTPStatus
from uuid import UUID, uuid4

from sqlalchemy import func, select

from kasrat.access.programs import (
    ProgramTarget,
    get_visible_program,
    get_writable_target,
    lock_writable_program,
)
from kasrat.domain.enums import ProgramSource, ProgramStatus
from kasrat.errors import ApiError, NotFoundError
from kasrat.models.base import db
from kasrat.models.program import Program
from kasrat.models.user import User
from kasrat.schemas.programs import ProgramContent, ProgramTargetRequest, SaveProgramRequest
from kasrat.services.program_content import (
    read_program_content,
    resolve_content,
    write_program_content,
)


def add_draft(
    target: ProgramTarget,
    content: ProgramContent,
    *,
    program_id: UUID | None = None,
    source: ProgramSource = ProgramSource.MANUAL,
    rationale: str | None = None,
) -> Program:
    """Flush a draft with computed loads, or return the owner's program that has program_id."""
    if program_id and (existing := _find_created_program(target.owner, program_id)):
        return existing
    resolve_content(content, target)
    program = Program(
        id=program_id or uuid4(),
        owner_id=target.owner.id,
        client_id=target.client.id if target.client else None,
        athlete_id=target.athlete.id if target.athlete else None,
        is_template=target.is_template,
        status=ProgramStatus.DRAFT,
        source=source,
        rationale=rationale,
    )
    write_program_content(program, content)
    db.session.add(program)
    db.session.flush()
    return program


def create_program(
    owner: User,
    request: ProgramTargetRequest,
    content: ProgramContent,
    source: ProgramSource = ProgramSource.MANUAL,
) -> Program:
    target = get_writable_target(owner, request.client_id, is_template=request.is_template)
    program = add_draft(target, content, program_id=request.id, source=source)
    db.session.commit()
    return program


def copy_program(owner: User, program_id: UUID, request: ProgramTargetRequest) -> Program:
    """The copy keeps the source, so that a generated program stays subject to the health screen."""
    original = get_visible_program(owner, program_id)
    return create_program(owner, request, read_program_content(original), original.source)


def save_program(owner: User, program_id: UUID, request: SaveProgramRequest) -> Program:
    program, target = lock_writable_program(owner, program_id)
    require_draft(program)
    resolve_content(request, target)
    if request.version == program.version:
        write_program_content(program, request)
        program.version += 1
    # A retry after a lost response carries the old version and the stored content.
    elif read_program_content(program).model_dump() != request.model_dump(exclude={"version"}):
        raise build_stale_version_error(program, request.version)
    db.session.commit()
    return program


def revise_program(owner: User, program_id: UUID) -> Program:
    """Return the draft revision of a published program, and create it on the first call."""
    program, target = lock_writable_program(owner, program_id)
    require_live_program(program)
    revision = db.session.scalar(select(Program).where(Program.revision_of_id == program.id))
    if revision is None:
        revision = add_draft(target, read_program_content(program), source=program.source)
        revision.revision_of_id = program.id
        revision.start_date = program.start_date
        revision.weekdays = program.weekdays
    db.session.commit()
    return revision


def delete_draft(owner: User, program_id: UUID) -> None:
    program, _ = lock_writable_program(owner, program_id)
    require_draft(program)
    db.session.delete(program)
    db.session.commit()


def require_draft(program: Program) -> None:
    if program.status is not ProgramStatus.DRAFT:
        raise ApiError(
            HTTPStatus.CONFLICT, "program_not_draft", f"status must be draft, got {program.status}"
        )


def require_live_program(program: Program) -> None:
    if not program.is_live:
        raise ApiError(HTTPStatus.CONFLICT, "program_not_published", "status must be published")


def build_stale_version_error(program: Program, version: int) -> ApiError:
    return ApiError(
        HTTPStatus.CONFLICT, "program_stale", f"version must be {program.version}, got {version}"
    )


def _find_created_program(owner: User, program_id: UUID) -> Program | None:
    # The lock makes a concurrent request with the same id wait for this one's insert.
    db.session.execute(
        select(func.pg_advisory_xact_lock(func.hashtextextended(str(program_id), 0)))
    )
    program = db.session.get(Program, program_id)
    if program and program.owner_id != owner.id:
        raise NotFoundError("program")
    return program
