import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    negative_data_rejection,
    response_schema_conformance,
    status_code_conformance,
)

from upfront_server.openapi import OPENAPI_PATH

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
    negative_data_rejection,
]
schema = schemathesis.openapi.from_path(OPENAPI_PATH)


@pytest.mark.parametrize(
    "headers", [{"Authorization": f"Bearer {'a' * 64}"}, {}], ids=["token", "generated"]
)
@schema.parametrize()
# The store knows no generated receipt, so the examples store nothing and can share the fixtures.
@settings(max_examples=60, suppress_health_check=list(HealthCheck))
def test_generated_request_gets_a_documented_response(case, unlimited_app, headers):
    response = case.call(app=unlimited_app, headers=headers)

    case.validate_response(response, checks=CHECKS)
