from typing import Literal
from uuid import UUID

from pydantic import Field, StrictBool

from plana.codes import Code
from plana.members.models import MemberRole
from plana.schemas import Schema


class JoinBody(Schema):
    """Either an invitation `code`, or the `programId` and `role` of a join request."""

    code: Code | None = None
    leave_current_program: StrictBool = Field(False, description="Confirms that `code` may end an active membership.")
    program_id: UUID | None = None
    role: Literal[MemberRole.FELLOW, MemberRole.ATTENDING, MemberRole.COORDINATOR] = MemberRole.FELLOW
