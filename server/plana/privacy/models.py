from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from plana.core.database import Base


class DataCopy(Base):
    """The ZIP file of a user's latest finished export request."""

    __tablename__ = "data_copies"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    archive: Mapped[bytes] = mapped_column(deferred=True)
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
