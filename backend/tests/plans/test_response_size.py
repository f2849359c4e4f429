import pytest
from django.utils import timezone

from generation.catalog_model import CatalogPlanModel
from generation.evaluation.personas import load_personas
from generation.planning import build_plan
from generation.saving import save_blueprint
from tests.factories import PlanFactory

MAX_BYTE_COUNT = 15 * 1024


@pytest.mark.usefixtures("seed_directory")
def test_the_plan_of_every_persona_is_under_15_kib_on_the_wire(client, user):
    today = timezone.localdate()
    byte_counts = {}
    for name, answers in load_personas(today).items():
        plan = PlanFactory(user=user)
        blueprint = build_plan(
            answers=answers,
            today=today,
            model=CatalogPlanModel(),
            timeout_seconds=60,
            on_stage=lambda stage: None,
        )
        save_blueprint(plan=plan, blueprint=blueprint)
        plan.save()
        response = client.get(f"/plans/{plan.id}", headers={"Accept-Encoding": "gzip"})
        assert response["Content-Encoding"] == "gzip"
        byte_counts[name] = len(response.content)

    assert max(byte_counts.values()) < MAX_BYTE_COUNT, byte_counts
