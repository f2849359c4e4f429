import gzip

import pytest
from django.http import HttpResponse, JsonResponse

from core.compression import compress_json

BODY = {"title": "Get a state ID " * 50}


def send_request(rf, response, accept_encoding="gzip, deflate"):
    request = rf.get("/", headers={"Accept-Encoding": accept_encoding})
    return compress_json(lambda request: response)(request)


def test_json_decompresses_to_the_original(rf):
    response = send_request(rf, JsonResponse(BODY))

    assert response["Content-Encoding"] == "gzip"
    assert gzip.decompress(response.content) == JsonResponse(BODY).content


def test_content_length_is_that_of_the_compressed_body(rf):
    response = send_request(rf, JsonResponse(BODY, headers={"Content-Length": 1}))

    assert int(response["Content-Length"]) == len(response.content)


def test_etag_of_a_compressed_body_is_weak(rf):
    assert send_request(rf, JsonResponse(BODY, headers={"ETag": '"a"'}))["ETag"] == 'W/"a"'


def test_client_without_gzip_receives_plain_json(rf):
    assert send_request(rf, JsonResponse(BODY), "identity").content == JsonResponse(BODY).content


@pytest.mark.parametrize("content_type", ["text/html", "image/jpeg"])
def test_other_content_types_are_not_compressed(rf, content_type):
    content = b"a" * 1000

    assert send_request(rf, HttpResponse(content, content_type=content_type)).content == content
