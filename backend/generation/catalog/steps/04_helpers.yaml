- key: agree_on_plan
  when: [for_loved_one]
  priority: high
  category: legal
  phase: h72
  days_from_today: 0
  addresses_helper: true
  title: Talk over this plan with them
  description:
    - It is their plan, so ask what matters most to them. Get their OK before you share their details with any office.
    - {when: [incarceration, weeks_ahead], text: "To visit, they start the visitor form from inside. Each visit needs an appointment."}
    - {when: [incarceration, before_release], text: "Never bring or send a phone to someone inside. That is a felony for both of you."}
  bring: a printed copy of this plan.
  ask: which steps they want your help with.
  tasks:
    - {text: "Ask the facility how to get a printed plan to them", how: call, by: helper, when: [incarceration, weeks_ahead]}
    - {text: "Ask them which steps they want help with", by: helper}
    - {text: "Get their OK to talk to offices for them", by: helper}
  source_url: https://prisonvisitorguide.org/states/north-carolina/guides/visiting/
  reviewed_on: 2027-01-10

- key: prepare_home
  when: [incarceration, for_loved_one, before_release, not unhoused]
  priority: required
  kind: safety
  category: housing
  phase: h72
  days_before_release: 42
  addresses_helper: true
  title: Get the home ready, if they will stay with you
  description:
    - After a felony, a gun in the home can lead to a new charge, even if it is yours.
    - If you rent, ask your landlord before anyone moves in. Ask if it could affect your lease or any help you get with rent.
    - {when: [supervised], text: "Ask if an officer must see the home first. Do not count on a yes until you hear it."}
    - If they have rules about where they can live, work or go, ask first.
  bring: your lease, if you rent.
  ask: what it takes to add someone to the lease.
  tasks:
    - {text: "Ask the landlord before they move in, if you rent", by: helper}
    - {text: "Ask the probation office if it needs to see the home", how: call, by: helper, day: 2, when: [supervised]}
    - {text: "Remove all guns and bullets from the home and car", by: helper, day: 14}
    - {text: "Get naloxone to keep at home", how: errand, by: helper, day: 21}
  resources:
    - {type: probation_office, when: [supervised, not federal]}
    - health_department
  source_url: https://browninglonglaw.com/faqs/penalties-for-possession-of-a-firearm-by-a-felon-in-nc.cfm
  reviewed_on: 2027-01-10

- key: confirm_pickup
  when: [incarceration, not for_self, before_release]
  priority: required
  category: transportation
  phase: h72
  days_before_release: 3
  addresses_helper: true
  title: Confirm who picks them up
  description:
    - Plans can change, so call the facility before anyone sets out.
    - {when: [supervised], text: "Ask if an officer will drive them, before you make other plans."}
    - {when: [not car], text: "Do not count on a county van for that day unless it is already booked."}
    - After a felony, a gun in the car or home can lead to a new charge. Take any gun out first.
  bring: their full name and their prison or jail number.
  ask: what time they get out, who provides the ride, and where the first stop is.
  tasks:
    - {text: "Call the facility to confirm the time and the pickup", how: anytime_call, by: helper}
    - {text: "Line up a backup driver", by: helper}
    - {text: "Call 211 now to ask where they can sleep the first night", how: anytime_call, by: helper, when: [not housed]}
    - {text: "Pack clothes, a snack and the help numbers", by: helper}
  fallback_line: transition_services
  source_url: https://www.dac.nc.gov/divisions-and-sections/rehabilitation-and-reentry/transition-services
  reviewed_on: 2027-01-10

- key: order_birth_certificate_early
  when: [incarceration or not documents_unknown, for_loved_one, weeks_ahead, not has_birth_certificate]
  priority: required
  category: legal
  phase: h72
  days_before_release: 90
  addresses_helper: true
  title: Order their birth certificate
  description:
    - A parent, spouse, brother, sister or child can order it. Having it ready speeds up their photo ID.
    - It costs $10 at the register of deeds in the NC county where they were born. The state office charges $24 and can take months.
    - Born outside NC? Ask that state how to order.
  notices: [may_have_document]
  bring: your own ID, the fee, and their full name, birth date and parents' names.
  ask: for a certified copy, and if you can order by mail.
  tasks:
    - {text: "Call the register of deeds where they were born", how: call, by: helper}
    - {text: "Order a certified copy", how: call, by: helper, day: 2}
    - {text: "Check that it came, and keep it safe for them", by: helper, day: 21}
  resources: [register_of_deeds]
  source_url: https://www.ncleg.gov/EnactedLegislation/Statutes/HTML/BySection/Chapter_161/GS_161-10.html
  reviewed_on: 2027-01-10

- key: support_the_helper
  when: [for_loved_one]
  priority: low
  category: health
  phase: d30
  day: 18
  addresses_helper: true
  title: Look after yourself too
  description:
    - Helping someone through a big change is a lot of work. It is OK to say what you can and cannot do.
    - The Peer Warmline is open day and night at {warmline}.
  bring: a list of what you help with each week.
  ask: if a friend or relative can take one thing off that list.
  tasks:
    - {text: "Tell them what you can help with, and what you cannot", by: helper}
    - {text: "Ask one other person to share the rides or calls", by: helper, day: 2}
  fallback_line: warmline
  source_url: https://ncmedsoc.org/north-carolina-unveils-dashboard-on-peer-warmline-success-for-mental-health-awareness-month/
  reviewed_on: 2027-01-10

- key: review_client_progress
  when: [for_client]
  priority: low
  category: legal
  phase: d90
  day: 35
  addresses_helper: true
  title: Check in on the first month
  description:
    - A referral is not done until they have been seen. Find out which ones worked and which got stuck.
  bring: this plan and any letters they got.
  ask: what went well, and what got in the way.
  tasks:
    - {text: "Go over the open steps with them", by: helper}
    - {text: "Call back any office that has not answered", how: call, by: helper, day: 1}
  source_url: https://nc211.org/nc-211-celebrates-national-211-day/
  reviewed_on: 2027-01-10
