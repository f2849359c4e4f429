from accounts.models import PasswordResetCode
from accounts.password_reset import send_reset_code
from tests.clients import create_client
from tests.factories import PASSWORD

NEW_PASSWORD = "a different long phrase"


def change_password(client, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return client.post("/auth/change-password", body)


def test_only_the_new_password_signs_in(client, user):
    change_password(client)

    status_codes = [
        client.post("/auth/signin", {"email": user.email, "password": password}).status_code
        for password in (PASSWORD, NEW_PASSWORD)
    ]
    assert status_codes == [401, 200]


def test_change_revokes_only_the_other_devices(client, user):
    other_device = create_client(user)

    change_password(client)

    assert client.get("/profile").status_code == 200
    assert other_device.get("/profile").status_code == 401


def test_change_revokes_an_outstanding_reset_code(client, user):
    send_reset_code(user=user)

    change_password(client)

    assert not PasswordResetCode.objects.exists()


def test_wrong_current_password_returns_400(client):
    response = change_password(client, current_password="not the password")

    assert (response.status_code, response.json()["code"]) == (400, "wrong_password")


def test_common_new_password_is_refused(client):
    response = change_password(client, new_password="password123")

    assert list(response.json()["fields"]) == ["newPassword"]


def test_attempts_are_throttled_across_devices(client, user):
    for _ in range(10):
        change_password(client, current_password="not the password")

    assert change_password(create_client(user)).status_code == 429
