import pytest
from cryptography.fernet import Fernet, InvalidToken
from django.db import connection

from assessments.models import AssessmentDraft
from tests.factories import DraftFactory

pytestmark = pytest.mark.django_db


def test_encrypted_fields_round_trip():
    DraftFactory(subject_label="José", answers={"county": "Wake"})

    draft = AssessmentDraft.objects.get()

    assert (draft.subject_label, draft.answers) == ("José", {"county": "Wake"})


def test_database_row_holds_no_plaintext():
    DraftFactory(subject_label="marker text", answers={"convictionType": "marker text"})

    with connection.cursor() as cursor:
        cursor.execute("SELECT * FROM assessments_assessmentdraft")
        assert "marker text" not in str(cursor.fetchall())


def test_wrong_key_raises_instead_of_returning_ciphertext(settings):
    DraftFactory()
    settings.FIELD_ENCRYPTION_KEYS = [Fernet.generate_key().decode()]

    with pytest.raises(InvalidToken):
        AssessmentDraft.objects.get()
