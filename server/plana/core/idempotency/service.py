"""A request that repeats an earlier one, with the same Idempotency-Key header, receives the earlier response."""

from base64 import urlsafe_b64encode
from collections.abc import Callable
from datetime import timedelta
from hashlib import sha256
from uuid import UUID

from cryptography.fernet import Fernet
from flask import Response, request
from pydantic import BaseModel
from sqlalchemy import func, select

from plana.core.database import db
from plana.core.dates import get_now
from plana.core.errors import ApiError
from plana.core.hashing import compute_keyed_hash
from plana.core.idempotency.models import StoredResponse

IDEMPOTENCY_HEADER = "Idempotency-Key"
RESPONSE_LIFETIME = timedelta(days=1)


class ResponseContent(BaseModel):
    status: int
    headers: list[tuple[str, str]]
    body: str


def parse_idempotency_key() -> UUID:
    try:
        return UUID(request.headers[IDEMPOTENCY_HEADER])
    except ValueError as error:
        raise ApiError(400, "invalid_idempotency_key", f"The {IDEMPOTENCY_HEADER} header must be a UUID") from error


def encrypt_response(response: Response, cipher: Fernet) -> bytes:
    content = ResponseContent(
        status=response.status_code, headers=list(response.headers), body=response.get_data(as_text=True)
    )
    return cipher.encrypt(content.model_dump_json().encode())


def decrypt_response(ciphertext: bytes, cipher: Fernet) -> Response:
    content = ResponseContent.model_validate_json(cipher.decrypt(ciphertext))
    return Response(content.body, content.status, content.headers)


def run_view_once(run_view: Callable[[], Response], user_id: UUID | None) -> Response:
    """The response is stored in the transaction of `run_view`, so a request that fails can be attempted again.

    A response can hold tokens. Its encryption key derives from the Idempotency-Key, which the server never stores.
    """
    body_hash = sha256(request.get_data()).hexdigest()
    request_parts = (str(parse_idempotency_key()), str(user_id), request.method, request.full_path, body_hash)
    request_hash = compute_keyed_hash("stored_response", *request_parts)
    cipher = Fernet(urlsafe_b64encode(bytes.fromhex(compute_keyed_hash("stored_response_key", *request_parts))))

    # A retry that overlaps the first attempt waits here until that one has committed or failed.
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(request_hash, 0))))
    if stored := db.session.get(StoredResponse, request_hash):
        return decrypt_response(stored.ciphertext, cipher)

    response = run_view()
    ciphertext = encrypt_response(response, cipher)
    db.session.add(
        StoredResponse(request_hash=request_hash, ciphertext=ciphertext, expires_at=get_now() + RESPONSE_LIFETIME)
    )
    return response
