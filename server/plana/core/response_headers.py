"""The security and caching headers of every response."""

from flask import Response, request

CONTENT_SECURITY_POLICY = [
    "default-src 'self'",
    # react-native-web injects style elements, and the print frame of a PDF inherits this policy.
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' data:",
    "font-src 'self' data:",
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
]

SECURITY_HEADERS = {
    "Content-Security-Policy": "; ".join(CONTENT_SECURITY_POLICY),
    "Cross-Origin-Opener-Policy": "same-origin",
    "Cross-Origin-Resource-Policy": "same-origin",
    "Permissions-Policy": "camera=(), geolocation=(), microphone=()",
    # Links in mail carry tokens.
    "Referrer-Policy": "no-referrer",
    # Browsers ignore this header over plain HTTP, so it does not affect development.
    "Strict-Transport-Security": "max-age=31536000",
    "X-Content-Type-Options": "nosniff",
}


def add_response_headers(response: Response) -> Response:
    response.headers.update(SECURITY_HEADERS)
    if request.blueprint != "website":
        response.headers["Cache-Control"] = "no-store"
    return response
