from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from directory.models import ProblemReport, Resource
from directory.search.words import add_search_words


def report_problem(*, resource_id: UUID, reason: str) -> None:
    resource = get_object_or_404(Resource.objects.only("id"), id=resource_id)
    ProblemReport.objects.create(resource=resource, reason=reason, reported_on=timezone.localdate())


@transaction.atomic
def save_staff_edit(*, resource: Resource) -> None:
    resource.staff_updated_on = timezone.localdate()
    resource.save()
    add_search_words(resources=[resource])


@transaction.atomic
def mark_verified_today(*, resource_ids: list[UUID]) -> None:
    """Record a staff check, which also resolves the open reports."""
    today = timezone.localdate()
    Resource.objects.filter(id__in=resource_ids).update(
        verified_at=today, is_staff_verified=True, staff_updated_on=today
    )
    ProblemReport.objects.filter(resource_id__in=resource_ids).delete()


def set_resources_active(*, resource_ids: list[UUID], active: bool) -> None:
    Resource.objects.filter(id__in=resource_ids).update(active=active)
