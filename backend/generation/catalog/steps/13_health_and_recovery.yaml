- key: see_doctor
  when: [needs_health or medication]
  priority: high
  category: health
  phase: d30
  day: 4
  title: See a doctor
  description:
    - One regular clinic can handle your checkups and refills. Call now, even if your coverage has not started.
    - {when: [medication], text: "Tell the clinic the day your medicine runs out, and ask to be seen before then."}
    - {when: [incarceration, not long_ago], text: "In some counties, NC FIT links people with a long-term illness to a clinic."}
  bring: your health records, any medicine and any coverage card.
  ask: what a visit costs, and who to call for refills.
  tasks:
    - {text: "Call a clinic and ask for a new patient visit", how: call, by: either}
    - {text: "Write down your top three health questions", day: 5}
    - {text: "Go to the visit", how: visit, to: the clinic, day: 10}
  resources:
    - {type: va_health, when: [veteran]}
    - {type: reentry_health, when: [not long_ago, incarceration]}
    - {type: community_health_center, without_words: [dental, pharmacy, behavioral]}
    - {type: free_clinic, when: [low_budget], without_words: [pharmacy]}
  source_url: https://data.hrsa.gov
  reviewed_on: 2027-01-10

- key: talk_to_counselor
  when: [needs_health]
  priority: low
  category: health
  phase: d30
  day: 22
  title: Talk to someone about stress or sleep
  description:
    - A big change can bring worry, anger or bad sleep. That is common, and help works.
    - If it feels like too much, call or text 988 right away.
  bring: a few notes on how you have been feeling.
  ask: how soon you can be seen, and what it costs.
  tasks:
    - {text: "Note how you sleep and feel for a few days"}
    - {text: "Call a counselor for a first visit", how: call, day: 3}
  resources: [vet_center, mental_health_clinic]
  fallback_line: warmline
  source_url: https://www.ncdhhs.gov/divisions/mental-health-developmental-disabilities-and-substance-use-services/crisis-services
  reviewed_on: 2027-01-10

- key: restart_disability_pay
  when: [incarceration, needs_health, not long_ago]
  priority: high
  category: financial
  phase: d30
  day: 8
  title: Restart SSI or SSDI, if you had it
  description:
    - Never had it? Check off this step, or ask how to apply if your health keeps {you} from working.
    - Payments stop while a person is inside. SSDI can be restarted. After a year inside, SSI takes a new application.
  bring: your release papers and any ID.
  ask: what proof to send. If you are 65 or older, ask about Medicare too.
  tasks:
    - {text: "Call Social Security at {social_security}", how: call}
    - {text: "Send or take in the papers it asks for", day: 5}
  resources: [social_security_office]
  fallback_line: social_security
  source_url: https://lawhelpmn.org/self-help-library/fact-sheet/disabled-and-leaving-prison-starting-or-restarting-social-security
  reviewed_on: 2027-01-10

- key: book_dental_and_eye_care
  when: [needs_health, incarceration]
  priority: low
  category: health
  phase: m6
  day: 96
  title: Take care of your teeth and eyes
  description:
    - Tooth pain and poor sight can get in the way of work. Your clinic may offer this care, or know who does.
  bring: any coverage card.
  ask: what is covered, and if the cost depends on income.
  tasks:
    - {text: "Ask your clinic where to go for dental and eye care", how: call, by: either}
    - {text: "Book the visit you need most", how: call, day: 2}
  resources: [community_health_center, health_department]
  source_url: https://data.hrsa.gov
  reviewed_on: 2027-01-10

- key: start_treatment
  when: [needs_recovery]
  priority: required
  category: recovery
  phase: h72
  title: Connect with a treatment program
  description:
    - Asking for help is a strong move. A program will talk with {you} about what kind of care fits.
    - If you take medicine for recovery, tell the program when the next dose is due. Ask to be seen by then, even on a weekend.
    - {when: [military or long_ago], text: "Keep naloxone close. It can reverse an opioid overdose, and it needs no prescription."}
  bring: any ID, coverage card and treatment records.
  ask: how soon you can start, and what it costs with no insurance.
  tasks:
    - {text: "Take medicine for recovery? Call today to ask where to get the next dose", how: anytime_call, by: either, when: [not no_medication]}
    - {text: "Call a program to set up or confirm your first visit", how: call, by: either}
    - {text: "Go to your first visit", how: visit, to: your first visit, day: 1}
  resources:
    - {type: substance_use_treatment, without_words: [dwi, housing]}
    - opioid_treatment_program
    - {type: helpline, with_words: [samhsa]}
  fallback_line: warmline
  source_url: https://www.ncdhhs.gov/divisions/mental-health-developmental-disabilities-and-substance-use-services/crisis-services
  reviewed_on: 2027-01-10

- key: find_peer_support
  when: [needs_recovery]
  priority: high
  category: recovery
  phase: d30
  day: 13
  title: Make a plan for hard days
  description:
    - Cravings pass more easily with a plan and a person to call. The Peer Warmline is open day and night at {warmline}.
    - A slip does not erase your progress. Call your program the same day.
  bring: a card for names and numbers.
  ask: about meetings close by. Your program or 211 may know of some.
  tasks:
    - {text: "List the people, places and times that are hard for {you}"}
    - {text: "Pick two people you can call at any hour", day: 1}
    - {text: "Try one support meeting", how: errand, day: 5}
  fallback_line: warmline
  source_url: https://ncmedsoc.org/north-carolina-unveils-dashboard-on-peer-warmline-success-for-mental-health-awareness-month/
  reviewed_on: 2027-01-10

- key: ask_recovery_housing
  when: [needs_recovery, not housed]
  priority: low
  category: recovery
  phase: d30
  day: 10
  title: Look into a recovery house
  description:
    - A recovery house is a shared home for people in recovery. Many charge rent and hold an interview.
  notices: [address_approval, location_rules]
  bring: a list of any medicine you take.
  ask: what it costs, and if the house allows your medicine.
  tasks:
    - {text: "Ask a recovery house if it has an opening", how: call, by: either}
    - {text: "Set up an interview", how: call, day: 3}
  resources: [recovery_housing]
  source_url: http://www.oxfordhousenc.org/index.html
  reviewed_on: 2027-01-10

- key: review_recovery
  when: [needs_recovery]
  priority: low
  category: recovery
  phase: m6
  day: 95
  title: Check in on your recovery
  description:
    - Three months is a good time to see what is helping. Talk with your provider before any change to treatment.
  bring: notes on what helped and what was hard.
  ask: what support makes sense for the next three months.
  tasks:
    - {text: "Write down what has helped most"}
    - {text: "Go over it with your counselor", how: call, day: 3}
  fallback_line: warmline
  source_url: https://ncmedsoc.org/north-carolina-unveils-dashboard-on-peer-warmline-success-for-mental-health-awareness-month/
  reviewed_on: 2027-01-10
