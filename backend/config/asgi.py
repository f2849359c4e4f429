from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application
from django.urls import path

# Loads the app registry, which importing a consumer requires.
http_application = get_asgi_application()

from plans.consumers import EventConsumer  # noqa: E402

# No origin check: the socket is authenticated by a token in its first message, not by a cookie.
socket_application = URLRouter([path("events", EventConsumer.as_asgi())])  # type: ignore[arg-type, list-item]

application = ProtocolTypeRouter({"http": http_application, "websocket": socket_application})
