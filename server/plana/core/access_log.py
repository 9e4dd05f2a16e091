"""gunicorn's access log. It prints a request's route pattern, because a URL can hold a token or search text."""

from flask import request

# Time, client address, method, route, status, response size and duration. `{name}e` reads the WSGI environ.
ACCESS_LOG_FORMAT = "%(t)s %({remote_addr}e)s %(m)s %({plana.route}e)s %(s)s %(B)sB %(M)sms"


def record_route() -> None:
    if request.url_rule:
        request.environ["plana.route"] = request.url_rule.rule
