import core.fields
import django.db.models.deletion
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):

    initial = True

    dependencies = [
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name='AssessmentDraft',
            fields=[
                ('id', models.UUIDField(primary_key=True, serialize=False)),
                ('subject_label', core.fields.EncryptedTextField(default='')),
                ('section', models.PositiveSmallIntegerField(default=1)),
                ('answers', core.fields.EncryptedJsonField(default=dict)),
                ('status', models.CharField(choices=[('draft', 'Draft'), ('submitted', 'Submitted')], default='draft', max_length=9)),
                ('updated_at', models.DateTimeField()),
                ('user', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='drafts', to=settings.AUTH_USER_MODEL)),
            ],
            options={
                'constraints': [models.CheckConstraint(condition=models.Q(('status__in', ['draft', 'submitted'])), name='assessments_assessmentdraft_status_valid'), models.CheckConstraint(condition=models.Q(('section__range', (1, 6))), name='assessments_draft_section_range')],
            },
        ),
    ]
