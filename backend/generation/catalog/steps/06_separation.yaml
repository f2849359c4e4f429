- key: start_transition_counseling
  when: [military]
  max_days_since_release: -365
  priority: required
  kind: legal
  category: employment
  phase: h72
  days_before_release: 400
  deadline_day: -365
  title: Start transition counseling (TAP)
  description:
    - TAP gets {you} ready for life after service. Marines start it at least 365 days before they separate. Other branches may differ.
    - Past the date? Call today.
  bring: your separation date and a few goals.
  ask: for your branch's date for each part of TAP.
  tasks:
    - {text: "Ask the transition office to book your first session", how: staff}
    - {text: "Go to your first session", how: staff, day: 14}
  fallback_line: va_benefits
  source_url: https://usmc-mccs.org/cycle/transition/
  reviewed_on: 2027-01-10

- key: contact_transition_office
  when: [military, before_release]
  min_days_since_release: -364
  priority: required
  kind: legal
  category: employment
  phase: h72
  days_from_today: 0
  deadline_day: -365
  title: Contact your transition office now
  description:
    - Some dates for the transition program (TAP) may have passed. If you missed any part, call today.
    - >-
      Marines start counseling 365 days out and take the seminar by 180 days out. Capstone is due at
      120 days, and the commander signs by 90. Other branches may differ.
  bring: your separation date and a list of the parts you have done.
  ask: what is left, and the soonest date for each part.
  tasks:
    - {text: "List the parts of TAP you have finished"}
    - {text: "Call or leave a message to book any part you missed", how: anytime_call}
  fallback_line: va_benefits
  source_url: https://usmc-mccs.org/cycle/transition/
  reviewed_on: 2027-01-10

- key: attend_transition_seminar
  when: [military]
  max_days_since_release: -180
  priority: required
  kind: legal
  category: employment
  phase: h72
  days_before_release: 240
  deadline_day: -180
  title: Take the TAP seminar
  description:
    - Marines take the seminar at least 180 days before they separate. Other branches may differ.
    - Past the date? Call today.
  bring: your questions about work, school and VA benefits.
  ask: for proof that you took it.
  tasks:
    - {text: "Sign up for the seminar", how: staff}
    - {text: "Go to the seminar", how: staff, day: 30}
  fallback_line: va_benefits
  source_url: https://usmc-mccs.org/cycle/transition/
  reviewed_on: 2027-01-10

- key: finish_capstone
  when: [military]
  max_days_since_release: -120
  priority: required
  kind: legal
  category: employment
  phase: h72
  days_before_release: 150
  deadline_day: -120
  title: Finish your TAP capstone
  description:
    - Capstone is the last review of your plans. Marines finish it 120 days before they separate, and the commander signs by 90 days. Other branches may differ.
    - Past the date? Call today.
  bring: your TAP papers.
  ask: what to bring, and who sends it to your commander.
  tasks:
    - {text: "Book your capstone review", how: staff}
    - {text: "Go to your capstone review", how: staff, day: 14}
    - {text: "Ask when your commander will sign", how: staff, day: 15}
  fallback_line: va_benefits
  source_url: https://usmc-mccs.org/cycle/transition/
  reviewed_on: 2027-01-10

- key: file_bdd_claim
  when: [military, before_release]
  priority: required
  kind: legal
  category: financial
  phase: h72
  days_before_release: 175
  deadline_day: -90
  title: File an early VA claim (BDD), if service hurt your health
  description:
    - BDD lets {you} file a disability claim 180 to 90 days before you separate.
    - An accredited service officer will help for free. Past the date? Call today. You can still file a regular claim.
  notices: [passed_deadline]
  bring: your service health records and a list of each injury or illness.
  ask: what proof the claim needs, and when the exams will be.
  tasks:
    - {text: "List each injury or illness from your service"}
    - {text: "Call the county veterans office about a regular claim, or leave a message", how: anytime_call, when: [deadline_passed]}
    - {text: "Ask for a copy of your service health records", how: staff, day: 2, when: [not deadline_passed]}
    - {text: "Call the county veterans service officer for a meeting", how: call, day: 3, when: [not deadline_passed]}
    - {text: "File the claim with the service officer", how: call, day: 24, when: [not deadline_passed]}
  resources: [veterans_service_office]
  fallback_line: va_benefits
  source_url: https://www.va.gov/disability/how-to-file-claim/when-to-file/pre-discharge-claim/
  reviewed_on: 2027-01-10

- key: prepare_for_last_day
  when: [military, before_release]
  priority: high
  category: health
  phase: h72
  days_before_release: 28
  title: Tie up health care before your last day
  description:
    - TRICARE ends when you separate. Visits, records and refills are easier to get while you still have it.
  bring: your military ID and a list of any medicine.
  ask: the last day of your coverage, and how to get your health and dental records.
  tasks:
    - {text: "Ask TRICARE if you will get any extra days of coverage", how: call}
    - {text: "Ask the clinic for your latest health and dental records", how: staff, day: 2}
    - {text: "Ask the clinic for refills to last until your next doctor", how: staff, day: 14, when: [not no_medication]}
  fallback_line: va_health
  source_url: https://tricare.mil/LifeEvents/InjuredonAD/TransitionVA/Separating
  reviewed_on: 2027-01-10

- key: replace_tricare
  when: [military]
  max_days_since_release: 240
  priority: required
  kind: legal
  category: health
  phase: h72
  deadline_day: 60
  title: Choose health coverage for when TRICARE ends
  description:
    - TRICARE ends when you separate. Only some people get 180 more days, so ask.
    - There is a bridge plan called CHCBP. You must buy it within 60 days of losing TRICARE. Past the date? Call today.
    - {when: [not deadline_passed], text: "The date shown counts from separation."}
    - Retired, or in the Guard or Reserve? Ask which rules apply.
  notices: [passed_deadline]
  bring: your separation papers, and the names of family on your plan.
  ask: the exact day your coverage ends, and what CHCBP costs.
  tasks:
    - {text: "Check if you have any health coverage now", when: [deadline_passed]}
    - {text: "If not, call TRICARE or the county veterans office, or leave a message", how: anytime_call, when: [deadline_passed]}
    - {text: "Confirm with TRICARE the day your coverage ends", how: call, when: [not deadline_passed]}
    - {text: "Compare CHCBP with VA care and any plan from a job", day: 7, when: [not deadline_passed]}
    - {text: "Sign up for the plan you chose", how: call, day: 14, when: [not deadline_passed]}
  resources: [veterans_service_office]
  fallback_line: va_health
  source_url: https://tricare.mil/LifeEvents/InjuredonAD/TransitionVA/Separating
  reviewed_on: 2027-01-10

- key: apply_va_dental
  when: [military, not long_ago]
  priority: required
  kind: legal
  category: health
  phase: d30
  day: 20
  deadline_day: 180
  title: Apply for one-time VA dental care
  description:
    - VA may give one round of dental care if you served 90 days or more. You must apply within 180 days of separation.
    - It does not apply if your DD-214 shows that your dental work was finished. Past the date? Call today.
  notices: [passed_deadline]
  bring: your DD-214.
  ask: if you can get the one-time dental care, and how to book it.
  tasks:
    - {text: "Check what your DD-214 says about dental work"}
    - {text: "Call VA to ask about dental care, or leave a message", how: anytime_call, when: [deadline_passed]}
    - {text: "Call VA to apply for dental care", how: call, day: 1, when: [not deadline_passed]}
  resources: [va_health]
  fallback_line: va_health
  source_url: https://www.legion.org/veteranshealthcare/dental
  reviewed_on: 2027-01-10

- key: decide_on_vgli
  when: [military]
  max_days_since_release: 485
  priority: required
  kind: legal
  category: financial
  phase: d30
  day: 26
  deadline_day: 240
  title: Decide on life insurance (VGLI)
  description:
    - Your military life insurance (SGLI) lasts 120 days after you separate. You can apply for VGLI to replace it.
    - Apply within 240 days and there are no health questions. The last chance is one year and 120 days. Past day 240? Call today.
  notices: [passed_deadline]
  bring: your DD-214 and your SGLI amount.
  ask: what VGLI costs at your age.
  tasks:
    - {text: "Find your SGLI amount in your papers", when: [deadline_passed]}
    - {text: "Call VA to ask how long you have left to apply, or leave a message", how: anytime_call, when: [deadline_passed]}
    - {text: "Ask VA what VGLI would cost", how: call, when: [not deadline_passed]}
    - {text: "Compare it with one other life insurance plan", day: 7, when: [not deadline_passed]}
    - {text: "Apply, if you want it", how: call, day: 14, when: [not deadline_passed]}
  resources: [veterans_service_office]
  fallback_line: va_benefits
  source_url: https://webarchive.library.unt.edu/web/20201218013742/https://www.benefits.va.gov/INSURANCE/resources-news.asp
  reviewed_on: 2027-01-10
