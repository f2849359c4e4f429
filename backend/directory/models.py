import uuid

from django.contrib.postgres.fields import ArrayField
from django.db import models

from core.categories import Category
from core.constraints import build_choice_constraint
from core.counties import COUNTIES


class Resource(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    key = models.SlugField(max_length=120, unique=True)
    name = models.CharField(max_length=200)
    resource_type = models.CharField(max_length=40)
    categories = ArrayField(models.CharField(max_length=14, choices=Category))
    description = models.TextField(blank=True)
    # Where the resource is located; empty for a phone-only service.
    county = models.CharField(max_length=12, blank=True)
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
    verified_at = models.DateField(null=True, blank=True)
    active = models.BooleanField(default=True)

    class Meta:
        constraints = [build_choice_constraint("county", ["", *COUNTIES])]

    def __str__(self) -> str:
        return self.name
