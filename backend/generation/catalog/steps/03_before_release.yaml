- key: confirm_release_date
  when: [incarceration, weeks_ahead]
  priority: required
  category: legal
  phase: h72
  days_from_today: 1
  title: Confirm the release date
  description:
    - Most dates in this plan count from the release date. If it changes, change it in this plan and the steps will move with it.
    - An open charge or a hold from another place could affect the date. A lawyer can check.
  bring: your full name and your prison or jail number.
  ask: for the date in writing, and if there are any open charges or holds.
  tasks:
    - {text: "Ask the facility case manager for your release date in writing", how: staff}
    - {text: "Ask if you have any open charges or holds", how: staff}
    - {text: "Ask whether you will be supervised after release", how: staff, when: [supervision_unknown]}
    - {text: "Change the date in this plan if it is different", by: helper, day: 7}
    - {text: "If the date is different, have someone outside change it in the app", when: [for_self], day: 7}
  fallback_line: transition_services
  source_url: https://www.dac.nc.gov/divisions-and-sections/rehabilitation-and-reentry/transition-services
  reviewed_on: 2027-01-10

- key: submit_home_plan
  when: [incarceration, before_release, supervised or not housed]
  max_days_since_release: -7
  priority: required
  category: housing
  phase: h72
  days_before_release: 98
  title: Turn in a home plan
  description:
    - A home plan tells staff where you hope to live.
    - {when: [supervised], text: "Ask if an officer must check the address first. Do not count on it until you hear yes."}
    - {when: [not housed], text: "No place yet? Say so now. Housing programs can have long lists."}
  notices: [location_rules]
  bring: the address, and the name and phone number of someone who lives there.
  ask: if the address needs an OK, and what happens if the answer is no.
  tasks:
    - {text: "Write down a first and second choice of where to live"}
    - {text: "Give your home plan to the facility case manager", how: staff}
    - {text: "Ask the facility case manager to refer {you} to a housing program", how: staff, when: [not housed]}
    - {text: "Ask if the address got an OK", how: staff, day: 21, when: [supervised, weeks_ahead]}
  resources:
    - {type: transitional_housing, when: [not housed]}
    - {type: reentry_council, when: [not housed]}
    - {type: probation_office, when: [supervised, not federal]}
  fallback_line: transition_services
  source_url: https://www.dac.nc.gov/divisions-and-sections/rehabilitation-and-reentry/transition-services
  reviewed_on: 2027-01-10

- key: request_id_before_release
  when: [incarceration, weeks_ahead, not has_photo_id or not has_social_security_card]
  priority: high
  category: legal
  phase: h72
  days_before_release: 120
  title: Ask staff to start on your ID cards
  description:
    - Some prisons can order ID cards before release. That can save weeks of waiting later.
    - {when: [not has_photo_id], text: "A new state ID cancels any driver's license you had before. If you had one, ask about that first."}
  notices: [voter_form]
  bring: your full name, birth date and Social Security number, if you know it.
  ask: which cards this facility can order, and where the cards will be kept.
  tasks:
    - {text: "Ask the facility case manager about a state ID", how: staff, when: [not has_photo_id]}
    - {text: "Ask the facility case manager about a Social Security card", how: staff, when: [not has_social_security_card]}
    - {text: "Ask if the cards have come", how: staff, day: 35}
  fallback_line: transition_services
  source_url: https://columbuscountynews.com/2023/08/state-hopes-id-card-program-eases-inmate-transition
  reviewed_on: 2027-01-10

- key: start_medicaid_application
  when: [incarceration, weeks_ahead]
  priority: high
  category: health
  phase: h72
  days_before_release: 45
  title: Start on Medicaid before release
  description:
    - Medicaid is health coverage for people with low income. Starting now may help {you} see a doctor sooner.
    - If you had it before, it may just be on hold.
  notices: [voter_form]
  bring: your birth date, Social Security number and the county where you will live.
  ask: if you can apply from inside, and if any coverage can start before release.
  tasks:
    - {text: "Ask the facility case manager if you had Medicaid before", how: staff}
    - {text: "Ask staff to help {you} apply", how: staff, day: 2}
    - {text: "Keep a copy of anything you sign", day: 2}
  resources: [social_services]
  source_url: https://medicaid.ncdhhs.gov/blog/2025/04/15/changes-required-justice-involved-youth-per-section-5121-2023-consolidated-appropriations-act-caa
  reviewed_on: 2027-01-10

- key: request_release_documents
  when: [incarceration, before_release]
  priority: required
  category: legal
  phase: h72
  days_before_release: 7
  title: Leave with your papers in hand
  description:
    - Release papers help {you} get ID, health care and a bed. It is much easier to get these papers before you leave.
    - {when: [not supervised, not car], text: "Settle the first ride now too. A county van may need a day or more of notice."}
  bring: an envelope to keep the papers together.
  ask: for release papers, a prison photo ID, and any cards held for {you}.
  tasks:
    - {text: "Ask staff for your release papers and a photo ID", how: staff}
    - {text: "Ask for any cards or papers kept in your file", how: staff}
    - {text: "Ask staff who provides the ride on release day", how: staff, when: [not supervised]}
  fallback_line: transition_services
  source_url: https://www.dac.nc.gov/divisions-and-sections/rehabilitation-and-reentry/transition-services
  reviewed_on: 2027-01-10

- key: ask_disability_filing
  when: [incarceration, months_ahead, needs_health]
  priority: medium
  category: financial
  phase: h72
  days_before_release: 110
  title: Ask about disability pay before release
  description:
    - This step is for people who had SSI or SSDI, or who cannot work because of their health.
    - Payments stop while a person is inside. Some facilities can send in the forms months ahead.
  bring: your Social Security number and a list of your health problems.
  ask: if this facility can file with Social Security before release.
  tasks:
    - {text: "Tell the facility case manager about any past SSI or SSDI", how: staff}
    - {text: "Ask staff to help with the forms", how: staff, day: 7}
  fallback_line: social_security
  source_url: https://lawhelpmn.org/self-help-library/fact-sheet/disabled-and-leaving-prison-starting-or-restarting-social-security
  reviewed_on: 2027-01-10

- key: join_classes_inside
  when: [incarceration, months_ahead, needs_education or needs_employment]
  priority: medium
  category: education
  phase: h72
  days_from_today: 10
  title: Use the time inside to build skills
  description:
    - Classes and work inside count as experience. Proof of it will help with jobs and school later.
    - For college inside, a Pell grant works only with an approved prison program.
  bring: a list of the classes and jobs you have had.
  ask: which classes are open, and which will end before release.
  tasks:
    - {text: "Ask staff for the list of classes and job training", how: staff}
    - {text: "Sign up for one that fits your goals", how: staff, day: 7}
    - {text: "Ask for copies of any certificates you have earned", how: staff, day: 14}
  fallback_line: transition_services
  source_url: https://www.dac.nc.gov/divisions-and-sections/rehabilitation-and-reentry/transition-services
  reviewed_on: 2027-01-10
