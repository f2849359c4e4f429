- key: plan_housing_before_separation
  when: [military, before_release, not housed]
  priority: high
  category: housing
  phase: h72
  days_before_release: 60
  title: Line up a place to live
  description:
    - It is easier to find a home while your pay is still coming in. If you may end up with no place, call VA at {homeless_veterans}.
  bring: your pay statement and separation date.
  ask: when you must move out, and what a move-in will cost.
  tasks:
    - {text: "Work out how much rent you can pay after you separate"}
    - {text: "Call three places to rent", how: call, by: either, day: 3}
    - {text: "Pick a backup place to stay for the first month", day: 10}
  fallback_line: homeless_veterans
  source_url: https://www.sacrd.org/directory/program/14836
  reviewed_on: 2027-01-10

- key: find_transitional_housing
  when: [not housed, needs_housing or unhoused]
  priority: high
  category: housing
  phase: d30
  day: 6
  title: Look for a place to stay for a few months
  description:
    - Some programs offer a room while you get on your feet. Each has its own rules and waiting list, so try more than one.
  notices: [address_approval, location_rules]
  bring: any ID, and a number where you can get messages.
  ask: who the program takes, what it costs, and how long the wait is.
  tasks:
    - {text: "Ask the homeless help line which programs have room", how: call, by: either}
    - {text: "Apply to two programs", how: call, day: 3}
    - {text: "Call back to check your place on the list", how: call, by: either, day: 10}
  resources:
    - transitional_housing
    - coordinated_entry
    - {type: reentry_council, when: [incarceration]}
  source_url: https://ncceh.org/bos/coordinatedentry
  reviewed_on: 2027-01-10

- key: apply_housing_authority
  when: [needs_housing]
  priority: high
  category: housing
  phase: d90
  day: 33
  day_if_long_ago: 6
  prerequisites: [get_state_id]
  title: Get on the list for low-cost housing
  description:
    - A housing authority offers low-rent homes or vouchers. Lists can be long or closed, so ask early.
    - when: [incarceration]
      text: >-
        A few things rule out a voucher, such as lifetime sex offender registration or current drug use. For most
        records, each office sets its own rules.
  notices: [address_approval, location_rules]
  bring: your ID, Social Security card and proof of income.
  ask: which lists are open, and for the screening rules in writing.
  tasks:
    - {text: "Call the housing authority to ask which lists are open", how: call, by: either}
    - {text: "Turn in an application", how: visit, to: the housing authority, day: 7}
    - {text: "Write down how to keep your place on the list", day: 7}
  resources: [housing_authority]
  source_url: https://ecfr.io/Title-24/Section-982.553
  reviewed_on: 2027-01-10

- key: keep_current_housing
  when: [needs_housing, housed]
  priority: high
  category: housing
  phase: d30
  day: 7
  title: Make your current place more secure
  description:
    - Clear terms help a stay last. If you live with someone who rents, ask if the landlord knows and agrees.
    - Behind on rent or power? Ask for help before a notice comes.
  notices: [location_rules]
  bring: your lease and any late bills.
  ask: if there is help with rent or power bills this month.
  tasks:
    - {text: "Agree on rent, house rules and how long you can stay"}
    - {text: "Call 211 if you need help with rent or bills", how: anytime_call, by: either, day: 2}
  resources: [emergency_assistance, community_action_agency]
  source_url: https://nc211.org/nc-211-celebrates-national-211-day/
  reviewed_on: 2027-01-10

- key: prepare_rental_application
  when: [needs_housing]
  priority: low
  category: housing
  phase: m6
  day: 100
  prerequisites: [get_state_id]
  title: Get ready to rent your own place
  description:
    - A folder with proof of income and good references helps a landlord say yes.
    - {when: [incarceration], text: "Ask how a landlord looks at records before you pay a fee to apply."}
  notices: [address_approval, location_rules]
  bring: your ID, pay stubs and two references.
  ask: the full cost to move in, and what the landlord checks.
  tasks:
    - {text: "Ask two people for a reference letter"}
    - {text: "Work out the most rent you can pay", day: 3}
    - {text: "Call three landlords", how: call, day: 10}
  resources: [housing_counseling]
  source_url: https://nlihc.org/resource/hud-secretary-turner-issues-letter-encouraging-phas-adopt-more-restrictive-screening
  reviewed_on: 2027-01-10
