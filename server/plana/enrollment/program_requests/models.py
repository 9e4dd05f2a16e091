from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from plana.core.database import Entity
from plana.core.dates import get_now
from plana.directory.users import User


class ProgramRequest(Entity):
    """An open request. Its answer or cancellation deletes the row."""

    __tablename__ = "program_requests"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), unique=True)
    name: Mapped[str]
    time_zone: Mapped[str]
    director_name: Mapped[str]
    director_email: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_now)

    user: Mapped[User] = relationship()
