- key: make_budget
  when: [needs_financial]
  priority: high
  category: financial
  phase: d30
  day: 7
  day_if_long_ago: 4
  title: Make a one-page money plan
  description:
    - Seeing it all on one page makes choices easier. Put food, housing and getting to work first.
    - {when: [supervised], text: "Add any supervision or court fees too."}
    - {when: [military], text: "Pay and housing costs can change a lot after service, so use the new amounts."}
  bring: your bills, and any pay stubs or benefit letters.
  ask: what money counseling costs, and which bill to pay first.
  tasks:
    - {text: "Write down the money that comes in each month"}
    - {text: "Write down each bill and its due date", day: 1}
    - {text: "Call a money counselor if the numbers do not work", how: call, day: 4}
  resources: [financial_counseling]
  source_url: https://data.hud.gov
  reviewed_on: 2027-01-10

- key: open_bank_account
  when: [needs_financial, incarceration, low_budget or not long_ago]
  priority: medium
  category: financial
  phase: d30
  day: 19
  prerequisites: [get_state_id]
  title: Open a bank account, if you need one
  description:
    - An account keeps your pay safe and saves on check-cashing fees.
    - Banks may look up old account problems through ChexSystems. If one says no, ask for a second-chance account.
  bring: your photo ID, Social Security number and proof of address.
  ask: about monthly fees and overdraft fees.
  tasks:
    - {text: "Call a credit union or bank to ask about fees", how: call, by: either}
    - {text: "Open the account", how: visit, to: the bank or credit union, day: 4}
  resources: [credit_union]
  source_url: https://stg1.experian.com/blogs/ask-experian/how-to-freeze-your-chexsystems-report
  reviewed_on: 2027-01-10

- key: check_credit_report
  when: [needs_financial]
  priority: medium
  category: financial
  phase: d90
  day: 41
  day_if_long_ago: 9
  title: Check your credit report
  description:
    - Your credit report is free at annualcreditreport.com, or by phone at {credit_report}.
    - Look for accounts you did not open. That can be a sign that someone used your name.
  bring: your Social Security number and past addresses.
  ask: how to dispute anything that is wrong.
  tasks:
    - {text: "Order your free report by phone", how: call, when: [not own_phone]}
    - {text: "Get your free report online or by phone", how: online}
    - {text: "Circle anything that is not yours", day: 15}
    - {text: "Dispute any mistakes in writing", day: 18}
  resources: [financial_counseling]
  fallback_line: credit_report
  source_url: https://clinicservice.com/protectinginformation
  reviewed_on: 2027-01-10

- key: build_credit
  when: [needs_financial]
  priority: low
  category: financial
  phase: m6
  day: 112
  prerequisites: [check_credit_report]
  title: Start to build credit
  description:
    - Paying one small bill on time, every month, is a good start. Borrow only what your money plan can cover.
  bring: your credit report and your money plan.
  ask: about a credit-builder loan or secured card, and its full cost.
  tasks:
    - {text: "Ask a credit union how it helps people build credit", how: call}
    - {text: "Set a reminder for each bill's due date", day: 3}
  resources: [credit_union, financial_counseling]
  source_url: https://data.hud.gov
  reviewed_on: 2027-01-10

- key: renew_benefits
  when: [low_budget]
  priority: high
  category: financial
  phase: m6
  day: 145
  title: Keep your benefits going
  description:
    - If you got Medicaid, it may need to be renewed every six months. You may need to show hours of work, training or volunteering.
    - Turned down for food stamps? Ask social services (DSS) if you can try again.
  notices: [voter_form]
  bring: letters from DSS, pay stubs and proof of your hours.
  ask: when each renewal is due, and what proof to send.
  tasks:
    - {text: "Gather proof of your hours and pay"}
    - {text: "Call DSS to check your address and renewal date", how: call, day: 2}
  resources: [social_services]
  source_url: https://house.ncleg.gov/EnactedLegislation/Statutes/HTML/BySection/Chapter_108A/GS_108A-55.7.html
  reviewed_on: 2027-01-10
