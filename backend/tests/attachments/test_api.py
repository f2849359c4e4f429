from uuid import uuid4

import pytest

from plans.attachments.limits import MAX_ACCOUNT_BYTES, MAX_UPLOAD_BYTES
from plans.models import Attachment
from tests.attachments.images import encode_image, upload_file
from tests.clients import create_client
from tests.concurrency import map_in_parallel
from tests.factories import AttachmentFactory, StepFactory, UserFactory


def upload_concurrently(user, steps):
    responses = map_in_parallel(lambda step: upload_file(create_client(user), step), steps)
    return sorted(response.status_code for response in responses)


def test_list_holds_the_uploads_in_order(client, step):
    uploads = [upload_file(client, step).json() for _ in range(2)]

    assert client.get(f"/steps/{step.id}/attachments").json() == uploads


def test_download_accepts_a_jpeg_accept_header(client, step):
    attachment = AttachmentFactory(step=step)

    response = client.get(f"/attachments/{attachment.id}", headers={"Accept": "image/jpeg"})

    assert (response.status_code, response["Content-Type"]) == (200, "image/jpeg")


def test_repeated_upload_is_stored_once(client, step, list_files):
    attachment_id = uuid4()

    responses = [upload_file(client, step, id=attachment_id) for _ in range(2)]

    assert responses[0].json() == responses[1].json()
    assert len(list_files()) == 1


def test_id_of_another_attachment_is_refused(client, step):
    assert upload_file(client, step, id=AttachmentFactory().id).status_code == 404


def test_upload_without_a_file_is_refused(client, step):
    response = client.post(f"/steps/{step.id}/attachments", {"id": uuid4()}, "multipart")

    assert list(response.json()["fields"]) == ["file"]


def test_another_user_gets_404_from_every_route(step):
    attachment = AttachmentFactory(step=step)
    other_client = create_client(UserFactory())

    responses = [
        other_client.get(f"/steps/{step.id}/attachments"),
        upload_file(other_client, step),
        other_client.get(f"/attachments/{attachment.id}"),
        other_client.delete(f"/attachments/{attachment.id}"),
    ]

    assert [response.status_code for response in responses] == [404] * 4


def test_download_requires_a_token(anonymous_client):
    assert anonymous_client.get(f"/attachments/{AttachmentFactory().id}").status_code == 401


def test_file_of_exactly_10_megabytes_is_accepted(client, step):
    content = encode_image().ljust(MAX_UPLOAD_BYTES, b"\0")

    assert upload_file(client, step, content).status_code == 201


def test_file_over_10_megabytes_is_refused(client, step):
    response = upload_file(client, step, encode_image().ljust(MAX_UPLOAD_BYTES + 1, b"\0"))

    assert (response.status_code, response.json()["code"]) == (413, "file_too_large")


def test_sixth_attachment_is_refused_before_it_is_decoded(client, step):
    AttachmentFactory.create_batch(5, step=step)

    response = upload_file(client, step, b"not decodable")

    assert (response.status_code, response.json()["code"]) == (409, "attachment_limit_reached")


def test_upload_past_200_megabytes_across_plans_is_refused(client, user, step):
    AttachmentFactory(step__plan__user=user, byte_count=MAX_ACCOUNT_BYTES - 10)

    response = upload_file(client, step)

    assert (response.status_code, response.json()["code"]) == (409, "storage_limit_reached")


def test_storage_of_another_account_does_not_count(client, step):
    AttachmentFactory(byte_count=MAX_ACCOUNT_BYTES)

    assert upload_file(client, step).status_code == 201


@pytest.mark.django_db(transaction=True)
def test_concurrent_uploads_respect_the_step_limit(user, step):
    AttachmentFactory.create_batch(4, step=step)

    assert upload_concurrently(user, [step] * 4) == [201, 409, 409, 409]


@pytest.mark.django_db(transaction=True)
def test_concurrent_uploads_respect_the_account_limit(client, user, step):
    byte_count = upload_file(client, step).json()["byteCount"]
    Attachment.objects.update(byte_count=MAX_ACCOUNT_BYTES - byte_count)
    steps = StepFactory.create_batch(4, plan__user=user)

    assert upload_concurrently(user, steps) == [201, 409, 409, 409]
