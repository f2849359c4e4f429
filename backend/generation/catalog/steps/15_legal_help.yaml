- key: call_legal_aid
  when: [needs_legal, military or not children or long_ago]
  priority: high
  category: legal
  phase: d30
  day: 14
  title: Get advice on any open legal problem
  description:
    - Legal Aid helps people with low income with civil cases, such as housing, benefits or family matters.
    - {when: [incarceration], text: "Worried about an old charge or a missed court date? Ask a lawyer before you go to the courthouse."}
    - If a letter gives a date to answer by, call right away.
  bring: any court papers or letters, and your monthly income.
  ask: if the office can take your case, and who else to try if not.
  tasks:
    - {text: "List each legal problem and any date that goes with it"}
    - {text: "Call Legal Aid at {legal_aid}", how: call, day: 1}
  resources:
    - {type: legal_aid, with_words: [low income, "veterans; civil"], without_words: [license, "(expunction"]}
  fallback_line: legal_aid
  source_url: https://legalaidnc.org/resource/page/7
  reviewed_on: 2027-01-10

- key: get_court_record
  when: [incarceration, needs_legal, long_ago]
  priority: high
  category: legal
  phase: h72
  day: 1
  title: Get a copy of your record
  description:
    - It helps to see what employers and landlords see. A lawyer will need it too.
    - If there may be an order for your arrest, ask a lawyer before you go to the courthouse.
  bring: your ID and a list of the counties where you had a case.
  ask: what a copy costs, and if you can order by mail.
  tasks:
    - {text: "Call the clerk of court to ask how to get your record", how: call, by: either}
    - {text: "Order a copy", how: call, day: 3}
    - {text: "Mark any mistakes and any dismissed charges", day: 14}
  resources: [clerk_of_court]
  source_url: https://www.nccourts.gov/locations
  reviewed_on: 2027-01-10

- key: ask_record_relief
  when: [incarceration, needs_legal]
  priority: high
  category: legal
  phase: m6
  day: 92
  day_if_long_ago: 31
  prerequisites: [get_court_record]
  title: Ask a lawyer what can be done about your record
  description:
    - There are two kinds of help. Only a lawyer can say if either fits, and when.
    - >-
      Expunction clears a record. A dismissed charge has no wait. A conviction has a wait of 3 to 20
      years, and many kinds can never be cleared. NC cannot clear a federal or out-of-state record.
    - >-
      A Certificate of Relief does not clear anything. It is for some lower-level records, and the
      wait is 12 months after the sentence and all supervision end. Ask what it could do for {you}.
    - Anyone who is not a U.S. citizen should tell the lawyer, and ask how filing could affect immigration.
    - {when: [not long_ago], text: "If there may be an order for your arrest, ask a lawyer before you go to the courthouse."}
  bring: your record, and the date your sentence ends or ended.
  ask: about both kinds of help, any fees, and if it is better to wait.
  tasks:
    - {text: "Call the clerk of court to ask for a copy of your record", how: call, when: [not long_ago]}
    - {text: "Call a legal aid group and ask for a record review", how: call, day: 7}
    - {text: "Write down what the lawyer says to do, and when", day: 21}
  resources:
    - {type: legal_aid, with_words: [expunction, record clearing, low income]}
    - {type: clerk_of_court, when: [not long_ago]}
    - {type: legal_information, with_words: [expunction]}
  fallback_line: legal_aid
  source_url: https://pisgahlegal.org/free-legal-assistance/expunctions
  reviewed_on: 2027-01-10

- key: review_supervision_progress
  when: [supervised, not long_ago]
  priority: low
  category: legal
  phase: d90
  day: 80
  title: Check where you stand with your officer
  description:
    - Small problems are easier to fix early. If you cannot pay a fee, say so before it is late.
  bring: proof of work, classes, treatment and payments.
  ask: what you still owe, what is left to do, and when supervision ends.
  tasks:
    - {text: "Gather proof of what you have done so far"}
    - {text: "Ask your officer what is left", how: call, day: 2}
  resources:
    - {type: probation_office, when: [not federal]}
  source_url: http://statutes.laws.com/north-carolina/Chapter_15A/GS_15A-1343
  reviewed_on: 2027-01-10
