import asyncio
import socket
from contextlib import asynccontextmanager

import pytest
from channels.db import database_sync_to_async
from channels.layers import get_channel_layer
from channels.testing import WebsocketCommunicator
from django.db import transaction

from accounts.models import DeviceToken
from accounts.tokens import TOKEN_IDLE_TIMEOUT, create_token, revoke_all_tokens
from config.asgi import application
from plans import consumers
from plans.events import publish_plan_change
from tests.factories import UserFactory

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 10
UNAUTHORIZED = {"type": "websocket.close", "code": 4401}


def run_sync(function, *args, **kwargs):
    return database_sync_to_async(function)(*args, **kwargs)


@asynccontextmanager
async def open_socket():
    communicator = WebsocketCommunicator(application, "/events")
    await communicator.connect(TIMEOUT_SECONDS)
    try:
        yield communicator
    finally:
        await communicator.disconnect()
        await get_channel_layer().close_pools()


@asynccontextmanager
async def open_authenticated_socket(user):
    async with open_socket() as communicator:
        token = await run_sync(create_token, user=user)
        await communicator.send_json_to({"type": "authenticate", "token": token})
        assert await communicator.receive_json_from(TIMEOUT_SECONDS) == {"type": "ready"}
        yield communicator


async def test_a_socket_idle_for_15_seconds_receives_ids_and_status_only(client, user, plan, step):
    async with open_authenticated_socket(user) as communicator:
        # Longer than redis-py's default socket timeout, which would close an idle consumer.
        await asyncio.sleep(15)

        await run_sync(client.patch, f"/steps/{step.id}", {"notes": "private"})

        event = await communicator.receive_json_from(TIMEOUT_SECONDS)
        assert event == {"type": "planChanged", "planId": str(plan.id), "status": "ready"}


async def test_deleting_a_plan_sends_an_event(client, user, plan):
    async with open_authenticated_socket(user) as communicator:
        await run_sync(client.delete, f"/plans/{plan.id}")

        event = await communicator.receive_json_from(TIMEOUT_SECONDS)
        assert event == {"type": "planDeleted", "planId": str(plan.id)}


async def test_another_user_receives_nothing(plan):
    async with open_authenticated_socket(await run_sync(UserFactory)) as communicator:
        await run_sync(publish_plan_change, plan=plan)

        assert await communicator.receive_nothing(0.2)


async def test_a_rolled_back_change_sends_nothing(user, plan):
    @transaction.atomic
    def publish_and_roll_back():
        publish_plan_change(plan=plan)
        transaction.set_rollback(True)

    async with open_authenticated_socket(user) as communicator:
        await run_sync(publish_and_roll_back)

        assert await communicator.receive_nothing(0.2)


@pytest.mark.parametrize(
    "revoke_token",
    [lambda user: revoke_all_tokens(user=user), lambda user: user.delete()],
    ids=["password reset", "account deletion"],
)
async def test_revoking_the_token_closes_the_socket(user, revoke_token):
    async with open_authenticated_socket(user) as communicator:
        await run_sync(revoke_token, user)

        assert await communicator.receive_output(TIMEOUT_SECONDS) == UNAUTHORIZED


async def test_signing_out_another_device_leaves_the_socket_open(client, user):
    async with open_authenticated_socket(user) as communicator:
        await run_sync(client.post, "/auth/signout")

        assert await communicator.receive_nothing(0.2)


async def test_the_heartbeat_closes_a_socket_whose_token_expired(user, monkeypatch):
    monkeypatch.setattr(consumers, "HEARTBEAT_INTERVAL_SECONDS", 0.05)
    async with open_authenticated_socket(user) as communicator:
        assert await communicator.receive_json_from(TIMEOUT_SECONDS) == {"type": "heartbeat"}

        await run_sync(
            DeviceToken.objects.update, last_used_at=user.created_at - TOKEN_IDLE_TIMEOUT
        )

        async with asyncio.timeout(TIMEOUT_SECONDS):
            while (output := await communicator.receive_output(TIMEOUT_SECONDS)).get("text"):
                pass
        assert output == UNAUTHORIZED


@pytest.mark.parametrize(
    ("message", "expected_code"),
    [('{"type": "authenticate", "token": "unknown"}', 4401), ("[]", 4400), ("not json", 4400)],
)
async def test_an_invalid_first_message_closes_the_socket(message, expected_code):
    async with open_socket() as communicator:
        await communicator.send_to(message)

        assert (await communicator.receive_output(TIMEOUT_SECONDS))["code"] == expected_code


async def test_a_socket_that_does_not_authenticate_is_closed(monkeypatch):
    monkeypatch.setattr(consumers, "AUTHENTICATION_TIMEOUT_SECONDS", 0.05)
    async with open_socket() as communicator:
        assert (await communicator.receive_output(TIMEOUT_SECONDS))["code"] == 4408


def test_an_edit_succeeds_while_redis_is_down(client, task, settings):
    # Bound and not listening, so that every connection is refused.
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        address = f"redis://127.0.0.1:{reserved_socket.getsockname()[1]}"
        layer = settings.CHANNEL_LAYERS["default"]
        settings.CHANNEL_LAYERS = {"default": {**layer, "CONFIG": {"hosts": [address]}}}

        response = client.patch(f"/tasks/{task.id}", {"done": True})

    assert response.json()["percentDone"] == 100
