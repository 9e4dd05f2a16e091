from pydantic import Field

from plana.core.schemas import Schema, Timestamp


class EmailSettings(Schema):
    email: str
    program_name: str | None = Field(description="Null after the attending's removal from the program.")
    is_subscribed: bool
    is_awaiting_confirmation: bool
    pending_count: int = Field(description="The requests that wait for this attending's answer.")
    erasure_at: Timestamp | None = Field(description="The end of the cancellation period of a requested deletion.")
