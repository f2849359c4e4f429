- key: review_progress
  priority: filler
  category: employment
  phase: d90
  day: 70
  title: See how far you have come
  description:
    - Take a minute to notice what is done. Then pick the one thing that is most stuck. Being stuck is normal, and 211 may know another way.
  bring: this plan.
  ask: who else can help with the step that is stuck.
  tasks:
    - {text: "Write down three things you have done"}
    - {text: "Make one call about a step that is stuck", how: anytime_call, by: either, day: 1}
  source_url: https://nc211.org/nc-211-celebrates-national-211-day/
  reviewed_on: 2027-01-10

- key: set_next_goals
  priority: filler
  category: employment
  phase: m6
  day: 170
  title: Set goals for the next six months
  description:
    - Needs change with time. Pick what matters most now, and add it to this plan as a new step.
  bring: this plan and your notes.
  ask: if someone you trust will check in with {you} once a month.
  tasks:
    - {text: "Write down two goals"}
    - {text: "Add a first step for each goal to this plan", by: either, day: 1}
  source_url: https://nc211.org/nc-211-celebrates-national-211-day/
  reviewed_on: 2027-01-10

- key: build_support_circle
  priority: filler
  category: health
  phase: d30
  day: 27
  title: Spend time with people who are good for {you}
  description:
    - No one does this alone. A group, a team or a place of worship can give the week some shape.
    - {when: [incarceration], text: "You should reach out to family or old friends only if no court order or rule forbids it."}
  notices: [location_rules]
  bring: a list of things you like to do.
  ask: about free groups close by. 211 may know of some.
  tasks:
    - {text: "Pick one person or group to spend time with"}
    - {text: "Set a day to meet", day: 2}
  fallback_line: warmline
  source_url: https://ncmedsoc.org/north-carolina-unveils-dashboard-on-peer-warmline-success-for-mental-health-awareness-month/
  reviewed_on: 2027-01-10

- key: set_up_calendar
  priority: filler
  category: employment
  phase: h72
  day: 3
  title: Keep all your dates in one place
  description:
    - A missed visit can mean a long wait for the next one. One calendar, checked each night, helps a lot.
  bring: a pocket calendar, and any letters with dates on them.
  ask: for the date of your next visit in writing.
  tasks:
    - {text: "Copy each date from your papers into one calendar", by: either}
    - {text: "Pick a time to check it each night"}
  source_url: https://nc211.org/nc-211-celebrates-national-211-day/
  reviewed_on: 2027-01-10

- key: start_savings
  priority: filler
  category: financial
  phase: m6
  day: 150
  title: Put a little aside for surprises
  description:
    - Even a small cushion can keep a flat tire or a sick day from turning into a crisis.
  bring: a list of what you spend each week.
  ask: about a savings account with no fees.
  tasks:
    - {text: "Pick an amount you can save each week"}
    - {text: "Put the first amount aside", day: 7}
  resources: [credit_union]
  source_url: https://data.hud.gov
  reviewed_on: 2027-01-10

- key: update_address
  priority: filler
  category: legal
  phase: d90
  day: 32
  title: Make sure your mail can find {you}
  description:
    - Offices send key letters by mail, and a lost letter can stop a benefit. Use one address that will not change soon.
  bring: a list of the offices you work with.
  ask: which address and phone number each office has for {you}.
  tasks:
    - {text: "Pick one safe address for your mail"}
    - {text: "Give that address to each office on your list", how: call, day: 2}
  source_url: https://nc211.org/nc-211-celebrates-national-211-day/
  reviewed_on: 2027-01-10
