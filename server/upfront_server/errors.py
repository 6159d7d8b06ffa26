"""Turns every failure into an `ApiError` body."""

import logging
from http import HTTPStatus
from typing import Any

from apiflask import APIFlask, HTTPError
from apiflask.types import ResponseHeaderType
from sqlalchemy import exc

from upfront_server.auth import BEARER_FORMAT
from upfront_server.schemas import ApiError
from upfront_server.stores.base import ReceiptRejectedError, StoreUnavailableError

MAX_BODY_BYTES = 32 * 1024
# InternalError includes a write to a read-only server, as during a failover.
DATABASE_OUTAGE_ERRORS = (
    exc.OperationalError,
    exc.InterfaceError,
    exc.InternalError,
    exc.TimeoutError,
)
CODE_AND_MESSAGE_BY_STATUS = {
    400: ("invalid_request", "The body is not valid JSON."),
    401: ("invalid_token", f"Expected a bearer token of {BEARER_FORMAT}."),
    404: ("not_found", "No route has this path."),
    405: ("method_not_allowed", "The Allow header lists the methods of this path."),
    413: ("body_too_large", f"The body exceeds {MAX_BODY_BYTES} bytes."),
    429: ("rate_limited", "Too many verifications from this address."),
}

ErrorResponse = tuple[dict[str, Any], int, ResponseHeaderType]

logger = logging.getLogger(__name__)


def register_error_handlers(app: APIFlask) -> None:
    app.config["HTTP_ERROR_SCHEMA"] = ApiError.model_json_schema()
    # APIFlask would document a second error schema for 422.
    app.config["AUTO_VALIDATION_ERROR_RESPONSE"] = False
    app.error_processor(_handle_http_error)
    app.register_error_handler(ReceiptRejectedError, _handle_rejected_receipt)
    app.register_error_handler(StoreUnavailableError, _handle_store_outage)
    for error_class in DATABASE_OUTAGE_ERRORS:
        app.register_error_handler(error_class, _handle_database_outage)


def _handle_http_error(error: HTTPError) -> ErrorResponse:
    if error.status_code == HTTPStatus.UNPROCESSABLE_ENTITY:
        problems = [f"{name}: {', '.join(texts)}." for name, texts in error.detail["json"].items()]
        return _build_response(error.status_code, "invalid_request", " ".join(problems))
    code, message = CODE_AND_MESSAGE_BY_STATUS.get(
        error.status_code, ("unexpected_error", f"{error.message}.")
    )
    return _build_response(error.status_code, code, message, error.headers)


def _handle_rejected_receipt(error: ReceiptRejectedError) -> ErrorResponse:
    logger.info("Receipt rejected: %s", error)
    return _build_response(422, "receipt_rejected", str(error))


def _handle_store_outage(error: StoreUnavailableError) -> ErrorResponse:
    logger.warning("Store unavailable: %s", error)
    return _build_response(503, "store_unavailable", "The store could not confirm the purchase.")


def _handle_database_outage(error: exc.SQLAlchemyError) -> ErrorResponse:
    logger.error("Database unavailable: %s", error)
    return _build_response(503, "database_unavailable", "The database is unavailable.")


def _build_response(
    status_code: int, code: str, message: str, headers: ResponseHeaderType = ()
) -> ErrorResponse:
    return ApiError(code=code, message=message).model_dump(), status_code, headers
