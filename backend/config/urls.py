from django.contrib import admin
from django.urls import include, path

from core.apis import HealthApi

urlpatterns = [
    path("", include("plans.urls")),
    path("", include("generation.urls")),
    path("", include("assessments.urls")),
    path("", include("directory.urls")),
    path("", include("profiles.urls")),
    path("", include("accounts.urls")),
    path("health", HealthApi.as_view()),
    path("admin/", admin.site.urls),
]

handler400 = "core.errors.render_bad_request"
handler404 = "core.errors.render_not_found"
handler500 = "core.errors.render_server_error"
