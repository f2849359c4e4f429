def test_unknown_route_returns_the_error_shape(client):
    assert client.get("/unknown").json() == {"code": "not_found", "message": "Not found."}


def test_malformed_json_returns_400(client):
    response = client.put("/profile", "{", content_type="application/json")

    assert (response.status_code, response.json()["code"]) == (400, "parse_error")


def test_field_errors_use_camel_case_names(client):
    response = client.put("/profile", {"isVeteran": "maybe"})

    assert list(response.json()["fields"]) == ["isVeteran"]


def test_responses_are_not_cacheable(client):
    assert client.get("/profile")["Cache-Control"] == "no-store"


def test_health_needs_no_token(anonymous_client):
    assert anonymous_client.get("/health").status_code == 204


def test_unchanged_resource_returns_304(client):
    etag = client.get("/profile")["ETag"]

    assert client.get("/profile", HTTP_IF_NONE_MATCH=etag).status_code == 304


def test_unpaired_surrogate_returns_400(client):
    response = client.put("/profile", '{"role": "\\ud800"}', content_type="application/json")

    assert response.status_code == 400


def test_deeply_nested_field_value_returns_400(client):
    body = '{"role": ' + "[" * 1000 + "]" * 1000 + "}"

    assert client.put("/profile", body, content_type="application/json").status_code == 400
