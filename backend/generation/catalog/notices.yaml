# Paragraphs that several steps share. A step lists their keys under `notices`.
location_rules:
  when: [incarceration]
  text: If you have rules about where you can live, work or go, ask first.
address_approval:
  when: [supervised]
  text: Ask your officer to OK any address before you stay there, even a shelter.
job_approval:
  when: [supervised]
  text: Ask your officer before you take or change a job.
voter_form:
  when: [incarceration]
  text: >-
    If this office offers a voter form, you should not sign it until any felony sentence is
    fully over. Not sure? Ask the county elections board first.
passed_deadline:
  when: [deadline_passed]
  text: The usual deadline passed before this plan was made. Ask what is still possible.
may_have_document:
  when: [documents_unknown]
  text: Already have it? Check off this step.
