"""The routes. The first line of a view's docstring is its summary in openapi.json."""

from typing import cast

from apiflask import APIBlueprint
from flask import current_app, request
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from sqlalchemy import select

from upfront_server.auth import auth, get_token_hash
from upfront_server.database import db
from upfront_server.entitlements import EntitlementService
from upfront_server.schemas import Entitlement, Health, Receipt

blueprint = APIBlueprint("entitlement", __name__)
# Keyed by address, because a client can generate any number of tokens.
limiter = Limiter(get_remote_address)
# No GET route has a limit, so the most frequent request skips the search for one.
limiter.request_filter(lambda: request.method == "GET")


def get_service() -> EntitlementService:
    return cast("EntitlementService", current_app.extensions["entitlement_service"])


@blueprint.get("/entitlement")
@blueprint.auth_required(auth)
@blueprint.output(Entitlement)
@blueprint.doc(
    operation_id="getEntitlement",
    responses={503: "The entitlement is unknown for now; keep the cached one"},
)
def get_entitlement() -> Entitlement:
    """Get the installation's entitlement."""
    return get_service().get_entitlement(get_token_hash())


@blueprint.post("/entitlement/verify")
@limiter.limit(lambda: get_service().settings.verification_rate_limit)
@blueprint.auth_required(auth)
@blueprint.input(Receipt, arg_name="receipt")
@blueprint.output(Entitlement)
@blueprint.doc(
    operation_id="verifyReceipt",
    responses={
        400: "The body is not JSON",
        413: "The body is too large",
        422: "The body is invalid, or the receipt is rejected",
        429: "Rate limited; submit the receipt again later",
        503: "The store or the database is unavailable; submit the receipt again later",
    },
)
def verify_receipt(receipt: Receipt) -> Entitlement:
    """Verify a purchase or restore one, and get the resulting entitlement."""
    return get_service().verify_receipt(get_token_hash(), receipt)


@blueprint.get("/health")
@blueprint.output(Health)
@blueprint.doc(operation_id="getHealth", responses={503: "The database is unavailable"})
def get_health() -> Health:
    """Check the database connection."""
    db.session.execute(select(1))
    return Health(status="ok")
