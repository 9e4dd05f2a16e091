from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, false
from sqlalchemy.orm import Mapped, mapped_column

from plana.core.database import Entity
from plana.core.dates import get_now


class QueuedMail(Entity):
    """A message that the SMTP server has not accepted yet. Delivery deletes the row."""

    __tablename__ = "queued_mail"

    recipient: Mapped[str]
    subject: Mapped[str]
    text_body: Mapped[str]
    html_body: Mapped[str]
    # The user whom the message is for or about. Erasing that user erases the message.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    is_urgent: Mapped[bool] = mapped_column(server_default=false())
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_now, index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_now)
