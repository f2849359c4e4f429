from django.apps import AppConfig
from django.db.models.signals import post_delete


class PlansConfig(AppConfig):
    name = "plans"

    def ready(self) -> None:
        from plans import events
        from plans.attachments.files import delete_file_on_commit

        post_delete.connect(events.publish_plan_deletion, sender="plans.Plan")
        post_delete.connect(events.publish_token_revocation, sender="accounts.DeviceToken")
        post_delete.connect(delete_file_on_commit, sender="plans.Attachment")
