"""The API's single error shape, and the handlers that produce it."""

from flask import Flask, Response, current_app, jsonify, request
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError, OperationalError
from werkzeug.exceptions import BadRequest, HTTPException, RequestEntityTooLarge

from plana.core.schemas import Schema
from plana.core.settings import MAX_REQUEST_BYTES
from plana.core.validation_messages import describe_failure

# The type of a PydanticCustomError whose message is written for users and is returned unchanged.
USER_MESSAGE_ERROR_TYPE = "user_message"


class ErrorBody(Schema):
    code: str
    message: str
    field: str | None = None


class ApiError(Exception):
    """A refused request or sync item. `field` is the camelCase name of the invalid input."""

    def __init__(self, status: int, code: str, message: str, field: str | None = None) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.message = message
        self.field = field

    def build_response(self) -> Response:
        body = ErrorBody(code=self.code, message=self.message, field=self.field)
        response = jsonify(body.model_dump(exclude_none=True))
        response.status_code = self.status
        return response


class FieldError(ApiError):
    def __init__(self, field: str | None, message: str) -> None:
        super().__init__(422, "invalid_input", message, field)


class ForbiddenError(ApiError):
    def __init__(self, message: str = "You don’t have access to this.") -> None:
        super().__init__(403, "forbidden", message)


class NotFoundError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(404, "not_found", message)


class RetryLaterError(ApiError):
    def __init__(self, status: int, code: str, message: str, retry_delay_seconds: int) -> None:
        super().__init__(status, code, message)
        self.retry_delay_seconds = retry_delay_seconds

    def build_response(self) -> Response:
        response = super().build_response()
        response.headers["Retry-After"] = str(self.retry_delay_seconds)
        return response


class UnavailableError(RetryLaterError):
    def __init__(self, code: str) -> None:
        super().__init__(503, code, "Plana is unavailable. Try again shortly.", retry_delay_seconds=5)


def convert_validation_error(error: ValidationError) -> FieldError:
    """Describe the first failure in `error` without repeating the rejected value."""
    detail = error.errors(include_input=False)[0]
    field = ".".join(str(part) for part in detail["loc"]) or None
    return FieldError(field, detail["msg"] if detail["type"] == USER_MESSAGE_ERROR_TYPE else describe_failure(detail))


def build_validation_response(error: ValidationError) -> Response:
    refusal = convert_validation_error(error)
    # A path parameter comes from the address of a screen, and not from a form.
    if refusal.field in (request.view_args or {}):
        refusal = FieldError(refusal.field, "This link isn’t right. Check that you have all of it.")
    return refusal.build_response()


def check_json_body() -> None:
    """Name the cause of an unreadable body, which flask-openapi3 would report as missing fields."""
    if not request.get_data():
        return
    # get_data truncates a chunked body at the size limit without raising an error.
    if request.content_length is None and request.input_stream.read(1):
        raise RequestEntityTooLarge()
    try:
        body = request.get_json()
    except (BadRequest, RecursionError) as error:
        raise ApiError(400, "malformed_json", "The request body is not valid JSON") from error
    if not isinstance(body, dict):
        raise FieldError(None, "The request body must be a JSON object")


def handle_http_error(error: HTTPException) -> Response:
    code = error.name.lower().replace(" ", "_")
    response = ApiError(error.code or 500, code, error.description or error.name).build_response()
    response.headers.extend((name, value) for name, value in error.get_headers() if name != "Content-Type")
    return response


def handle_oversized_body(_error: RequestEntityTooLarge) -> Response:
    return ApiError(413, "request_too_large", f"The request body exceeds {MAX_REQUEST_BYTES} bytes").build_response()


def handle_database_error(error: DBAPIError) -> Response:
    is_unavailable = isinstance(error, OperationalError) or error.connection_invalidated
    # The driver's message for any other error can quote row values, so the statement is logged instead.
    detail = str(error.orig).partition("\n")[0] if is_unavailable else error.statement
    current_app.logger.error("%s in %s: %s", type(error.orig).__name__, request.endpoint, detail)
    if is_unavailable:
        return UnavailableError("database_unavailable").build_response()
    return ApiError(500, "internal_server_error", "Something went wrong on our side.").build_response()


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, lambda error: error.build_response())
    app.register_error_handler(HTTPException, handle_http_error)
    app.register_error_handler(RequestEntityTooLarge, handle_oversized_body)
    app.register_error_handler(DBAPIError, handle_database_error)
