from rest_framework.test import APIClient

from accounts.tokens import create_token


class JsonClient(APIClient):
    default_format = "json"


def create_client(user):
    """Return an API client that represents one new device signed in as `user`."""
    client = JsonClient()
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {create_token(user=user)}")
    return client
