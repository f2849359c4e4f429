from uuid import UUID

from django.core.files.uploadedfile import UploadedFile
from django.db import transaction
from django.db.models import Sum
from django.http import Http404
from django.shortcuts import get_object_or_404

from accounts.locks import lock_user
from accounts.models import User
from core.errors import ApiError
from plans.attachments import limits
from plans.attachments.files import write_file
from plans.attachments.images import normalize_image
from plans.attachments.selectors import get_user_attachments, list_step_attachments
from plans.models import Attachment, Plan


def _check_upload_size(*, byte_count: int) -> None:
    if byte_count > limits.MAX_UPLOAD_BYTES:
        raise ApiError(
            status_code=413,
            code="file_too_large",
            message=f"file must be at most {limits.MAX_UPLOAD_BYTES} bytes, got {byte_count}.",
        )


def _find_repeated_upload(*, user: User, step_id: UUID, attachment_id: UUID) -> Attachment | None:
    """Raise Http404 if the step is not the user's, or if `attachment_id` is in use elsewhere."""
    attachment = list_step_attachments(user=user, step_id=step_id).filter(pk=attachment_id).first()
    if attachment is None and Attachment.objects.filter(pk=attachment_id).exclude(step=step_id):
        raise Http404
    return attachment


def _check_capacity(*, user: User, step_id: UUID, byte_count: int) -> None:
    if Attachment.objects.filter(step=step_id).count() >= limits.MAX_STEP_ATTACHMENT_COUNT:
        raise ApiError(
            status_code=409,
            code="attachment_limit_reached",
            message=f"A step holds at most {limits.MAX_STEP_ATTACHMENT_COUNT} attachments.",
        )
    usage = get_user_attachments(user=user).aggregate(byte_count=Sum("byte_count", default=0))
    if usage["byte_count"] + byte_count > limits.MAX_ACCOUNT_BYTES:
        raise ApiError(
            status_code=409,
            code="storage_limit_reached",
            message=f"An account holds at most {limits.MAX_ACCOUNT_BYTES} bytes of attachments.",
        )


def add_attachment(
    *, user: User, step_id: UUID, id: UUID, file: "UploadedFile[bytes]"
) -> Attachment:
    """Store the image in `file`. Repeating a request with the same `id` stores nothing more."""
    if attachment := _find_repeated_upload(user=user, step_id=step_id, attachment_id=id):
        return attachment
    # Decoding is slow, so it follows every check that can precede it, and holds no lock.
    _check_upload_size(byte_count=file.size or 0)
    _check_capacity(user=user, step_id=step_id, byte_count=1)
    jpeg = normalize_image(upload=file)

    with transaction.atomic():
        # The user's lock serializes uploads. The plan's lock keeps the step from being deleted.
        lock_user(user_id=user.id)
        list(Plan.objects.select_for_update(of=["self"]).filter(steps=step_id).values("pk"))
        if attachment := _find_repeated_upload(user=user, step_id=step_id, attachment_id=id):
            return attachment
        _check_capacity(user=user, step_id=step_id, byte_count=len(jpeg))
        return Attachment.objects.create(
            id=id, step_id=step_id, file_name=write_file(content=jpeg), byte_count=len(jpeg)
        )


def delete_attachment(*, user: User, attachment_id: UUID) -> None:
    get_object_or_404(get_user_attachments(user=user), pk=attachment_id).delete()
