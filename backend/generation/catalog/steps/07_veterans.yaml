- key: call_homeless_veteran_line
  when: [veteran, unhoused]
  priority: required
  kind: safety
  category: housing
  phase: h72
  days_before_release: 30
  title: Ask VA for housing help
  description:
    - VA has a line for veterans with no home. The number is {homeless_veterans}.
    - SSVF helps low-income veterans find or keep a home. HUD-VASH helps pay rent, and needs a VA referral.
    - {when: [incarceration], text: "For HUD-VASH, the only criminal record that rules a person out is lifetime sex offender registration."}
  notices: [address_approval, location_rules]
  bring: your service dates, and your DD-214 if you have it.
  ask: about a bed now, SSVF, and a referral for HUD-VASH.
  tasks:
    - {text: "Ask the facility case manager to call the VA housing line with {you}", how: staff, when: [incarceration, before_release]}
    - {text: "Call the VA housing line at {homeless_veterans}", how: anytime_call, by: either}
    - {text: "Write down who will follow up, and when", by: either, when: [before_release]}
    - {text: "Call the SSVF or other housing program that VA names", how: call, by: either, day: 1}
  resources: [veteran_housing]
  fallback_line: homeless_veterans
  source_url: https://www.sacrd.org/directory/program/14836
  reviewed_on: 2027-01-10

- key: notify_va_of_release
  when: [incarceration, veteran]
  max_days_since_release: 730
  priority: required
  kind: legal
  category: financial
  phase: h72
  day: 2
  deadline_day: 365
  title: Tell VA that you are out
  description:
    - Never got VA pay? Check off this step.
    - After 60 days inside, a VA pension stops. If the time was for a felony, disability pay drops too.
    - VA needs to hear about the release. For full back pay, VA must be told within one year. Past that date? Call today.
  notices: [passed_deadline]
  bring: your release papers and VA file number.
  ask: what proof to send, and if VA thinks it paid too much.
  tasks:
    - {text: "Find your release papers and VA file number", when: [deadline_passed]}
    - {text: "If VA does not know that you are out, call {va_benefits}", how: anytime_call, when: [deadline_passed]}
    - {text: "Call VA at {va_benefits} to report your release", how: call, when: [not deadline_passed]}
    - {text: "Send VA a copy of your release papers", day: 3, when: [not deadline_passed]}
    - {text: "Call to check that VA got the papers", how: call, day: 21, when: [not deadline_passed]}
  resources: [veterans_service_office]
  fallback_line: va_benefits
  source_url: https://online.flippingbook.com/view/1005163/15
  reviewed_on: 2027-01-10

- key: contact_va_reentry_specialist
  when: [incarceration, veteran, not long_ago]
  priority: high
  category: health
  phase: d30
  day: 4
  days_before_release: 70
  title: Ask for a VA reentry worker
  description:
    - VA has staff just for this. HCRV works with veterans leaving prison. VJO works with veterans in jails and courts.
  bring: your branch and service dates.
  ask: for the HCRV or VJO worker, and what help is open to {you}.
  tasks:
    - {text: "Write down your branch and service dates"}
    - {text: "Ask the facility case manager to refer {you} to HCRV or VJO", how: staff, when: [before_release]}
    - {text: "Call VA and ask for the HCRV or VJO worker", how: call, by: either}
  resources: [va_health]
  fallback_line: va_health
  source_url: https://www.va.gov/north-florida-health-care/health-services/homeless-veteran-care/
  reviewed_on: 2027-01-10

- key: get_dd214
  when: [military, first_day_ahead, not has_dd214]
  priority: required
  category: legal
  phase: h72
  title: Get your DD-214
  description:
    - The DD-214 is proof of your service. Most veteran benefits ask for it.
    - The county register of deeds can record it and give {you} free copies.
  bring: your service dates and Social Security number.
  ask: how to fix any mistake on it.
  tasks:
    - {text: "Get your DD-214 before you leave the base"}
    - {text: "Check every line of it for mistakes"}
  resources: [veterans_service_office, register_of_deeds]
  fallback_line: va_benefits
  source_url: https://www.va.gov/records/get-military-service-records/
  reviewed_on: 2027-01-10

- key: order_dd214
  when: [veteran, incarceration or not first_day_ahead, not has_dd214]
  priority: required
  category: legal
  phase: h72
  day: 1
  title: Order a copy of your DD-214
  description:
    - The DD-214 is proof of your service. Most veteran benefits ask for it.
    - You can ask for a copy through milConnect, or by mail with form SF-180. The county register of deeds can record it and give {you} free copies.
  notices: [may_have_document]
  bring: your service dates and Social Security number.
  ask: how to fix any mistake on it.
  tasks:
    - {text: "Ask the county veterans office to help {you} order it", how: call}
    - {text: "Write down when the copy should come"}
  resources: [veterans_service_office, register_of_deeds]
  fallback_line: va_benefits
  source_url: https://www.va.gov/records/get-military-service-records/
  reviewed_on: 2027-01-10

- key: apply_va_health
  when: [veteran, military or needs_health]
  priority: high
  category: health
  phase: h72
  day: 1
  prerequisites: [get_dd214, order_dd214]
  title: Apply for VA health care
  description:
    - VA health care does not start on its own. You apply with form 10-10EZ, and you can do it by phone.
    - VA looks at how long you served and your type of discharge. Already signed up? Use this step to book a visit.
  bring: your DD-214, Social Security number and last year's income.
  ask: when you will hear back, and how to get care or refills until then.
  tasks:
    - {text: "Call {va_health} to apply", how: call}
    - {text: "Write down when VA says you will hear back"}
  resources: [va_health]
  fallback_line: va_health
  source_url: https://www.va.gov/health-care/eligibility/
  reviewed_on: 2027-01-10

- key: file_unemployment
  when: [military, not long_ago, needs_employment or needs_financial]
  priority: high
  category: financial
  phase: d30
  day: 5
  prerequisites: [get_dd214, order_dd214]
  title: File for unemployment pay (UCX), if you have no job yet
  description:
    - You file with the state after you separate. It takes a DD-214 and service under honorable conditions.
  bring: your DD-214 and Social Security number.
  ask: what you must do each week to keep the claim open.
  tasks:
    - {text: "Call the state unemployment office to file", how: call}
    - {text: "Start a list of each job you apply for", day: 1}
  resources: [unemployment_insurance, career_center]
  source_url: https://militarypay.defense.gov/Benefits/Unemployment-Compensation/
  reviewed_on: 2027-01-10

- key: meet_service_officer
  when: [veteran]
  priority: high
  category: financial
  phase: d30
  day: 12
  title: Go over your benefits with a veterans service officer
  description:
    - An accredited service officer can check all your benefits in one visit. Help with a first claim is free.
    - Some benefits have time limits, so it pays to go soon.
    - >-
      If your discharge was not honorable, you can ask for an upgrade. Use form DD-293 within 15
      years, or DD-149 after that. VA can also do its own review for benefits.
  bring: your DD-214, health records and any VA letters.
  ask: about the one-year window to backdate a claim, and any rules for Guard, Reserve or retired members.
  tasks:
    - {text: "Call the county veterans office for a time to meet", how: call, by: either}
    - {text: "Meet with the service officer", how: visit, to: the veterans office, day: 7}
    - {text: "If your discharge was not honorable, ask about a review", day: 7}
  resources: [veterans_service_office]
  fallback_line: va_benefits
  source_url: https://www.va.gov/disability/get-help-filing-claim/
  reviewed_on: 2027-01-10

- key: use_gi_bill
  when: [veteran, needs_education]
  priority: high
  category: education
  phase: d90
  day: 36
  prerequisites: [get_dd214, order_dd214]
  title: See what the GI Bill can pay for
  description:
    - The Post-9/11 GI Bill can pay for up to 36 months of school.
    - If you separated in 2013 or later, it has no end date. If you separated before that, it ends after 15 years. Service that ended in a general discharge does not count.
  notices: [location_rules]
  bring: your DD-214 and the name of a school or program.
  ask: how many months you have, and if your program is covered.
  tasks:
    - {text: "Ask VA how much GI Bill you have", how: call}
    - {text: "Call the school's veterans office", how: call, day: 4}
    - {text: "Apply for the benefit before you sign up for classes", day: 10}
  resources: [veterans_service_office, community_college]
  fallback_line: va_benefits
  source_url: https://www.va.gov/education/about-gi-bill-benefits/post-9-11/
  reviewed_on: 2027-01-10

- key: ask_about_vre
  when: [veteran, needs_employment]
  priority: low
  category: employment
  phase: d90
  day: 62
  title: Ask about VA job training (VR&E)
  description:
    - VR&E helps veterans with a disability from service get ready for work. It takes a VA rating of at least 10%, and a discharge other than dishonorable.
  bring: your VA rating letter, if you have one.
  ask: if you can apply, and if there is a time limit.
  tasks:
    - {text: "Check your VA letters for a rating"}
    - {text: "Call VA to ask about VR&E", how: call, day: 1}
  resources:
    - {type: veteran_employment, with_words: [readiness]}
    - veterans_service_office
  fallback_line: va_benefits
  source_url: https://www.va.gov/careers-employment/vocational-rehabilitation/eligibility/
  reviewed_on: 2027-01-10
