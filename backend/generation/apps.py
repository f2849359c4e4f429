from django.apps import AppConfig


class GenerationConfig(AppConfig):
    name = "generation"

    def ready(self) -> None:
        """Stops the process at startup if the PLAN_MODEL settings or the catalog are invalid."""
        # These modules import models, which are unavailable until the app registry is ready.
        from generation.catalog.loader import load_catalog, load_vocabulary
        from generation.configuration import validate_plan_model_settings

        validate_plan_model_settings()
        load_catalog()
        load_vocabulary()
