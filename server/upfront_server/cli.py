"""The entry for `flask db`, which needs DATABASE_URL but no store credentials."""

from upfront_server.app import create_app
from upfront_server.settings import Settings, load_settings

app = create_app(load_settings(Settings), store_clients={})
