"""The API as real gunicorn processes with the production configuration, on a free loopback port."""

import os
import signal
import socket
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parents[1]


@contextmanager
def run_api(settings, worker_count=1, access_log_path=os.devnull, other_server_directory=None):
    """Yield the API's base URL. Leaving the block sends SIGKILL to its processes.

    `other_server_directory` runs the server of another checkout, with that directory's .venv.
    """
    python_path = other_server_directory / ".venv/bin/python" if other_server_directory else sys.executable
    environment = os.environ | {
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key,
        "PUBLIC_URL": settings.public_url,
        "TRUSTED_PROXY_COUNT": str(settings.trusted_proxy_count),
        "EVENT_LOG_DIRECTORY": str(settings.event_log_directory),
        "LOCK_TIMEOUT_MS": str(settings.lock_timeout_ms),
        "STATEMENT_TIMEOUT_MS": str(settings.statement_timeout_ms),
        "WEBSITE_DIRECTORY": str(settings.website_directory),
    }
    # gunicorn inherits the listening socket, so the first request waits until it is ready.
    with socket.create_server(("127.0.0.1", 0)) as listener:
        options = [
            f"--bind=fd://{listener.fileno()}",
            f"--workers={worker_count}",
            f"--access-logfile={access_log_path}",
            "--log-level=warning",
        ]
        process = subprocess.Popen(
            [python_path, "-m", "gunicorn", *options],
            cwd=other_server_directory or SERVER_DIRECTORY,
            env=environment,
            pass_fds=[listener.fileno()],
            process_group=0,
        )
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
    try:
        yield base_url
    finally:
        os.killpg(process.pid, signal.SIGKILL)
        process.wait()
