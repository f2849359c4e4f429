from uuid import UUID

from django.db.models import QuerySet
from django.http import Http404
from django.shortcuts import get_object_or_404

from accounts.models import User
from plans.attachments.files import read_file
from plans.models import Attachment, Step


def get_user_attachments(*, user: User) -> QuerySet[Attachment]:
    return Attachment.objects.filter(step__plan__user=user)


def list_step_attachments(*, user: User, step_id: UUID) -> QuerySet[Attachment]:
    """Return the step's attachments, oldest first."""
    step = get_object_or_404(Step.objects.only("pk"), pk=step_id, plan__user=user)
    return step.attachments.order_by("created_at", "id")


def get_attachment_jpeg(*, user: User, attachment_id: UUID) -> bytes:
    attachments = get_user_attachments(user=user).filter(pk=attachment_id)
    try:
        return read_file(file_name=get_object_or_404(attachments).file_name)
    except FileNotFoundError:
        # A row without its file is a server fault. Otherwise a deletion ran since the query.
        if attachments.exists():
            raise
        raise Http404 from None
