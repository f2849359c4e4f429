from collections.abc import Iterable

from django.db import models


def build_choice_constraint(field_name: str, values: Iterable[str]) -> models.CheckConstraint:
    """Return a CHECK constraint that restricts `field_name` to `values`."""
    return models.CheckConstraint(
        name=f"%(app_label)s_%(class)s_{field_name}_valid",
        condition=models.Q(**{f"{field_name}__in": list(values)}),
    )
