import uuid

from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.contrib.postgres.search import SearchVector, SearchVectorField
from django.db import models

from core.categories import Category
from core.constraints import build_choice_constraint
from core.counties import COUNTIES
from directory.resource_types import get_resource_type_choices

SEARCH_CONFIG = "english"
SEARCHED_FIELDS = ("name", "city", "zip", "description", "eligibility")


def get_county_choices() -> list[tuple[str, str]]:
    return [(county, county) for county in COUNTIES]


class Source(models.Model):
    """A publication that listings were compiled from, with the credit that it requires."""

    id = models.SlugField(primary_key=True, max_length=80)
    publisher = models.CharField(max_length=200)
    title = models.TextField()
    url = models.URLField(max_length=500)
    terms = models.TextField(blank=True)
    attribution = models.TextField(blank=True)

    class Meta:
        ordering = ["id"]

    def __str__(self) -> str:
        return f"{self.publisher} ({self.id})"


class Resource(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    key = models.SlugField(max_length=120, unique=True, help_text="Identifies the row in imports.")
    name = models.CharField(max_length=200)
    resource_type = models.CharField(max_length=40, choices=get_resource_type_choices)
    categories = ArrayField(models.CharField(max_length=14, choices=Category))
    description = models.TextField(
        blank=True, help_text="Leave empty to show the description of the resource type."
    )
    county = models.CharField(
        max_length=12,
        blank=True,
        choices=get_county_choices,
        db_index=True,
        help_text="Where it is located. Leave empty for a phone-only service.",
    )
    service_counties = ArrayField(models.CharField(max_length=12), default=list, blank=True)
    is_statewide = models.BooleanField(default=False)
    street = models.CharField(max_length=200, blank=True)
    city = models.CharField(max_length=80, blank=True)
    zip = models.CharField(max_length=10, blank=True)
    lat = models.FloatField(null=True, blank=True)
    lng = models.FloatField(null=True, blank=True)
    phone = models.CharField(max_length=40, blank=True)
    website = models.URLField(max_length=500, blank=True)
    hours = models.CharField(max_length=300, blank=True)
    eligibility = models.CharField(max_length=500, blank=True)
    veteran_focused = models.BooleanField(default=False)
    active = models.BooleanField(default=True)

    # Null for a listing that staff added.
    source = models.ForeignKey(Source, null=True, blank=True, on_delete=models.PROTECT)
    # The date of the source's data or of a staff check, never the date of an import.
    verified_at = models.DateField(null=True, blank=True)
    is_staff_verified = models.BooleanField(default=False, editable=False)
    # The last staff edit or check. An import overwrites the row only with newer data.
    staff_updated_on = models.DateField(null=True, editable=False)

    search_vector = models.GeneratedField(
        expression=SearchVector(*SEARCHED_FIELDS, config=SEARCH_CONFIG),
        output_field=SearchVectorField(),
        db_persist=True,
    )

    class Meta:
        constraints = [build_choice_constraint("county", ["", *COUNTIES])]
        indexes = [
            models.Index(fields=["resource_type"], name="resource_type_index"),
            models.Index(
                fields=["is_statewide"],
                condition=models.Q(is_statewide=True),
                name="resource_statewide_index",
            ),
            # Without fastupdate, no search has to scan a pending list after an import.
            GinIndex(fields=["service_counties"], fastupdate=False, name="resource_area_index"),
            GinIndex(fields=["search_vector"], fastupdate=False, name="resource_search_index"),
        ]

    def __str__(self) -> str:
        return self.name


class ReviewQueueItem(Resource):
    """Gives the reported and outdated listings their own page in the admin."""

    class Meta:
        proxy = True
        verbose_name = "listing to review"
        verbose_name_plural = "review queue"


class SearchWord(models.Model):
    """A word that occurs in some listing. Misspelled search words are compared with these."""

    word = models.TextField(primary_key=True)

    class Meta:
        indexes = [
            GinIndex(
                fields=["word"],
                opclasses=["gin_trgm_ops"],
                fastupdate=False,
                name="word_trigram_index",
            )
        ]


class ReportReason(models.TextChoices):
    WRONG_PHONE = "wrong_phone", "Wrong phone number"
    WRONG_ADDRESS = "wrong_address", "Wrong address"
    WRONG_HOURS = "wrong_hours", "Wrong hours"
    BROKEN_WEBSITE = "broken_website", "Broken website"
    CLOSED = "closed", "Closed for good"
    SERVICE_NOT_OFFERED = "service_not_offered", "Does not offer this help"


class ProblemReport(models.Model):
    """An open report. It has no user and no time of day: either could identify the reporter."""

    resource = models.ForeignKey(Resource, on_delete=models.CASCADE, related_name="reports")
    reason = models.CharField(max_length=24, choices=ReportReason)
    reported_on = models.DateField()

    class Meta:
        constraints = [build_choice_constraint("reason", ReportReason.values)]
