"""The live-update socket. The protocol is in docs/sync.md."""

import asyncio
from typing import Any, Literal

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from pydantic import BaseModel, Field, ValidationError

from accounts.tokens import authenticate_token
from plans.events import get_group_name

AUTHENTICATION_TIMEOUT_SECONDS = 10.0
HEARTBEAT_INTERVAL_SECONDS = 30.0

CLOSE_CODE_INVALID_MESSAGE = 4400
CLOSE_CODE_UNAUTHORIZED = 4401
CLOSE_CODE_TIMEOUT = 4408


class AuthenticationMessage(BaseModel):
    type: Literal["authenticate"]
    token: str = Field(max_length=100)


class EventConsumer(AsyncJsonWebsocketConsumer):
    token_key = ""

    async def __call__(self, *args: Any, **kwargs: Any) -> None:
        self.timer = asyncio.create_task(self._close_after_timeout())
        try:
            await super().__call__(*args, **kwargs)
        finally:
            self.timer.cancel()

    async def _close_after_timeout(self) -> None:
        await asyncio.sleep(AUTHENTICATION_TIMEOUT_SECONDS)
        await self.close(CLOSE_CODE_TIMEOUT)

    async def _request_heartbeats(self) -> None:
        while True:
            await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
            # Sent through the layer, so that a heartbeat proves that events can arrive.
            await self.channel_layer.send(self.channel_name, {"type": "send.heartbeat"})

    async def _stop_consumer(self, close_code: int) -> None:
        """Close the socket, leave its groups and raise StopConsumer."""
        await self.close(close_code)
        await self.websocket_disconnect(
            {"type": "websocket.disconnect", "code": close_code, "reason": None}
        )

    async def _renew_membership(self) -> None:
        """Join the user's group, whose membership expires. Stop if the token is invalid."""
        token = await database_sync_to_async(authenticate_token)(key=self.token_key)
        if token is None:
            await self._stop_consumer(CLOSE_CODE_UNAUTHORIZED)
            return
        self.groups = [get_group_name(user_id=token.user_id)]
        await self.channel_layer.group_add(self.groups[0], self.channel_name)

    async def receive(
        self, text_data: str | None = None, bytes_data: bytes | None = None, **kwargs: Any
    ) -> None:
        if self.token_key:
            await self._stop_consumer(CLOSE_CODE_INVALID_MESSAGE)
        try:
            self.token_key = AuthenticationMessage.model_validate_json(text_data or "").token
        except ValidationError:
            await self._stop_consumer(CLOSE_CODE_INVALID_MESSAGE)
        self.timer.cancel()
        await self._renew_membership()
        await self.send_json({"type": "ready"})
        self.timer = asyncio.create_task(self._request_heartbeats())

    async def send_heartbeat(self, message: dict[str, Any]) -> None:
        await self._renew_membership()
        await self.send_json({"type": "heartbeat"})

    async def verify_token(self, message: dict[str, Any]) -> None:
        await self._renew_membership()

    async def forward_event(self, message: dict[str, Any]) -> None:
        await self.send_json(message["event"])
