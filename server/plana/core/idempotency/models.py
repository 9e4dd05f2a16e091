from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from plana.core.database import Base


class StoredResponse(Base):
    """The response to a committed write. Only a repetition of that request yields the key that decrypts it."""

    __tablename__ = "stored_responses"

    request_hash: Mapped[str] = mapped_column(primary_key=True)
    ciphertext: Mapped[bytes]
    expires_at: Mapped[datetime]
