- key: apply_medicaid
  when: [incarceration, recent]
  priority: required
  category: health
  phase: h72
  day: 1
  title: Get Medicaid started
  description:
    - Medicaid can cover adults ages 19 to 64 with low income. Apply at the county social services office (DSS). Do not wait for a photo ID.
    - Had it before, or applied from inside? DSS needs to record the release to turn it on.
    - There is a new work rule. The month of release and the next three months count as met, so apply early.
    - {when: [low_budget], text: "Ask about food stamps on the same trip."}
  notices: [voter_form]
  bring: your release papers and an address for mail.
  ask: which work rules apply now, and when coverage can start.
  tasks:
    - {text: "Call DSS to ask the fastest way to apply", how: call, by: either}
    - {text: "Take your release papers to DSS and apply", how: visit, to: DSS, day: 1}
  resources: [social_services]
  source_url: https://www.ncjustice.org/projects/health-advocacy-project/medicaid-expansion/faqs/
  reviewed_on: 2027-01-10

- key: check_health_coverage
  when: [military or not recent, low_budget or needs_health, incarceration or low_budget]
  priority: high
  category: health
  phase: d30
  day: 6
  title: No health coverage? Ask about Medicaid
  description:
    - Medicaid can cover adults ages 19 to 64 with low income. The county social services office (DSS) decides.
    - A new rule may ask for proof of 80 hours a month of work, training or volunteering. Some people are excused.
  notices: [voter_form]
  bring: any ID, and proof of income and work hours.
  ask: which work rules apply now, and if you are excused.
  tasks:
    - {text: "Gather proof of your income and hours"}
    - {text: "Apply at DSS", how: visit, to: DSS, day: 2}
  resources: [social_services]
  source_url: https://www.ncjustice.org/projects/health-advocacy-project/medicaid-expansion/faqs/
  reviewed_on: 2027-01-10

- key: ask_fns_eligibility
  when: [low_budget]
  priority: required
  category: financial
  phase: h72
  day: 1
  title: Get food now, and ask about food stamps
  description:
    - A food pantry may be able to help this week. Food stamps (FNS) come from social services (DSS). A decision can take 30 days, or 7 in a rush case.
    - To get food stamps for more than three months, most adults ages 18 to 64 need 80 work hours a month.
    - {when: [veteran], text: "Being a veteran no longer excuses a person from this work rule."}
    - {when: [unhoused], text: "The rule applies even to people with no home."}
    - {when: [not no_children], text: "If you have children at home, ask if a child under 14 changes the work rule. Ask if the children can get food stamps on their own, too."}
    - when: [incarceration]
      text: >-
        Everyone gets this notice: a drug felony has its own rules. In NC, Class H or I means a six-month
        wait after release, with any required treatment and no new drug felony. Class G or higher
        means a ban for life. Ask if this law has changed, and about a federal or out-of-state case.
        Always tell the truth on the form.
  notices: [voter_form]
  bring: any ID, and proof of any income.
  ask: about a rush decision and the work rule.
  tasks:
    - {text: "Call a food pantry or 211 to find food this week", how: anytime_call, by: either}
    - {text: "Ask DSS how to apply for food stamps", how: call, day: 1}
  resources: [food_pantry, social_services]
  source_url: https://www.ncdhhs.gov/divisions/child-and-family-well-being/food-and-nutrition-services-food-stamps
  reviewed_on: 2027-01-10

- key: book_transit_ride
  when: [not car, not bus, not rides or needs_transportation]
  priority: high
  category: transportation
  phase: h72
  day: 1
  title: Sign up for county rides
  description:
    - Every NC county has a bus or van service. Some vans run only on weekdays and must be booked a day or more ahead.
    - Sign up now, so that a ride is ready when you need one.
    - {when: [supervised], text: "Keep a backup ride for meetings with your officer."}
  bring: your pickup address and the dates of your next visits.
  ask: how far ahead to book, what it costs, and where the van goes.
  tasks:
    - {text: "Call county transit to sign up", how: call, by: either}
    - {text: "Write down the booking number and cutoff time", by: either}
  resources: [public_transit]
  source_url: https://connect.ncdot.gov/business/Transit/Pages/BusinessGuide.aspx?Method=IMD-800-801
  reviewed_on: 2027-01-10

- key: learn_bus_routes
  when: [bus]
  priority: low
  category: transportation
  phase: h72
  day: 2
  title: Learn the bus routes you need
  description:
    - Knowing the route ahead of time makes it easier to be on time. Plan to take one bus earlier than you need.
  bring: the addresses you go to most.
  ask: about passes, lower fares and the last bus of the day.
  tasks:
    - {text: "List the three places you go most"}
    - {text: "Call transit to ask for the routes and fares", how: call, by: either}
  resources: [public_transit]
  source_url: https://connect.ncdot.gov/business/Transit/Pages/BusinessGuide.aspx?Method=IMD-800-801
  reviewed_on: 2027-01-10

- key: protect_shared_phone
  when: [shared_phone, for_self]
  priority: high
  category: financial
  phase: h72
  title: Keep your details private on a shared phone
  description:
    - Other people may see what is on a shared phone. Sign out of this app and your email before you hand it back.
  bring: a safe place to keep your passwords.
  ask: that offices leave no private details in a message.
  tasks:
    - {text: "Sign out of this app each time you hand the phone back"}
    - {text: "Agree with the owner on how you will get your messages", day: 2}
  source_url: https://nc211.org/nc-211-celebrates-national-211-day/
  reviewed_on: 2027-01-10

- key: apply_lifeline
  when: [no_phone or shared_phone, no_phone or no_money, low_budget]
  priority: high
  category: financial
  phase: d30
  day: 7
  title: Get a phone of your own
  description:
    - Lifeline lowers the cost of phone service for people with Medicaid, food stamps, SSI or a low income. Each household can get one discount.
    - Until then, give offices the number of someone who will pass on messages.
  bring: any ID, and a benefit letter or proof of income.
  ask: if a phone comes with the plan, and if a shelter address will work.
  tasks:
    - {text: "Call 211 to find a Lifeline phone company near {you}", how: anytime_call, by: either}
    - {text: "Apply with that phone company", how: call, day: 3}
    - {text: "Give your new number to each office you work with", how: call, day: 14}
  source_url: https://hilliary.com/lifeline/
  reviewed_on: 2027-01-10

- key: contact_reentry_program
  when: [incarceration, not long_ago]
  priority: low
  category: housing
  phase: d30
  day: 5
  title: Meet a reentry program
  description:
    - Reentry councils and programs help with housing, rides and ID. Not every county has one, but some serve the whole state.
  bring: your release papers and this plan.
  ask: what help is open now, such as ID fees, clothes or ride passes.
  tasks:
    - {text: "Pick the two things you need most"}
    - {text: "Call the program and ask how to sign up", how: call, by: either}
  resources: [reentry_council, reentry_program]
  fallback_line: transition_services
  source_url: https://www.dac.nc.gov/divisions-and-sections/rehabilitation-and-reentry/transition-services
  reviewed_on: 2027-01-10

- key: get_basic_supplies
  when: [no_money, recent]
  priority: low
  category: financial
  phase: h72
  day: 2
  title: Get clothes and basic supplies
  description:
    - Local groups may have free clothes, shoes and soap. Call first, since hours and stock change.
  bring: your sizes and any ID.
  ask: when to come, and if you need a referral.
  tasks:
    - {text: "List what you need, with sizes"}
    - {text: "Call 211 or a local group to ask what it has", how: anytime_call, by: either}
  resources: [emergency_assistance]
  source_url: https://nc211.org/nc-211-celebrates-national-211-day/
  reviewed_on: 2027-01-10
