import core.fields
import django.db.models.deletion
import django.utils.timezone
import uuid
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):

    initial = True

    dependencies = [
        ('assessments', '0001_initial'),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name='Plan',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ('subject_label', core.fields.EncryptedTextField(default='')),
                ('title', core.fields.EncryptedTextField(default='')),
                ('summary', core.fields.EncryptedTextField(default='')),
                ('transition', core.fields.EncryptedJsonField()),
                ('county', models.CharField(max_length=12)),
                ('is_veteran', models.BooleanField(default=False)),
                ('status', models.CharField(choices=[('generating', 'Generating'), ('ready', 'Ready'), ('failed', 'Failed'), ('archived', 'Archived')], default='generating', max_length=10)),
                ('planner', models.CharField(choices=[('chat', 'Chat'), ('catalog', 'Catalog')], max_length=7)),
                ('generation_stage', models.CharField(choices=[('queued', 'Queued'), ('matching', 'Matching'), ('writing', 'Writing'), ('scheduling', 'Scheduling')], default='queued', max_length=10)),
                ('generation_deadline', models.DateTimeField()),
                ('failure_code', models.CharField(blank=True, max_length=32)),
                ('revision', models.PositiveIntegerField(default=0)),
                ('field_timestamps', models.JSONField(default=dict)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now)),
                ('assessment', models.OneToOneField(on_delete=django.db.models.deletion.CASCADE, related_name='plan', to='assessments.assessmentdraft')),
                ('user', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='plans', to=settings.AUTH_USER_MODEL)),
            ],
        ),
        migrations.CreateModel(
            name='Step',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ('phase', models.CharField(choices=[('h72', 'H72'), ('d30', 'D30'), ('d90', 'D90'), ('m6', 'M6')], max_length=3)),
                ('order', models.PositiveSmallIntegerField()),
                ('kind', models.CharField(choices=[('routine', 'Routine'), ('safety', 'Safety'), ('legal', 'Legal')], default='routine', max_length=7)),
                ('category', models.CharField(choices=[('employment', 'Employment and job training'), ('housing', 'Housing and shelter'), ('health', 'Healthcare and mental health'), ('education', 'Education and GED'), ('legal', 'Legal aid and expungement'), ('recovery', 'Substance abuse recovery'), ('transportation', 'Transportation'), ('financial', 'Financial literacy and credit building')], max_length=14)),
                ('title', core.fields.EncryptedTextField()),
                ('description', core.fields.EncryptedTextField(default='')),
                ('notes', core.fields.EncryptedTextField(default='')),
                ('resource_ids', core.fields.EncryptedJsonField(default=list)),
                ('catalog_entry', core.fields.EncryptedJsonField(default=dict)),
                ('due_date', models.DateField()),
                ('is_deadline', models.BooleanField(default=False)),
                ('is_before_release', models.BooleanField(default=False)),
                ('anchor', models.CharField(blank=True, choices=[('release', 'Release'), ('creation', 'Creation')], max_length=8)),
                ('day_offset', models.SmallIntegerField(default=0)),
                ('deadline_offset', models.SmallIntegerField(blank=True, null=True)),
                ('done', models.BooleanField(default=False)),
                ('done_at', models.DateTimeField(blank=True, null=True)),
                ('field_timestamps', models.JSONField(default=dict)),
                ('plan', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='steps', to='plans.plan')),
            ],
        ),
        migrations.CreateModel(
            name='Attachment',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ('file_name', models.CharField(max_length=100)),
                ('byte_count', models.PositiveIntegerField()),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now)),
                ('step', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='attachments', to='plans.step')),
            ],
        ),
        migrations.CreateModel(
            name='Task',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ('order', models.PositiveSmallIntegerField()),
                ('title', core.fields.EncryptedTextField()),
                ('due_date', models.DateField()),
                ('day_offset', models.SmallIntegerField(blank=True, null=True)),
                ('needs_business_day', models.BooleanField(default=False)),
                ('done', models.BooleanField(default=False)),
                ('field_timestamps', models.JSONField(default=dict)),
                ('step', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='tasks', to='plans.step')),
            ],
        ),
        migrations.AddConstraint(
            model_name='plan',
            constraint=models.CheckConstraint(condition=models.Q(('status__in', ['generating', 'ready', 'failed', 'archived'])), name='plans_plan_status_valid'),
        ),
        migrations.AddConstraint(
            model_name='plan',
            constraint=models.CheckConstraint(condition=models.Q(('county__in', ['Alamance', 'Alexander', 'Alleghany', 'Anson', 'Ashe', 'Avery', 'Beaufort', 'Bertie', 'Bladen', 'Brunswick', 'Buncombe', 'Burke', 'Cabarrus', 'Caldwell', 'Camden', 'Carteret', 'Caswell', 'Catawba', 'Chatham', 'Cherokee', 'Chowan', 'Clay', 'Cleveland', 'Columbus', 'Craven', 'Cumberland', 'Currituck', 'Dare', 'Davidson', 'Davie', 'Duplin', 'Durham', 'Edgecombe', 'Forsyth', 'Franklin', 'Gaston', 'Gates', 'Graham', 'Granville', 'Greene', 'Guilford', 'Halifax', 'Harnett', 'Haywood', 'Henderson', 'Hertford', 'Hoke', 'Hyde', 'Iredell', 'Jackson', 'Johnston', 'Jones', 'Lee', 'Lenoir', 'Lincoln', 'Macon', 'Madison', 'Martin', 'McDowell', 'Mecklenburg', 'Mitchell', 'Montgomery', 'Moore', 'Nash', 'New Hanover', 'Northampton', 'Onslow', 'Orange', 'Pamlico', 'Pasquotank', 'Pender', 'Perquimans', 'Person', 'Pitt', 'Polk', 'Randolph', 'Richmond', 'Robeson', 'Rockingham', 'Rowan', 'Rutherford', 'Sampson', 'Scotland', 'Stanly', 'Stokes', 'Surry', 'Swain', 'Transylvania', 'Tyrrell', 'Union', 'Vance', 'Wake', 'Warren', 'Washington', 'Watauga', 'Wayne', 'Wilkes', 'Wilson', 'Yadkin', 'Yancey'])), name='plans_plan_county_valid'),
        ),
        migrations.AddConstraint(
            model_name='step',
            constraint=models.CheckConstraint(condition=models.Q(('phase__in', ['h72', 'd30', 'd90', 'm6'])), name='plans_step_phase_valid'),
        ),
        migrations.AddConstraint(
            model_name='step',
            constraint=models.CheckConstraint(condition=models.Q(('kind__in', ['routine', 'safety', 'legal'])), name='plans_step_kind_valid'),
        ),
        migrations.AddConstraint(
            model_name='step',
            constraint=models.CheckConstraint(condition=models.Q(('category__in', ['employment', 'housing', 'health', 'education', 'legal', 'recovery', 'transportation', 'financial'])), name='plans_step_category_valid'),
        ),
    ]
