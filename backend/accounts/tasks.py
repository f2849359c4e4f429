from celery import shared_task

from accounts.expiry import purge_expired_credentials
from accounts.models import User
from accounts.password_reset import send_reset_code


# smtplib's exceptions derive from OSError.
@shared_task(autoretry_for=(OSError,), retry_backoff=5, max_retries=4)
def send_reset_code_task(user_id: str | None) -> None:
    user = User.objects.filter(pk=user_id).first() if user_id else None
    if user is not None:
        send_reset_code(user=user)


@shared_task
def purge_expired_credentials_task() -> None:
    purge_expired_credentials()
