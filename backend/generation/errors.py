from plans.models import FailureCode


class GenerationError(Exception):
    """Carries a code only: a model server's error text can quote the prompt."""

    def __init__(self, code: FailureCode) -> None:
        super().__init__(code.value)
        self.code = code
