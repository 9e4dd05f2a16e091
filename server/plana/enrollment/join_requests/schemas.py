from typing import Literal
from uuid import UUID

from pydantic import Field, StrictBool

from plana.core.codes import Code
from plana.core.schemas import Schema
from plana.directory.memberships import MemberRole


class JoinBody(Schema):
    """Either an invitation `code`, or the `programId` and `role` of a join request."""

    code: Code | None = None
    leave_current_program: StrictBool = Field(False, description="Confirms that `code` may end an active membership.")
    program_id: UUID | None = None
    role: Literal[MemberRole.FELLOW, MemberRole.ATTENDING, MemberRole.COORDINATOR] = MemberRole.FELLOW
