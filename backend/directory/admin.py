"""The staff admin. It holds the directory only, and no user data."""

from typing import TYPE_CHECKING, Any
from uuid import UUID

from django.contrib import admin
from django.contrib.auth.models import Group
from django.db.models import QuerySet
from django.http import HttpRequest

from core.categories import Category
from directory import services
from directory.admin_forms import ResourceForm
from directory.models import Resource, ReviewQueueItem, Source
from directory.review_queue import annotate_review_state, filter_review_queue, summarize_reports

if TYPE_CHECKING:
    ModelAdmin = admin.ModelAdmin[Any]
else:
    ModelAdmin = admin.ModelAdmin

admin.site.unregister(Group)
admin.site.site_header = admin.site.site_title = "Stepwell directory"
admin.site.index_title = "Listings"
admin.site.site_url = None


class CategoryFilter(admin.SimpleListFilter):
    title = parameter_name = "category"

    def lookups(self, request: HttpRequest, model_admin: ModelAdmin) -> list[tuple[str, Any]]:
        return list(Category.choices)

    def queryset(self, request: HttpRequest, queryset: QuerySet[Any]) -> QuerySet[Any]:
        return queryset.filter(categories__contains=[self.value()]) if self.value() else queryset


class ReviewReasonFilter(admin.SimpleListFilter):
    title = "needs review"
    parameter_name = "review"

    def lookups(self, request: HttpRequest, model_admin: ModelAdmin) -> list[tuple[str, str]]:
        return [("reported", "Reported"), ("outdated", "Outdated")]

    def queryset(self, request: HttpRequest, queryset: QuerySet[Any]) -> QuerySet[Any]:
        if self.value() == "reported":
            return queryset.filter(report_count__gt=0)
        if self.value() == "outdated":
            return queryset.filter(is_outdated=True)
        return queryset


class DirectoryAdmin(ModelAdmin):
    """Every staff account may view, add and edit. Nobody may delete: plans link to listings."""

    def has_module_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return request.user.is_staff

    has_view_permission = has_add_permission = has_change_permission = has_module_permission

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False


@admin.register(Resource)
class ResourceAdmin(DirectoryAdmin):
    form = ResourceForm
    list_display = ["name", "resource_type", "county", "phone", "verified_at", "active"]
    list_filter = [
        "active",
        ReviewReasonFilter,
        "veteran_focused",
        CategoryFilter,
        "county",
        "resource_type",
    ]
    search_fields = ["name", "key", "city", "street", "phone"]
    ordering = ["name", "key"]
    actions = ["mark_verified_today", "deactivate", "reactivate"]
    autocomplete_fields = ["source"]
    fieldsets = (
        (None, {"fields": ("name", "key", "active", "verified_at", "describe_reports", "source")}),
        ("Contact", {"fields": ("phone", "website", "hours")}),
        ("Location", {"fields": ("street", "city", "zip", "county", ("lat", "lng"))}),
        (
            "Service",
            {
                "fields": (
                    "resource_type",
                    "categories",
                    "description",
                    "eligibility",
                    "veteran_focused",
                )
            },
        ),
        ("Service area", {"fields": ("is_statewide", "service_counties")}),
    )

    def get_queryset(self, request: HttpRequest) -> QuerySet[Resource]:
        return annotate_review_state(resources=self.model.objects.all())

    def get_readonly_fields(self, request: HttpRequest, obj: Resource | None = None) -> list[str]:
        # A changed key would make the next import add the listing again.
        return ["verified_at", "describe_reports", *(["key"] if obj else [])]

    def save_model(self, request: HttpRequest, obj: Resource, form: Any, change: bool) -> None:
        if form.has_changed():
            services.save_staff_edit(resource=obj)

    @admin.display(description="Open reports")
    def describe_reports(self, resource: Resource) -> str:
        return summarize_reports(resource=resource) or "None"

    @admin.action(description="Mark verified today (closes their reports)", permissions=["change"])
    def mark_verified_today(self, request: HttpRequest, queryset: QuerySet[Resource]) -> None:
        services.mark_verified_today(resource_ids=self._log_action(request, queryset, "Verified"))

    @admin.action(description="Deactivate (hides them in the app)", permissions=["change"])
    def deactivate(self, request: HttpRequest, queryset: QuerySet[Resource]) -> None:
        resource_ids = self._log_action(request, queryset, "Deactivated")
        services.set_resources_active(resource_ids=resource_ids, active=False)

    @admin.action(description="Reactivate", permissions=["change"])
    def reactivate(self, request: HttpRequest, queryset: QuerySet[Resource]) -> None:
        resource_ids = self._log_action(request, queryset, "Reactivated")
        services.set_resources_active(resource_ids=resource_ids, active=True)

    def _log_action(
        self, request: HttpRequest, queryset: QuerySet[Resource], verb: str
    ) -> list[UUID]:
        """Record `verb` in each listing's history, and return their ids."""
        resources = list(queryset)
        for resource in resources:
            self.log_change(request, resource, f"{verb}.")
        self.message_user(request, f"{verb}: {len(resources)}.")
        return [resource.id for resource in resources]


@admin.register(ReviewQueueItem)
class ReviewQueueAdmin(ResourceAdmin):
    list_display = ["name", "describe_reports", "verified_at", "phone", "county", "resource_type"]
    list_filter = [ReviewReasonFilter, CategoryFilter, "county", "resource_type"]
    ordering = []
    actions = ["mark_verified_today", "deactivate"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[Resource]:
        return filter_review_queue(resources=super().get_queryset(request))

    def has_add_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False


@admin.register(Source)
class SourceAdmin(DirectoryAdmin):
    list_display = ["id", "publisher", "terms", "attribution"]
    search_fields = ["id", "publisher", "title"]

    def get_readonly_fields(self, request: HttpRequest, obj: Source | None = None) -> list[str]:
        return ["id"] if obj else []
