import uuid
from datetime import timedelta

import factory
from django.utils import timezone
from factory.django import DjangoModelFactory

from accounts.models import User
from assessments.models import AssessmentDraft
from directory.models import Resource
from generation.models import GenerationLog
from generation.quota import get_quota_month
from plans.attachments.files import write_file
from plans.models import Attachment, Plan, Step, Task

PASSWORD = "correct horse battery"


class UserFactory(DjangoModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"user{index}@example.com")
    password = factory.django.Password(PASSWORD)


class DraftFactory(DjangoModelFactory):
    class Meta:
        model = AssessmentDraft

    id = factory.LazyFunction(uuid.uuid4)
    user = factory.SubFactory(UserFactory)
    updated_at = factory.LazyFunction(timezone.now)


class ResourceFactory(DjangoModelFactory):
    class Meta:
        model = Resource

    key = factory.Sequence(lambda index: f"test-resource-{index}")
    name = factory.Sequence(lambda index: f"Test Resource {index}")
    resource_type = "emergency_shelter"
    categories = ["housing"]
    county = "Wake"
    phone = "919-555-0100"


class PlanFactory(DjangoModelFactory):
    class Meta:
        model = Plan

    user = factory.SubFactory(UserFactory)
    assessment = factory.SubFactory(
        DraftFactory, user=factory.SelfAttribute("..user"), status="submitted"
    )
    title = "Test plan"
    transition = factory.LazyFunction(
        lambda: {
            "subjectType": "self",
            "transitionType": "incarceration",
            "releaseDate": timezone.localdate().isoformat(),
        }
    )
    county = "Wake"
    status = "ready"
    planner = "catalog"
    generation_deadline = factory.LazyFunction(lambda: timezone.now() + timedelta(seconds=60))


class StepFactory(DjangoModelFactory):
    class Meta:
        model = Step

    plan = factory.SubFactory(PlanFactory)
    phase = "h72"
    order = factory.Sequence(lambda index: index)
    category = "housing"
    title = factory.Sequence(lambda index: f"Test step {index}")
    due_date = factory.LazyFunction(timezone.localdate)


class TaskFactory(DjangoModelFactory):
    class Meta:
        model = Task

    step = factory.SubFactory(StepFactory)
    order = factory.Sequence(lambda index: index)
    title = factory.Sequence(lambda index: f"Test task {index}")
    due_date = factory.SelfAttribute("step.due_date")


class AttachmentFactory(DjangoModelFactory):
    class Meta:
        model = Attachment

    step = factory.SubFactory(StepFactory)
    file_name = factory.LazyFunction(lambda: write_file(content=b"jpeg"))
    byte_count = 4


class GenerationLogFactory(DjangoModelFactory):
    class Meta:
        model = GenerationLog

    user = factory.SubFactory(UserFactory)
    month = factory.LazyFunction(get_quota_month)
    outcome = "ok"
