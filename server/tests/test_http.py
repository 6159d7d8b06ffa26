import pytest

from tests.support import InstallationClient, get_error

UNKNOWN_RECEIPT = {"store": "app_store", "receipt": "text"}


@pytest.mark.parametrize(
    "authorization",
    [
        pytest.param(None, id="missing"),
        pytest.param("Bearer", id="empty"),
        pytest.param(f"Bearer {'a' * 63}", id="short"),
        pytest.param(f"Bearer {'a' * 65}", id="long"),
        pytest.param(f"Bearer {'A' * 64}", id="upper case"),
        pytest.param(f"Bearer {'é' * 64}", id="not hexadecimal"),
        pytest.param("Bearer name=value", id="parameters"),
        pytest.param(f"Basic {'a' * 64}", id="other scheme"),
    ],
)
@pytest.mark.parametrize(
    ("method", "path"), [("GET", "/entitlement"), ("POST", "/entitlement/verify")]
)
def test_malformed_token_gets_401(app, method, path, authorization):
    headers = {"Authorization": authorization} if authorization else {}

    response = app.test_client().open(path, method=method, headers=headers)

    assert get_error(response) == (401, "invalid_token")


@pytest.mark.parametrize(
    ("body", "expected_field"),
    [
        ({"receipt": "text"}, "store"),
        ({"store": "other", "receipt": "text"}, "store"),
        ({"store": "app_store"}, "receipt"),
        ({"store": "app_store", "receipt": ""}, "receipt"),
        ({"store": "app_store", "receipt": 1}, "receipt"),
        ({"store": "google_play", "receipt": "contains\x00a-null-character"}, "receipt"),
        ([], "_schema"),
    ],
)
def test_invalid_body_gets_422_that_names_the_field(installation, body, expected_field):
    response = installation.post_body(json=body)

    assert get_error(response) == (422, "invalid_request")
    assert response.json["message"].startswith(f"{expected_field}: ")


@pytest.mark.parametrize(
    "body", [b"", b"{", b"\xff", b'"\\ud800"', pytest.param(b"[" * 30_000, id="deeply nested")]
)
def test_body_that_is_not_json_gets_400(installation, body):
    assert get_error(installation.post_body(data=body)) == (400, "invalid_request")


def test_body_over_32_kb_gets_413(installation):
    response = installation.verify_receipt("app_store", "a" * 32 * 1024)

    assert get_error(response) == (413, "body_too_large")


@pytest.mark.parametrize(
    ("path", "expected_error"),
    [("/unknown", (404, "not_found")), ("/entitlement/verify", (405, "method_not_allowed"))],
)
def test_routing_error_has_the_error_shape(app, path, expected_error):
    assert get_error(app.test_client().get(path)) == expected_error


def test_unexpected_exception_has_the_error_shape_and_no_details(app):
    app.get("/failure")(lambda: 1 / 0)

    response = app.test_client().get("/failure")

    assert response.status_code == 500
    assert response.json == {"code": "unexpected_error", "message": "Internal Server Error."}


@pytest.mark.parametrize("path", ["/entitlement", "/health", "/unknown"])
def test_response_is_not_cacheable(app, installation, path):
    response = app.test_client().get(path, headers=installation.headers)

    assert response.headers["Cache-Control"] == "no-store"


def test_verification_is_rate_limited_across_tokens(create_test_app):
    app = create_test_app(verification_rate_limit="1/hour")
    InstallationClient(app).post_body(json=UNKNOWN_RECEIPT)

    response = InstallationClient(app).post_body(json=UNKNOWN_RECEIPT)

    assert get_error(response) == (429, "rate_limited")
    assert int(response.headers["Retry-After"]) > 0


def test_reading_the_entitlement_is_not_rate_limited(create_test_app):
    installation = InstallationClient(create_test_app(verification_rate_limit="1/hour"))

    assert [installation.get_entitlement().status_code for _ in range(3)] == [200] * 3


@pytest.mark.parametrize(("trusted_proxy_count", "expected_status"), [(0, 429), (1, 422)])
def test_forwarded_address_counts_only_behind_a_trusted_proxy(
    create_test_app, trusted_proxy_count, expected_status
):
    app = create_test_app(verification_rate_limit="1/hour", trusted_proxy_count=trusted_proxy_count)
    installation = InstallationClient(app)
    installation.post_body({"X-Forwarded-For": "127.0.0.2"}, json=UNKNOWN_RECEIPT)

    response = installation.post_body({"X-Forwarded-For": "127.0.0.3"}, json=UNKNOWN_RECEIPT)

    assert response.status_code == expected_status


def test_unreachable_rate_limit_storage_does_not_fail_verification(
    create_test_app, app_store, unreachable_port
):
    app = create_test_app(rate_limit_storage_url=f"redis://127.0.0.1:{unreachable_port}")

    assert InstallationClient(app).verify_purchase(app_store.create_purchase()).json["premium"]
