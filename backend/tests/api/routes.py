"""Lists the server's routes from its URL configuration, so that a new one cannot be missed."""

import re

from django.urls import URLResolver, get_resolver

PARAMETER_PATTERN = re.compile(r"<(?:\w+:)?(\w+)>")


def iterate_views(resolver=None, prefix="/"):
    """Yield each path and its view, except the admin's, which has its own authentication."""
    for entry in (resolver or get_resolver()).url_patterns:
        path = prefix + PARAMETER_PATTERN.sub(r"{\1}", str(entry.pattern))
        if not isinstance(entry, URLResolver):
            yield path, entry.callback
        elif entry.namespace != "admin":
            yield from iterate_views(entry, path)


# For example, "PATCH /steps/{step_id}".
ROUTES = [
    f"{method} {path}"
    for path, view in iterate_views()
    for method in view.view_class().allowed_methods
    if method not in ("HEAD", "OPTIONS")
]
