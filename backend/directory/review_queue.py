"""Finds the listings that staff should check: reported ones, and outdated ones."""

from collections import Counter
from datetime import date
from typing import Any

from django.db.models import Count, F, Q, QuerySet
from django.utils import timezone

from directory.models import ReportReason, Resource
from directory.selectors import TYPE_RANK


def _get_oldest_current_date() -> date:
    today = timezone.localdate()
    day = 28 if (today.month, today.day) == (2, 29) else today.day
    return today.replace(year=today.year - 1, day=day)


def annotate_review_state(*, resources: QuerySet[Resource]) -> QuerySet[Resource]:
    return resources.annotate(
        report_count=Count("reports"),
        is_outdated=Q(verified_at__isnull=True) | Q(verified_at__lt=_get_oldest_current_date()),
    ).prefetch_related("reports")


def filter_review_queue(*, resources: QuerySet[Any]) -> QuerySet[Resource]:
    """Filter annotated `resources`: most reported first, then most useful, then oldest."""
    return resources.filter(Q(report_count__gt=0) | Q(is_outdated=True), active=True).order_by(
        "-report_count", TYPE_RANK, F("verified_at").asc(nulls_first=True), "key"
    )


def summarize_reports(*, resource: Resource) -> str:
    counts = Counter(report.reason for report in resource.reports.all())
    return ", ".join(
        f"{ReportReason(reason).label} ({count})" for reason, count in counts.most_common()
    )
