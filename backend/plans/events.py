"""Events for a user's open sockets. They carry ids and status only; the app refetches."""

import logging
from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import channel_layers
from django.db import transaction
from redis.exceptions import RedisError

from accounts.models import DeviceToken
from plans.models import Plan

logger = logging.getLogger(__name__)


def get_group_name(*, user_id: UUID) -> str:
    return f"user.{user_id}"


def _publish_on_commit(*, user_id: UUID, message: dict[str, str | dict[str, str]]) -> None:
    def send_message() -> None:
        group_send = async_to_sync(channel_layers["default"].group_send)
        try:
            group_send(get_group_name(user_id=user_id), message)
        except RedisError as error:
            # The change is committed, and every app refetches when its socket reconnects.
            logger.warning("Event for user %s was not sent: %s", user_id, type(error).__name__)

    transaction.on_commit(send_message, robust=True)


def publish_plan_change(*, plan: Plan) -> None:
    event = {"type": "planChanged", "planId": str(plan.id), "status": str(plan.status)}
    _publish_on_commit(user_id=plan.user_id, message={"type": "forward.event", "event": event})


def publish_plan_deletion(*, instance: Plan, **kwargs: Any) -> None:
    """Receives `post_delete`, because a plan is also deleted by cascade from its draft."""
    event = {"type": "planDeleted", "planId": str(instance.id)}
    _publish_on_commit(user_id=instance.user_id, message={"type": "forward.event", "event": event})


def publish_token_revocation(*, instance: DeviceToken, **kwargs: Any) -> None:
    """Receives `post_delete`, which covers sign-out, password changes and account deletion."""
    _publish_on_commit(user_id=instance.user_id, message={"type": "verify.token"})
