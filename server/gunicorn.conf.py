"""gunicorn loads this file when it starts in this directory. Command-line options override it."""

import gc
import os
from typing import Any

from plana.core.access_log import ACCESS_LOG_FORMAT
from plana.core.events.storage import check_event_log

# With the default of 700, the collector scans the live objects of one full push dozens of times.
GC_ALLOCATION_THRESHOLD = 20_000

wsgi_app = "plana.app:create_app()"
# Invalid settings then stop the master process with one error, before any worker starts.
preload_app = True

workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
threads = 4
# Longer than a proxy's usual 60-second idle timeout, so the proxy never reuses a connection that gunicorn is closing.
keepalive = 75
control_socket_disable = True

accesslog = "-"
access_log_format = ACCESS_LOG_FORMAT


def on_starting(server: Any) -> None:
    with server.app.wsgi().app_context():
        check_event_log()


def pre_fork(_server: object, _worker: object) -> None:
    """Exclude the preloaded application from garbage collection. A large response would otherwise rescan all of it."""
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
