def compute_percent_done(*, done_step_count: int, step_count: int) -> int:
    """Round half up, as the app does. The built-in `round` rounds half to even."""
    if step_count == 0:
        return 0
    return (200 * done_step_count + step_count) // (2 * step_count)
