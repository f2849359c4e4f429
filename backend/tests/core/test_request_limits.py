from django.conf import settings


def test_oversized_json_body_returns_413(anonymous_client):
    body = {"email": "a" * settings.DATA_UPLOAD_MAX_MEMORY_SIZE}

    response = anonymous_client.post("/auth/signin", body)

    assert (response.status_code, response.json()["code"]) == (413, "request_too_large")


def test_oversized_multipart_body_is_refused_by_its_content_length(anonymous_client):
    response = anonymous_client.post(
        "/admin/login/", {}, format="multipart", CONTENT_LENGTH=settings.MAX_REQUEST_BODY_SIZE + 1
    )

    assert (response.status_code, response.json()["code"]) == (413, "request_too_large")


def test_deeply_nested_json_body_returns_400(anonymous_client):
    response = anonymous_client.post("/auth/signin", "[" * 100_000, content_type="application/json")

    assert (response.status_code, response.json()["code"]) == (400, "parse_error")
