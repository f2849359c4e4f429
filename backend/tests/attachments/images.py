from io import BytesIO

from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image


def encode_image(image=None, image_format="JPEG", **options):
    content = BytesIO()
    (image or Image.new("RGB", (40, 20), "red")).save(content, image_format, **options)
    return content.getvalue()


def upload_file(client, step, content=None, **fields):
    file = SimpleUploadedFile("photo.jpg", encode_image() if content is None else content)
    return client.post(f"/steps/{step.id}/attachments", {"file": file, **fields}, "multipart")


def download_jpeg(client, upload_response):
    return client.get(f"/attachments/{upload_response.json()['id']}").content


def download_image(client, upload_response):
    return Image.open(BytesIO(download_jpeg(client, upload_response)))
