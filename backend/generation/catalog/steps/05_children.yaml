- key: ask_custody_lawyer
  when: [incarceration, children, not long_ago]
  priority: required
  kind: legal
  category: legal
  phase: h72
  day: 2
  days_from_today: 2
  title: Protect your rights as a parent
  helper_title: Help them protect their rights as a parent
  description:
    - >-
      This should not wait. A court can end a parent's rights after six months of staying away on
      purpose. It can also do so if a child is in foster care for over a year without enough progress.
    - You should contact your children only if no court order forbids it. Knowingly breaking a protective order is a crime.
    - In a neglect case, a parent who cannot pay gets a lawyer.
  bring: any court orders, and letters from social services.
  ask: if there is an open case, what contact is allowed, and how to take part in hearings.
  tasks:
    - {text: "Ask the facility case manager about any court order or case about your children", how: staff, when: [before_release]}
    - {text: "Write to your lawyer, or ask the court for one", when: [before_release], day: 1}
    - {text: "Gather any court orders about your children", when: [not before_release], day: 1}
    - {text: "Call Legal Aid about your rights as a parent", how: call, by: either, day: 1}
  resources:
    - {type: legal_aid, with_words: [low income], without_words: [license, "(expunction"]}
    - {type: legal_aid, when: [before_release], with_words: [prisoner]}
  fallback_line: legal_aid
  source_url: https://www.ncleg.gov/EnactedLegislation/Statutes/HTML/BySection/Chapter_7B/GS_7B-1111.html
  reviewed_on: 2027-01-10

- key: review_child_support
  when: [incarceration, children, not long_ago]
  priority: required
  kind: legal
  category: financial
  phase: d30
  day: 5
  days_from_today: 9
  title: Check on child support, if you have an order
  description:
    - Support should not build up while you are inside, unless you had work release or other money to pay.
    - At other times, a court most often cannot lower what is already past due. So ask for a change right away.
  notices: [voter_form]
  bring: your case number and the dates you were inside.
  ask: what the balance is, if time inside was counted, and how to ask for a lower amount.
  tasks:
    - {text: "Write down the dates you were inside"}
    - {text: "Write to the child support office to ask for your balance", when: [before_release]}
    - {text: "Call the child support office to ask for your balance", how: call, when: [not before_release]}
    - {text: "Ask for the form to change the amount, if it is too high", day: 14}
  resources: [social_services]
  fallback_line: legal_aid
  source_url: https://www.ncleg.gov/EnactedLegislation/Statutes/HTML/BySection/Chapter_50/GS_50-13.10.html
  reviewed_on: 2027-01-10

- key: check_child_orders
  when: [incarceration, not no_children, not children or long_ago]
  priority: high
  category: legal
  phase: d30
  day: 8
  days_from_today: 4
  title: If you have children, check for court orders
  description:
    - {when: [not children], text: "No children? Check off this step."}
    - A case about custody or support can move ahead without {you}. Past-due support most often cannot be lowered later.
    - You should contact your children only if no court order forbids it.
  bring: any court orders or letters about your children.
  ask: if there is an open case, and what contact is allowed.
  tasks:
    - {text: "List any orders about custody, support or contact"}
    - {text: "Ask the facility case manager how to reach a lawyer", how: staff, when: [before_release], day: 1}
    - {text: "Call Legal Aid about any order that is not clear", how: call, when: [not before_release], day: 1}
  resources:
    - {type: legal_aid, with_words: [low income], without_words: [license, "(expunction"]}
  fallback_line: legal_aid
  source_url: https://www.ncleg.gov/EnactedLegislation/Statutes/HTML/BySection/Chapter_50/GS_50-13.10.html
  reviewed_on: 2027-01-10

- key: rebuild_time_with_children
  when: [incarceration, children, recent]
  priority: low
  category: legal
  phase: d90
  day: 40
  prerequisites: [ask_custody_lawyer]
  title: Plan time with your children, if it is allowed
  description:
    - Do this only if no court order forbids contact. If you are not sure, ask a lawyer first.
    - Short visits that you always keep can build trust.
  notices: [location_rules]
  bring: any order or case plan about visits.
  ask: what days and places work best for the children.
  tasks:
    - {text: "Check that contact is allowed"}
    - {text: "If it is, agree on one regular time to talk or visit", day: 3}
    - {text: "Keep a list of each call and visit", day: 10}
  fallback_line: legal_aid
  source_url: https://www.ncleg.gov/EnactedLegislation/Statutes/HTML/BySection/Chapter_50B/GS_50B-4.1.html
  reviewed_on: 2027-01-10

- key: cover_children
  when: [military, children]
  priority: high
  category: health
  phase: d30
  day: 4
  days_before_release: 35
  title: Keep health coverage for your children
  description:
    - When military health coverage ends, your children may need a new plan too.
    - The county social services office can check what is open to your children.
  bring: each child's birth date, and your family's income.
  ask: when the children's coverage ends, and if Medicaid or child care help is an option.
  tasks:
    - {text: "Write down each child's doctor and medicine", by: either}
    - {text: "Call social services about coverage for children", how: call, by: either, day: 1}
  resources: [social_services]
  source_url: https://tricare.mil/LifeEvents/InjuredonAD/TransitionVA/Separating
  reviewed_on: 2027-01-10
