"""The application factory."""

from collections.abc import Mapping

from apiflask import APIFlask
from flask import Response, abort, request
from flask.json.provider import DefaultJSONProvider
from pydantic_core import from_json
from werkzeug.middleware.proxy_fix import ProxyFix

from upfront_server.database import init_database
from upfront_server.entitlements import EntitlementService
from upfront_server.errors import MAX_BODY_BYTES, register_error_handlers
from upfront_server.settings import Settings
from upfront_server.stores.base import Store, StoreClient
from upfront_server.views import blueprint, limiter


class DepthLimitedJSONProvider(DefaultJSONProvider):
    """Rejects deeply nested JSON as invalid, where the standard parser overflows the stack."""

    def loads(self, s: str | bytes, **_options: object) -> object:
        return from_json(s)


def create_app(settings: Settings, store_clients: Mapping[Store, StoreClient]) -> APIFlask:
    app = APIFlask(
        __name__,
        title="Upfront entitlement API",
        version="1.0.0",
        spec_path=None,
        docs_path=None,
    )
    app.json = DepthLimitedJSONProvider(app)
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        MAX_CONTENT_LENGTH=MAX_BODY_BYTES + 1,
        RATELIMIT_STORAGE_URI=settings.rate_limit_storage_url,
        RATELIMIT_STORAGE_OPTIONS={"socket_connect_timeout": 0.5, "socket_timeout": 0.5},
        RATELIMIT_IN_MEMORY_FALLBACK_ENABLED=True,
        RATELIMIT_HEADERS_ENABLED=True,
    )
    app.extensions["entitlement_service"] = EntitlementService(settings, store_clients)
    init_database(app, settings.database_url)
    limiter.init_app(app)
    register_error_handlers(app)
    app.register_blueprint(blueprint)
    app.before_request(_reject_oversized_body)
    app.after_request(_forbid_caching)
    if settings.trusted_proxy_count:
        # Reassigning wsgi_app is how Flask documents middleware.
        app.wsgi_app = ProxyFix(app.wsgi_app, x_for=settings.trusted_proxy_count)  # type: ignore[method-assign]
    return app


def _reject_oversized_body() -> None:
    # Werkzeug truncates a chunked body at MAX_CONTENT_LENGTH without an error, so that limit
    # admits one extra byte, which reveals the excess.
    if request.method == "POST" and len(request.get_data()) > MAX_BODY_BYTES:
        abort(413)


def _forbid_caching(response: Response) -> Response:
    response.headers["Cache-Control"] = "no-store"
    return response
