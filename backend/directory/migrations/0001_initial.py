import directory.models
import directory.resource_types
import django.contrib.postgres.fields
import django.contrib.postgres.indexes
import django.contrib.postgres.search
import django.db.models.deletion
import uuid
from django.contrib.postgres.operations import TrigramExtension
from django.db import migrations, models


class Migration(migrations.Migration):

    initial = True

    dependencies = [
    ]

    operations = [
        TrigramExtension(),
        migrations.CreateModel(
            name='Resource',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('key', models.SlugField(help_text='Identifies the row in imports.', max_length=120, unique=True)),
                ('name', models.CharField(max_length=200)),
                ('resource_type', models.CharField(choices=directory.resource_types.get_resource_type_choices, max_length=40)),
                ('categories', django.contrib.postgres.fields.ArrayField(base_field=models.CharField(choices=[('employment', 'Employment and job training'), ('housing', 'Housing and shelter'), ('health', 'Healthcare and mental health'), ('education', 'Education and GED'), ('legal', 'Legal aid and expungement'), ('recovery', 'Substance abuse recovery'), ('transportation', 'Transportation'), ('financial', 'Financial literacy and credit building')], max_length=14), size=None)),
                ('description', models.TextField(blank=True, help_text='Leave empty to show the description of the resource type.')),
                ('county', models.CharField(blank=True, choices=directory.models.get_county_choices, db_index=True, help_text='Where it is located. Leave empty for a phone-only service.', max_length=12)),
                ('service_counties', django.contrib.postgres.fields.ArrayField(base_field=models.CharField(max_length=12), blank=True, default=list, size=None)),
                ('is_statewide', models.BooleanField(default=False)),
                ('street', models.CharField(blank=True, max_length=200)),
                ('city', models.CharField(blank=True, max_length=80)),
                ('zip', models.CharField(blank=True, max_length=10)),
                ('lat', models.FloatField(blank=True, null=True)),
                ('lng', models.FloatField(blank=True, null=True)),
                ('phone', models.CharField(blank=True, max_length=40)),
                ('website', models.URLField(blank=True, max_length=500)),
                ('hours', models.CharField(blank=True, max_length=300)),
                ('eligibility', models.CharField(blank=True, max_length=500)),
                ('veteran_focused', models.BooleanField(default=False)),
                ('active', models.BooleanField(default=True)),
                ('verified_at', models.DateField(blank=True, null=True)),
                ('is_staff_verified', models.BooleanField(default=False, editable=False)),
                ('staff_updated_on', models.DateField(editable=False, null=True)),
                ('search_vector', models.GeneratedField(db_persist=True, expression=django.contrib.postgres.search.SearchVector('name', 'city', 'zip', 'description', 'eligibility', config='english'), output_field=django.contrib.postgres.search.SearchVectorField())),
            ],
        ),
        migrations.CreateModel(
            name='Source',
            fields=[
                ('id', models.SlugField(max_length=80, primary_key=True, serialize=False)),
                ('publisher', models.CharField(max_length=200)),
                ('title', models.TextField()),
                ('url', models.URLField(max_length=500)),
                ('terms', models.TextField(blank=True)),
                ('attribution', models.TextField(blank=True)),
            ],
            options={
                'ordering': ['id'],
            },
        ),
        migrations.CreateModel(
            name='ReviewQueueItem',
            fields=[
            ],
            options={
                'verbose_name': 'listing to review',
                'verbose_name_plural': 'review queue',
                'proxy': True,
                'indexes': [],
                'constraints': [],
            },
            bases=('directory.resource',),
        ),
        migrations.CreateModel(
            name='SearchWord',
            fields=[
                ('word', models.TextField(primary_key=True, serialize=False)),
            ],
            options={
                'indexes': [django.contrib.postgres.indexes.GinIndex(fastupdate=False, fields=['word'], name='word_trigram_index', opclasses=['gin_trgm_ops'])],
            },
        ),
        migrations.AddField(
            model_name='resource',
            name='source',
            field=models.ForeignKey(blank=True, null=True, on_delete=django.db.models.deletion.PROTECT, to='directory.source'),
        ),
        migrations.CreateModel(
            name='ProblemReport',
            fields=[
                ('id', models.BigAutoField(auto_created=True, primary_key=True, serialize=False, verbose_name='ID')),
                ('reason', models.CharField(choices=[('wrong_phone', 'Wrong phone number'), ('wrong_address', 'Wrong address'), ('wrong_hours', 'Wrong hours'), ('broken_website', 'Broken website'), ('closed', 'Closed for good'), ('service_not_offered', 'Does not offer this help')], max_length=24)),
                ('reported_on', models.DateField()),
                ('resource', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='reports', to='directory.resource')),
            ],
            options={
                'constraints': [models.CheckConstraint(condition=models.Q(('reason__in', ['wrong_phone', 'wrong_address', 'wrong_hours', 'broken_website', 'closed', 'service_not_offered'])), name='directory_problemreport_reason_valid')],
            },
        ),
        migrations.AddIndex(
            model_name='resource',
            index=models.Index(fields=['resource_type'], name='resource_type_index'),
        ),
        migrations.AddIndex(
            model_name='resource',
            index=models.Index(condition=models.Q(('is_statewide', True)), fields=['is_statewide'], name='resource_statewide_index'),
        ),
        migrations.AddIndex(
            model_name='resource',
            index=django.contrib.postgres.indexes.GinIndex(fastupdate=False, fields=['service_counties'], name='resource_area_index'),
        ),
        migrations.AddIndex(
            model_name='resource',
            index=django.contrib.postgres.indexes.GinIndex(fastupdate=False, fields=['search_vector'], name='resource_search_index'),
        ),
        migrations.AddConstraint(
            model_name='resource',
            constraint=models.CheckConstraint(condition=models.Q(('county__in', ['', 'Alamance', 'Alexander', 'Alleghany', 'Anson', 'Ashe', 'Avery', 'Beaufort', 'Bertie', 'Bladen', 'Brunswick', 'Buncombe', 'Burke', 'Cabarrus', 'Caldwell', 'Camden', 'Carteret', 'Caswell', 'Catawba', 'Chatham', 'Cherokee', 'Chowan', 'Clay', 'Cleveland', 'Columbus', 'Craven', 'Cumberland', 'Currituck', 'Dare', 'Davidson', 'Davie', 'Duplin', 'Durham', 'Edgecombe', 'Forsyth', 'Franklin', 'Gaston', 'Gates', 'Graham', 'Granville', 'Greene', 'Guilford', 'Halifax', 'Harnett', 'Haywood', 'Henderson', 'Hertford', 'Hoke', 'Hyde', 'Iredell', 'Jackson', 'Johnston', 'Jones', 'Lee', 'Lenoir', 'Lincoln', 'Macon', 'Madison', 'Martin', 'McDowell', 'Mecklenburg', 'Mitchell', 'Montgomery', 'Moore', 'Nash', 'New Hanover', 'Northampton', 'Onslow', 'Orange', 'Pamlico', 'Pasquotank', 'Pender', 'Perquimans', 'Person', 'Pitt', 'Polk', 'Randolph', 'Richmond', 'Robeson', 'Rockingham', 'Rowan', 'Rutherford', 'Sampson', 'Scotland', 'Stanly', 'Stokes', 'Surry', 'Swain', 'Transylvania', 'Tyrrell', 'Union', 'Vance', 'Wake', 'Warren', 'Washington', 'Watauga', 'Wayne', 'Wilkes', 'Wilson', 'Yadkin', 'Yancey'])), name='directory_resource_county_valid'),
        ),
    ]
