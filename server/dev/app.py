"""The server with the fake store, open to the browser preview."""

from apiflask import APIFlask
from flask_cors import CORS

from dev.fake_store import FakeStore
from upfront_server.app import create_app
from upfront_server.settings import Settings
from upfront_server.stores.base import Store

PREVIEW_ORIGIN_PATTERN = r"^http://(localhost|127\.0\.0\.1)(:\d+)?$"


class DevelopmentSettings(Settings):
    database_url: str = "postgresql:///upfront_dev"
    port: int = 8000


def create_development_app(settings: Settings) -> APIFlask:
    app = create_app(settings, dict.fromkeys(Store, FakeStore()))
    CORS(app, origins=[PREVIEW_ORIGIN_PATTERN])
    return app
