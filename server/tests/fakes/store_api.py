"""What the two fake store APIs share."""

from contextlib import contextmanager
from threading import Thread

from flask import Flask
from werkzeug.serving import WSGIRequestHandler, make_server

APP_IDENTIFIER = "app.upfront.mobile"
YEARLY = "upfront.premium.yearly"
MONTHLY = "upfront.premium.monthly"


class SilentRequestHandler(WSGIRequestHandler):
    """Keeps the fake's own access log, which contains receipts, out of the captured log."""

    def log(self, *_arguments):
        pass


class FakeStoreApi:
    def __init__(self):
        self.app = Flask(__name__)
        self.purchases = {}
        self.read_count = 0
        # A Flask return value that replaces the answer to every state read.
        self.forced_response = None
        # Called once, after the next read has computed its answer and before it sends it.
        self.on_next_read = None

    @contextmanager
    def serve_requests(self):
        server = make_server(
            "127.0.0.1", 0, self.app, threaded=True, request_handler=SilentRequestHandler
        )
        self.url = f"http://127.0.0.1:{server.port}"
        thread = Thread(target=server.serve_forever, kwargs={"poll_interval": 0.005})
        thread.start()
        try:
            yield self
        finally:
            server.shutdown()
            thread.join()

    def finish_read(self, response):
        self.read_count += 1
        callback, self.on_next_read = self.on_next_read, None
        if callback:
            callback()
        return self.forced_response or response
