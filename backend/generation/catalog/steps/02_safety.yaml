- key: get_naloxone
  when: [incarceration, not long_ago]
  priority: required
  kind: safety
  category: health
  phase: h72
  title: Get naloxone (Narcan) and keep it close
  description:
    - Naloxone can reverse an opioid overdose. Everyone gets this step, because it could save a friend too.
    - {when: [recent], text: "The body can handle much less after time inside. The risk of overdose is very high in the first two weeks out."}
    - No prescription is needed, and family can get it too. Many syringe programs give it away free.
    - If someone will not wake up or is barely breathing, call 911, give naloxone and start CPR.
  bring: a way to pay, in case the kit is not free.
  ask: where to get a free kit, and how to use it.
  tasks:
    - {text: "Ask staff for a naloxone kit on the way out", when: [first_day_ahead]}
    - {text: "Get naloxone from a pharmacy, health department or syringe program", how: errand, by: either}
    - {text: "Show one other person where the kit is", by: either}
  resources: [health_department, harm_reduction]
  source_url: https://www.morepowerfulnc.org/get-help/naloxone-101/
  reviewed_on: 2027-01-10

- key: confirm_medication_supply
  when: [incarceration, not long_ago]
  priority: required
  kind: safety
  category: health
  phase: h72
  days_before_release: 14
  title: Make sure no medicine runs out
  description:
    - {when: [no_medication], text: "You take no medicine now, so this is a quick check that nothing was missed."}
    - {when: [not no_medication], text: "People may leave with just 30 days of medicine and no doctor visit set up. Ask how much there will be."}
    - {when: [not no_medication], text: "Talk to a doctor or nurse before any change to your medicine."}
    - A copy of your health records helps the next doctor. A certified copy may also help {you} get a Social Security card.
  bring: a list of any medicine you take or were told to take.
  ask: how many days of medicine there are, when the next dose is due, and who can refill it.
  tasks:
    - {text: "Ask the facility clinic what medicine you will leave with", how: staff, when: [before_release]}
    - {text: "Ask the clinic for a certified copy of your health records", how: staff, when: [before_release]}
    - {text: "Count how many days of medicine you have left", when: [not before_release, not no_medication]}
    - {text: "Call a health center to set up a refill", how: call, by: either, when: [not before_release, not no_medication]}
    - {text: "Check your papers for any medicine or follow-up visit", when: [not before_release, no_medication]}
    - {text: "Write down a health center to call if you get sick", day: 2, when: [not before_release, no_medication]}
  resources:
    - reentry_health
    - {type: community_health_center, without_words: [dental, pharmacy, behavioral]}
  source_url: https://www.ncmedicaljournal.com/content/80/6/377
  reviewed_on: 2027-01-10

- key: arrange_opioid_treatment
  when: [incarceration, before_release, needs_recovery]
  priority: required
  kind: safety
  category: recovery
  phase: h72
  days_before_release: 73
  title: Line up treatment before release
  description:
    - Treatment works best with no gap. The time to set it up is before the first day out.
    - >-
      For opioid use, about half of state prisons offer medicine. Screening is about two months
      before release. If you take methadone, ask where to go the very next day.
  bring: the name of any treatment or medicine you get now.
  ask: to be screened, and for a first visit outside with a date, time and address.
  tasks:
    - {text: "Ask the facility clinic to screen {you} for treatment", how: staff}
    - {text: "Call a treatment program to ask how to start right after release", how: call, by: helper, day: 7}
    - {text: "Ask staff to book your first visit outside", how: staff, day: 14}
  resources:
    - opioid_treatment_program
    - {type: substance_use_treatment, without_words: [dwi, housing]}
    - reentry_health
  source_url: https://www.legalreader.com/nc-prisons-widen-overdose-prevention-efforts
  reviewed_on: 2027-01-10

- key: find_shelter
  when: [not housed, incarceration, first_day_ahead]
  priority: required
  kind: safety
  category: housing
  phase: h72
  title: Find a safe bed for the first night
  description:
    - {when: [not unhoused], text: "If you have a safe place to stay by now, check off this step."}
    - Call 211 at any hour. The homeless help line can refer {you} to a shelter, but it cannot promise a bed. Call early, and have a second choice.
    - Some programs do not count time inside as being homeless. Ask anyway.
    - {when: [veteran], text: "Veterans can also call VA for housing help at {homeless_veterans}."}
  notices: [address_approval, location_rules]
  bring: your release papers and any ID.
  ask: if there is a bed tonight, what time to come, and if a prison ID is enough.
  tasks:
    - {text: "Call 211 and ask about a bed and a meal for tonight", how: anytime_call, by: either}
    - {text: "Call the homeless help line to get on its list", how: anytime_call, by: either}
    - {text: "Ask your officer to OK the address", how: anytime_call, when: [supervised]}
  resources: [coordinated_entry, emergency_shelter, homeless_services]
  source_url: https://ncceh.org/bos/coordinatedentry
  reviewed_on: 2027-01-10

- key: find_shelter_now
  when: [not housed, unhoused or recent, not before_release, military or not first_day_ahead]
  priority: required
  kind: safety
  category: housing
  phase: h72
  title: Find a safe bed for tonight
  description:
    - {when: [not unhoused], text: "If you have a safe place to stay, check off this step."}
    - Call 211 at any hour. The homeless help line can refer {you} to a shelter, but it cannot promise a bed. Call early, and have a second choice.
    - Say where you slept last night. It can change which programs are open to {you}.
    - {when: [veteran], text: "Veterans can also call VA for housing help at {homeless_veterans}."}
  notices: [address_approval, location_rules]
  bring: any ID and your medicine, if you take any.
  ask: if there is a bed tonight, what time to come, and what ID is needed.
  tasks:
    - {text: "Call 211 and ask about a bed and a meal for tonight", how: anytime_call, by: either}
    - {text: "Call the homeless help line, or leave it a message", how: anytime_call, by: either}
    - {text: "Ask your officer to OK the address", how: anytime_call, when: [supervised]}
  resources: [coordinated_entry, emergency_shelter, homeless_services]
  source_url: https://ncceh.org/bos/coordinatedentry
  reviewed_on: 2027-01-10

- key: save_help_lines
  priority: required
  kind: safety
  category: health
  phase: h72
  days_from_today: 0
  title: Keep these help numbers close
  description:
    - Someone will answer, day or night. For an emergency, call 911.
    - Feeling low or in crisis? Call or text 988. For Spanish, call and press 2.
    - {when: [veteran], text: "Veterans can call 988 and press 1, or text 838255. There is no need to be signed up with VA."}
    - For food, a bed or other local help, call 211. To talk with someone who has been there, call {warmline}.
    - {when: [incarceration, before_release], text: "While inside, you should tell staff right away if you feel unsafe or think of hurting yourself."}
    - Not safe at home? Call {domestic_violence}.
    - {when: [no_phone], text: "No phone? Ask to use one at any office you visit, or ask someone you trust to help with the calls in this plan."}
  bring: a pen and a card that fits in a pocket.
  ask: if someone you trust will be the first person you call on a hard day.
  tasks:
    - {text: "Write 911, 988 and 211 on a card", by: either}
    - {text: "Add the number of one person you trust", by: either, day: 2}
  fallback_line: crisis
  source_url: https://www.ncdhhs.gov/divisions/mental-health-developmental-disabilities-and-substance-use-services/crisis-services
  reviewed_on: 2027-01-10
