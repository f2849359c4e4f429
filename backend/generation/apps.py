from django.apps import AppConfig


class GenerationConfig(AppConfig):
    name = "generation"

    def ready(self) -> None:
        """Stops the process at startup on bad PLAN_MODEL settings or an invalid catalog."""
        # These modules import models, which are unavailable until the app registry is ready.
        from generation.catalog.loader import load_catalog
        from generation.configuration import validate_plan_model_settings

        validate_plan_model_settings()
        load_catalog()
