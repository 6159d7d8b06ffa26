"""The development entry: `python -m dev`."""

import sys

import psycopg
from werkzeug.serving import make_server

from dev.app import DevelopmentSettings, create_development_app
from dev.databases import apply_migrations, create_database_if_missing
from upfront_server.settings import load_settings

# A phone on the same network must reach the server, which is also why it has no debugger.
ALL_INTERFACES = "0.0.0.0"  # noqa: S104


def main() -> None:
    settings = load_settings(DevelopmentSettings)
    try:
        create_database_if_missing(settings.database_url)
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        sys.exit(f"Entitlement server not started: start PostgreSQL or set DATABASE_URL ({reason})")
    app = create_development_app(settings)
    apply_migrations(app)
    server = make_server(ALL_INTERFACES, settings.port, app, threaded=True)
    print(f"Entitlement server with the fake store: http://localhost:{server.port}", flush=True)
    server.serve_forever()


if __name__ == "__main__":
    main()
