- key: confirm_reporting_instructions
  when: [supervised]
  priority: required
  kind: legal
  category: legal
  phase: h72
  deadline_day: 0
  title: Report when your papers say
  helper_title: Make sure they know when to report
  description:
    - {when: [for_self], text: "Report when your papers say. Not sure? Call today."}
    - {when: [not for_self], text: "They must report when their papers say. Not sure? Call today."}
    - {when: [first_day_ahead], text: "Do not count on extra time. Reporting may be the very first stop."}
    - {when: [not first_day_ahead], text: "If you missed a date, or never had a first meeting, call today."}
    - {when: [supervision_unknown], text: "Not sure there is supervision? The release papers or the probation office can tell {you}."}
    - {when: [federal], text: "This is federal supervision. Use the federal office named on your papers, not the state office."}
    - Your papers and your officer come before anything in this plan.
  bring: your release papers, any ID and a pen.
  ask: for your officer's name and number, when to report next, and what to do if a ride falls through. Write it all down.
  tasks:
    - {text: "Check your papers for when and where to report"}
    - {text: "Report where and when your papers say", how: errand, when: [first_day_ahead]}
    - {text: "Call your officer to confirm when to report next", how: anytime_call, when: [not first_day_ahead]}
  resources:
    - {type: probation_office, when: [not federal]}
  source_url: https://nccriminallaw.sog.unc.edu/the-post-release-supervision-violation-hearing-process-in-a-nutshell
  reviewed_on: 2027-01-10

- key: check_registration_duty
  when: [incarceration, not long_ago]
  priority: required
  kind: legal
  category: legal
  phase: h72
  deadline_day: 0
  title: Check whether you must register
  description:
    - Check whether you must register. Not sure? Ask your officer or the sheriff today.
    - Everyone who has been inside gets this step. It says nothing about your case.
    - >-
      People on the sex offender registry must go to the sheriff in person within 3 business days
      of release. A move must be reported in person within 3 business days, and to a new county's
      sheriff within 10 days. Missing a date on purpose is a felony. Think one has passed? Call today.
  bring: your release papers and the address where you will sleep.
  ask: if this applies. If so, ask how to do it with no home, and if a new email or app account must be reported.
  tasks:
    - {text: "Check your papers for a duty to register. Not sure? Ask your officer or the sheriff today", how: anytime_call}
    - {text: "Only if you must register, go to the sheriff in person", how: errand}
  source_url: https://thesolarproject.org/resources/state-registry/states/nc
  reviewed_on: 2027-01-10

- key: review_supervision_conditions
  when: [supervised]
  priority: required
  kind: legal
  category: legal
  phase: h72
  day: 1
  days_before_release: 10
  title: Learn your supervision rules
  helper_title: Help them learn their supervision rules
  description:
    - Breaking a rule can mean more time inside, even with no new crime. Knowing each rule keeps {you} safe.
    - {when: [supervision_unknown], text: "First, ask whether you will be supervised at all. If not, check off this step."}
    - You may need an OK before you move, change jobs or travel.
  bring: your written rules and a pen.
  ask: about curfew, leaving the county, searches, drug tests, CBD and fees.
  tasks:
    - {text: "Ask the facility case manager whether you will be supervised", how: staff, when: [before_release, not weeks_ahead, supervision_unknown]}
    - {text: "Ask the facility case manager for your rules in writing", how: staff, when: [before_release]}
    - {text: "Ask staff where to report and who provides the ride", how: staff, when: [before_release]}
    - {text: "Read each rule and circle any that is not clear"}
    - {text: "Ask your officer about the rules you circled", how: call, when: [not before_release]}
  resources:
    - {type: probation_office, when: [not federal]}
  source_url: http://statutes.laws.com/north-carolina/Chapter_15A/GS_15A-1343
  reviewed_on: 2027-01-10

- key: review_firearm_rule
  when: [incarceration, not long_ago]
  priority: required
  kind: legal
  category: legal
  phase: h72
  days_before_release: 12
  title: Know the gun rule
  helper_title: Go over the gun rule with them
  description:
    - After a felony, having a gun is a new felony. Someone else's gun can count too, if you have control of it.
    - No felony? Ask a lawyer if any other gun ban applies to {you}.
  bring: your court papers, if you talk to a lawyer.
  ask: if bullets count, and if a domestic violence case or an open charge brings its own ban.
  tasks:
    - {text: "Ask if there is a gun in any home or car you will use", by: either}
    - {text: "If there is one, ask its owner to move it out first", by: either}
  fallback_line: legal_aid
  source_url: https://halldixonlaw.com/possession-of-a-firearm-by-a-felon/
  reviewed_on: 2027-01-10

- key: review_voting_rule
  when: [incarceration, not long_ago]
  priority: required
  kind: legal
  category: legal
  phase: h72
  day: 2
  title: Check before you sign a voter form
  helper_title: Go over the voting rule with them
  description:
    - >-
      After a felony, you must not sign up to vote, or vote, until the whole sentence is over. That
      includes probation, parole and post-release supervision. Doing it too soon can be a felony.
    - If your whole sentence is finished, you can register again. A misdemeanor does not take away the right to vote.
    - Anyone who owes fines or is not a U.S. citizen should ask the elections board before signing.
  bring: any paper that shows when your sentence ends.
  ask: if your right to vote is back. The county elections board can tell {you}.
  tasks:
    - {text: "Look on your papers for the date your sentence ends"}
    - {text: "Not sure? Hold off on any voter form until you ask"}
  source_url: https://www.wfae.org/politics/2020-10-14/faq-can-felons-vote-in-north-carolina
  reviewed_on: 2027-01-10

- key: review_lasting_rules
  when: [incarceration, long_ago]
  priority: required
  kind: legal
  category: legal
  phase: h72
  day: 1
  title: Go over a few rules that can last for years
  description:
    - You may know these well. Some may not apply to {you}.
    - "Registry: Check whether you must register. Not sure? Ask your officer or the sheriff today."
    - "Guns: After a felony, having a gun is a new felony. Someone else's gun can count too."
    - >-
      Voting: If your whole sentence is finished, you can register again. Until a felony sentence
      ends, signing up or voting can be a felony. Anyone who owes fines or is not a U.S. citizen
      should ask the elections board first.
    - "Health: Naloxone can reverse an opioid overdose, and it needs no prescription. If you take medicine, get refills before it runs out."
  bring: any paper that shows your sentence ended.
  ask: which of these still apply. A lawyer can tell {you}.
  tasks:
    - {text: "Read the list and note any question"}
    - {text: "Find the paper that shows when your sentence ends or ended"}
  fallback_line: legal_aid
  source_url: https://www.wfae.org/politics/2020-10-14/faq-can-felons-vote-in-north-carolina
  reviewed_on: 2027-01-10
