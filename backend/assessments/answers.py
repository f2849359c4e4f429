"""The answers of a complete assessment."""

from dataclasses import dataclass, field
from datetime import date

from django.db import models

from core.categories import Category


class SubjectType(models.TextChoices):
    SELF = "self"
    LOVED_ONE = "loved_one"
    CLIENT = "client"


class TransitionType(models.TextChoices):
    INCARCERATION = "incarceration"
    MILITARY = "military"


class ReleaseStatus(models.TextChoices):
    PRE_RELEASE = "pre_release"
    RELEASED = "released"


class YesNoUnknown(models.TextChoices):
    YES = "yes"
    NO = "no"
    UNKNOWN = "unknown"


class IdDocument(models.TextChoices):
    BIRTH_CERTIFICATE = "birth_certificate"
    SOCIAL_SECURITY_CARD = "social_security_card"
    STATE_ID = "state_id"
    DRIVERS_LICENSE = "drivers_license"
    DD214 = "dd214"


class SupervisionType(models.TextChoices):
    NONE = "none"
    PROBATION = "probation"
    POST_RELEASE = "post_release"
    PAROLE = "parole"
    FEDERAL = "federal"
    UNKNOWN = "unknown"


class TransportMode(models.TextChoices):
    CAR = "car"
    RIDES = "rides"
    BUS = "bus"
    NONE = "none"


class PhoneAccess(models.TextChoices):
    OWN = "own"
    SHARED = "shared"
    NONE = "none"


class BudgetLevel(models.TextChoices):
    NONE = "none"
    LOW = "low"
    MODERATE = "moderate"


@dataclass(frozen=True, kw_only=True)
class AssessmentAnswers:
    """None means that an optional question was not answered."""

    subject_type: SubjectType
    transition_type: TransitionType
    release_status: ReleaseStatus
    release_date: date
    county: str
    needs: frozenset[Category]
    has_housing: YesNoUnknown = YesNoUnknown.UNKNOWN
    takes_medication: YesNoUnknown = YesNoUnknown.UNKNOWN
    has_children: YesNoUnknown = YesNoUnknown.UNKNOWN
    is_veteran: bool = False
    id_documents: frozenset[IdDocument] | None = None
    conviction_type: str = field(default="", repr=False)
    supervision_type: SupervisionType = SupervisionType.UNKNOWN
    transport_mode: TransportMode | None = None
    phone_access: PhoneAccess | None = None
    budget_level: BudgetLevel | None = None
