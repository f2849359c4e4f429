from typing import Any

from django import forms
from django.contrib.admin.widgets import FilteredSelectMultiple

from core.categories import Category
from directory.models import get_county_choices
from directory.validators import normalize_phone, validate_listing


class ResourceForm(forms.ModelForm):  # type: ignore[type-arg]
    categories = forms.MultipleChoiceField(
        choices=Category.choices, widget=forms.CheckboxSelectMultiple
    )
    service_counties = forms.MultipleChoiceField(
        choices=get_county_choices,
        required=False,
        widget=FilteredSelectMultiple("counties", is_stacked=False),
        help_text="Other counties whose residents it serves.",
    )
    website = forms.URLField(max_length=500, required=False, assume_scheme="https")

    def clean_phone(self) -> str:
        return normalize_phone(self.cleaned_data["phone"])

    def clean(self) -> dict[str, Any]:
        if not self.errors:
            validate_listing({**self.cleaned_data, "verified_at": self.instance.verified_at})
        return self.cleaned_data
