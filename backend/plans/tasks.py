from celery import shared_task

from plans.attachments.files import delete_orphan_files


@shared_task
def delete_orphan_files_task() -> None:
    delete_orphan_files()
