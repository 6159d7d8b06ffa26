"""HTTP requests to a store, with errors that are safe to log.

Google Play URLs contain the receipt, and the exceptions of requests and pydantic quote URLs and
bodies, so they are replaced here and not chained.
"""

from typing import TypeVar

import requests
from pydantic import BaseModel, ConfigDict, ValidationError
from pydantic.alias_generators import to_camel

from upfront_server.settings import MAX_STORE_TIMEOUT_SECONDS
from upfront_server.stores.base import StoreUnavailableError


class StoreModel(BaseModel):
    """The fields that this server uses of a store's JSON object."""

    model_config = ConfigDict(alias_generator=to_camel, hide_input_in_errors=True)


ModelT = TypeVar("ModelT", bound=StoreModel)


def send_request(
    method: str, url: str, bearer_token: str, json_body: dict[str, str] | None = None
) -> requests.Response:
    try:
        return requests.request(
            method,
            url,
            headers={"Authorization": f"Bearer {bearer_token}"},
            json=json_body,
            timeout=MAX_STORE_TIMEOUT_SECONDS,
            allow_redirects=False,
        )
    except requests.RequestException as error:
        raise StoreUnavailableError(f"Store request failed: {type(error).__name__}.") from None


def require_success(response: requests.Response) -> None:
    if not 200 <= response.status_code < 300:
        raise StoreUnavailableError(f"Store answered HTTP {response.status_code}, expected 2xx.")


def parse_body(response: requests.Response, model: type[ModelT]) -> ModelT:
    try:
        return model.model_validate_json(response.content)
    except ValidationError:
        raise StoreUnavailableError(
            f"Store answered HTTP {response.status_code} without a valid {model.__name__}."
        ) from None
