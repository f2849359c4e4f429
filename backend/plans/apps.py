from django.apps import AppConfig
from django.db.models.signals import post_delete


class PlansConfig(AppConfig):
    name = "plans"

    def ready(self) -> None:
        from plans import events

        post_delete.connect(events.publish_plan_deletion, sender="plans.Plan")
        post_delete.connect(events.publish_token_revocation, sender="accounts.DeviceToken")
