from datetime import datetime
from typing import Any
from uuid import UUID

from django.db import transaction
from django.http import Http404
from django.utils import timezone

from accounts.locks import lock_user
from accounts.models import User
from assessments.models import AssessmentDraft, DraftStatus
from core.errors import ApiError

MAX_OPEN_DRAFT_COUNT = 50


def _find_draft(*, user: User, draft_id: UUID) -> AssessmentDraft | None:
    """Return None if `draft_id` is unused. Raise Http404 if it belongs to another user."""
    draft = AssessmentDraft.objects.filter(pk=draft_id).first()
    if draft is not None and draft.user_id != user.id:
        raise Http404
    return draft


def _check_draft_limit(*, user: User) -> None:
    if user.drafts.filter(status=DraftStatus.DRAFT).count() >= MAX_OPEN_DRAFT_COUNT:
        raise ApiError(
            status_code=409,
            code="draft_limit_reached",
            message=f"A user can have at most {MAX_OPEN_DRAFT_COUNT} open drafts.",
        )


def _check_draft_is_open(*, draft: AssessmentDraft) -> None:
    if draft.status == DraftStatus.SUBMITTED:
        raise ApiError(
            status_code=409,
            code="draft_submitted",
            message=f"Draft {draft.id} has a ready plan and is read-only.",
        )


@transaction.atomic
def save_draft(
    *,
    user: User,
    draft_id: UUID,
    section: int,
    answers: dict[str, Any],
    updated_at: datetime,
    subject_label: str | None = None,
) -> AssessmentDraft:
    """Create or replace a draft, unless the stored version is later than `updated_at`."""
    lock_user(user_id=user.id)
    updated_at = min(updated_at, timezone.now())
    draft = _find_draft(user=user, draft_id=draft_id)
    if draft is None:
        _check_draft_limit(user=user)
        draft = AssessmentDraft(id=draft_id, user=user)
    elif updated_at < draft.updated_at:
        return draft
    elif updated_at == draft.updated_at and draft.status == DraftStatus.SUBMITTED:
        # A replay of the save that preceded the submission.
        return draft
    _check_draft_is_open(draft=draft)

    if "release_date" in answers:
        answers = {**answers, "release_date": answers["release_date"].isoformat()}
    draft.subject_label = subject_label or ""
    draft.section = section
    draft.answers = answers
    draft.updated_at = updated_at
    draft.save()
    return draft


@transaction.atomic
def delete_draft(*, user: User, draft_id: UUID) -> None:
    """Delete an open draft, with its failed or generating plan.

    An unused `draft_id` is not an error: a draft may be deleted before it was ever sent.
    """
    lock_user(user_id=user.id)
    draft = _find_draft(user=user, draft_id=draft_id)
    if draft is not None:
        _check_draft_is_open(draft=draft)
        draft.delete()


def mark_draft_submitted(*, draft: AssessmentDraft) -> None:
    """Make `draft` read-only and erase its conviction text."""
    draft.answers.pop("conviction_type", None)
    draft.status = DraftStatus.SUBMITTED
    draft.save(update_fields=["answers", "status"])
