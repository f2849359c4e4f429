- key: check_license_status
  # For a likely driver who has no license, or whose license may have been revoked while inside.
  when:
    - needs_transportation or car
    - incarceration or not documents_unknown
    - not has_drivers_license or incarceration
    - not has_drivers_license or not long_ago
  priority: required
  kind: legal
  category: transportation
  phase: h72
  day: 1
  title: Check your license before you drive
  helper_title: Have them check their license before they drive
  description:
    - A license can be revoked for missed traffic court or an unpaid ticket. Driving while it is revoked is a crime.
    - {when: [supervised], text: "A new crime can also send {you} back inside."}
    - You should not drive until the DMV says your license is valid.
  notices: [voter_form]
  bring: your name, birth date and license number, if you know it.
  ask: for each hold, which county it is from, and what it takes to clear it.
  tasks:
    - {text: "Call the DMV at {dmv} to check your status", how: call}
    - {text: "Write down each hold and its county"}
  resources: [dmv_office]
  fallback_line: dmv
  source_url: https://www.ncdot.gov/dmv/license-id/license-suspension/Pages/moving-violations.aspx
  reviewed_on: 2027-01-10

- key: clear_license_holds
  when: [incarceration, needs_transportation, not has_drivers_license]
  priority: high
  category: transportation
  phase: d90
  day: 42
  prerequisites: [check_license_status]
  title: Work on any holds on your license
  description:
    - Cannot pay an old traffic fine? Form AOC-CR-415 asks the court in that county to lower it.
    - That form is only about fines and costs. It does not end any other kind of hold. Ask the DMV what those need.
    - Talk to a lawyer before you go to the courthouse or pay an old ticket.
  bring: your list of holds, and proof of income.
  ask: the lawyer if there is an order for your arrest, and which hold to fix first.
  tasks:
    - {text: "Ask a legal aid group to look at your holds", how: call}
    - {text: "Fill out the form for each county, if the lawyer agrees", day: 14}
    - {text: "Ask the DMV what is left to do", how: call, day: 35}
  resources:
    - {type: legal_aid, with_words: [license, low income], without_words: ["clinic (expunction"]}
  fallback_line: legal_aid
  source_url: https://www.ncdot.gov/dmv/license-id/driver-licenses/Pages/settlement-suspended-driver-license-non-payment.aspx
  reviewed_on: 2027-01-10

- key: use_medicaid_rides
  when: [not car, low_budget, needs_transportation or needs_health or needs_recovery]
  priority: low
  category: transportation
  phase: d30
  day: 25
  prerequisites: [apply_medicaid, check_health_coverage]
  title: Use free rides to the doctor, once you have Medicaid
  description:
    - With Medicaid, rides to covered health care are free. These rides cannot be used for other trips.
    - Book at least two days ahead. Social services (DSS) may need 3 to 5 business days.
  notices: [voter_form]
  bring: your Medicaid number, and the date and address of the visit.
  ask: who books your rides, and how to get home after.
  tasks:
    - {text: "Check that your Medicaid has started", how: call}
    - {text: "Ask DSS to sign {you} up for rides", how: call, day: 1}
  resources: [social_services]
  source_url: https://medicaid.ncdhhs.gov/nemt
  reviewed_on: 2027-01-10

- key: plan_work_rides
  when: [needs_transportation]
  priority: low
  category: transportation
  phase: d90
  day: 50
  title: Set up a steady way to work or school
  description:
    - One missed ride should not cost {you} a job. Have a main way to get there, and a backup.
  bring: your weekly hours and the address.
  ask: if you can book the same trip every week.
  tasks:
    - {text: "Add up what your trips cost each week"}
    - {text: "Ask transit about a standing ride or a pass", how: call, by: either, day: 1}
    - {text: "Ask one person to be your backup ride", day: 3}
  resources: [public_transit]
  source_url: https://connect.ncdot.gov/business/Transit/Pages/BusinessGuide.aspx?Method=IMD-800-801
  reviewed_on: 2027-01-10

- key: get_drivers_license
  when: [needs_transportation, not has_drivers_license, incarceration or not documents_unknown]
  priority: low
  category: transportation
  phase: m6
  day: 130
  prerequisites: [clear_license_holds, get_state_id]
  title: Get your license, once the DMV says you can
  description:
    - Wait until every hold is cleared. You should not drive until the license is in your hand.
  notices: [voter_form]
  bring: your ID, Social Security card and proof of address.
  ask: which tests, fees and insurance papers you need.
  tasks:
    - {text: "Ask the DMV if you can apply now", how: call}
    - {text: "Study the driver handbook", day: 2}
    - {text: "Apply at the DMV, if it said yes", how: visit, to: the DMV, day: 21}
  resources: [dmv_office]
  fallback_line: dmv
  source_url: https://www.ncdot.gov/dmv/license-id/license-suspension/Pages/moving-violations.aspx
  reviewed_on: 2027-01-10
