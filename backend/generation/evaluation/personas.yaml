# Invented, model-written test cases. days_until_release is negative for a past date.
P01:
  subject_type: loved_one
  transition_type: incarceration
  days_until_release: 1
  county: Bertie
  needs: [housing, employment]
  id_documents: []
  supervision_type: post_release
  transport_mode: none
  phone_access: none
  budget_level: none
  has_housing: "no"
  has_children: "no"
P02:
  subject_type: client
  transition_type: incarceration
  days_until_release: 243
  county: Robeson
  needs: [recovery, housing, legal]
  id_documents: [birth_certificate]
  conviction_type: heroin possession
  transport_mode: none
  phone_access: none
  budget_level: none
  takes_medication: "yes"
  has_children: "yes"
P03:
  subject_type: self
  transition_type: military
  days_until_release: 150
  county: Onslow
  needs: [employment, education, health]
  is_veteran: true
  id_documents: [birth_certificate, social_security_card, state_id, drivers_license]
  transport_mode: car
  phone_access: own
  budget_level: moderate
  has_housing: "yes"
  takes_medication: "no"
  has_children: "no"
P04:
  subject_type: loved_one
  transition_type: incarceration
  days_until_release: 50
  county: Guilford
  needs: [employment]
  id_documents: []
  transport_mode: rides
  phone_access: shared
  budget_level: low
  has_housing: "yes"
  has_children: "no"
P05:
  subject_type: self
  transition_type: incarceration
  days_until_release: -2811
  county: Mecklenburg
  needs: [legal, financial, employment]
  id_documents: [birth_certificate, social_security_card, state_id, drivers_license]
  supervision_type: none
  conviction_type: one felony larceny
  transport_mode: car
  phone_access: own
  budget_level: moderate
  has_housing: "yes"
  takes_medication: "no"
  has_children: "no"
P06:
  subject_type: self
  transition_type: incarceration
  days_until_release: -20
  county: Cumberland
  needs: [housing, health, legal]
  is_veteran: true
  id_documents: [state_id]
  supervision_type: post_release
  transport_mode: bus
  phone_access: own
  budget_level: none
  has_housing: "no"
  takes_medication: "yes"
  has_children: "no"
P07:
  subject_type: self
  transition_type: incarceration
  days_until_release: -4
  county: Duplin
  needs: [transportation, education]
  id_documents: [birth_certificate]
  supervision_type: none
  conviction_type: DWI, misdemeanor
  transport_mode: none
  phone_access: shared
  budget_level: low
  has_housing: "yes"
  takes_medication: "no"
  has_children: "no"
P08:
  subject_type: self
  transition_type: incarceration
  days_until_release: 142
  county: Graham
  needs: [financial]
  conviction_type: my cousin says I can vote and keep my rifle
