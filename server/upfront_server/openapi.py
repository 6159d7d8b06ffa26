"""Writes openapi.json: `python -m upfront_server.openapi`."""

import json
from pathlib import Path
from typing import Any, cast

from upfront_server.app import create_app
from upfront_server.settings import Settings

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def render_openapi() -> str:
    # SQLAlchemy connects on first use, and describing the routes uses no database.
    app = create_app(Settings(database_url="postgresql://"), store_clients={})
    spec = cast("dict[str, Any]", app.spec)
    # APIFlask requires the body, but describes it as optional.
    spec["paths"]["/entitlement/verify"]["post"]["requestBody"]["required"] = True
    return json.dumps(spec, indent=2) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi(), encoding="utf-8")
