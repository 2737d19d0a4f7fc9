"""Kills a pool process of the release Celery worker in the middle of a task."""

import json
import os
import signal
import subprocess
import sys
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Event, Thread

import pytest
from tenacity import Retrying, retry_if_result, stop_after_delay, wait_fixed

from quarterbell.summaries.models import StoredSummary
from quarterbell.sync.models import SyncSuccess
from quarterbell.sync.tasks import SYNC_TASK_NAME
from tests.factories import create_company
from tests.fake_provider import load_rows
from tests.transcripts.factories import create_transcript

TIMEOUT_SECONDS = 90
# The release worker, except that the loss of a process is reported after 0.1 s instead of 10 s.
WORKER_SCRIPT = """
from quarterbell.worker import app
app.conf.worker_lost_wait = 0.1
app.worker_main(["worker", "--concurrency=1", "--without-mingle", "--without-gossip"])
"""


class StallingHandler(BaseHTTPRequestHandler):
    """Leaves the first request unanswered, and answers later ones with a dividend."""

    def do_GET(self):
        if not self.server.is_stalled.is_set():
            self.server.is_stalled.set()
            self.server.is_closing.wait(TIMEOUT_SECONDS)
            return
        self.rfile.read(int(self.headers.get("Content-Length", 0)))
        self.send_response(200)
        self.end_headers()
        self.wfile.write(json.dumps([{"date": "2027-02-08", "amount": 0.26}]).encode())

    do_POST = do_GET  # noqa: N815


@pytest.fixture
def upstream():
    """Stands in for both the provider and the language model."""
    with ThreadingHTTPServer(("127.0.0.1", 0), StallingHandler) as server:
        server.is_stalled, server.is_closing = Event(), Event()
        Thread(target=server.serve_forever, args=[0.01]).start()
        yield server
        server.is_closing.set()
        server.shutdown()


@pytest.fixture
def worker(runtime, environment, upstream):
    create_company(runtime)
    url = f"http://127.0.0.1:{upstream.server_port}"
    with subprocess.Popen(
        [sys.executable, "-c", WORKER_SCRIPT],
        env=os.environ | {"MARKET_DATA_URL": url, "SUMMARIZER_URL": url},
        start_new_session=True,
    ) as process:
        yield process
        os.killpg(process.pid, signal.SIGKILL)


def kill_stalled_process(worker, upstream):
    assert upstream.is_stalled.wait(TIMEOUT_SECONDS)
    for line in subprocess.check_output(["ps", "-A", "-o", "pid=,ppid="], text=True).splitlines():
        process_id, parent_id = map(int, line.split())
        if parent_id == worker.pid:
            os.kill(process_id, signal.SIGKILL)


def wait_for_rows(runtime, model):
    retrying = Retrying(
        retry=retry_if_result(lambda rows: not rows),
        wait=wait_fixed(0.1),
        stop=stop_after_delay(TIMEOUT_SECONDS),
    )
    return retrying(load_rows, runtime, model)


def test_sync_is_redelivered_and_completes(runtime, worker, upstream):
    runtime.task_queue.send_task(SYNC_TASK_NAME, args=["dividends"])

    kill_stalled_process(worker, upstream)

    assert [row.resource for row in wait_for_rows(runtime, SyncSuccess)] == ["dividends"]


def test_summary_is_redelivered_and_stored(runtime, client, worker, upstream):
    create_transcript(runtime)
    client.post("/transcripts/CROX_1/summary")

    kill_stalled_process(worker, upstream)

    assert [row.transcript_id for row in wait_for_rows(runtime, StoredSummary)] == ["CROX_1"]
