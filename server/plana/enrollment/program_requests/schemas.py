from uuid import UUID

from plana.core.schemas import Schema, Timestamp


class ProgramRequestPath(Schema):
    request_id: UUID


class ProgramRequester(Schema):
    display_name: str
    email: str


class OpenProgramRequest(Schema):
    id: UUID
    name: str
    time_zone: str
    director_name: str
    director_email: str
    created_at: Timestamp
    user: ProgramRequester


class OpenProgramRequestList(Schema):
    items: list[OpenProgramRequest]
