- key: order_birth_certificate
  when: [incarceration or not documents_unknown, not has_birth_certificate, not for_loved_one or not weeks_ahead, not has_photo_id]
  priority: required
  category: legal
  phase: d30
  day: 4
  title: Order your birth certificate
  description:
    - This helps prove who you are, so it comes before a photo ID.
    - It costs $10 at the register of deeds in the NC county where you were born. The state office charges $24 and can take months. Born outside NC? Ask that state.
    - A parent, spouse, brother, sister or child can order it for {you}.
    - {when: [no_money], text: "No money for the fee? Ask 211 who can help with it."}
  notices: [may_have_document]
  bring: any ID or papers with your name, your parents' names and the fee.
  ask: which ID the office takes, and if you can order by mail.
  tasks:
    - {text: "Call the register of deeds where you were born", how: call, by: either}
    - {text: "Order a certified copy", how: call, day: 1}
    - {text: "Check that it came, and put it in a safe place", day: 11}
  resources: [register_of_deeds]
  source_url: https://www.ncleg.gov/EnactedLegislation/Statutes/HTML/BySection/Chapter_161/GS_161-10.html
  reviewed_on: 2027-01-10

- key: replace_birth_certificate
  when: [not has_birth_certificate, not for_loved_one or not weeks_ahead, has_photo_id]
  priority: low
  category: legal
  phase: d90
  day: 45
  title: Get a copy of your birth certificate
  description:
    - You have a photo ID, so there is no rush. A birth certificate makes it easier to replace that ID if it gets lost.
    - It costs $10 at the register of deeds in the NC county where you were born. Born outside NC? Ask that state.
  bring: your photo ID, your parents' names and the fee.
  ask: for a certified copy, and if you can order by mail.
  tasks:
    - {text: "Call the register of deeds where you were born", how: call, by: either}
    - {text: "Order a certified copy", how: call, day: 2}
  resources: [register_of_deeds]
  source_url: https://www.ncleg.gov/EnactedLegislation/Statutes/HTML/BySection/Chapter_161/GS_161-10.html
  reviewed_on: 2027-01-10

- key: get_social_security_card
  when: [incarceration or not documents_unknown, not has_social_security_card]
  priority: required
  category: legal
  phase: d30
  day: 5
  title: Get your Social Security card
  description:
    - Jobs and the DMV will ask for proof of your Social Security number.
    - {when: [not has_photo_id], text: "No state ID yet? A certified health record may work in its place."}
    - {when: [incarceration, weeks_ahead], text: "If the card came before release, check off this step."}
  notices: [may_have_document]
  bring: any ID or papers with your name, and an address for mail.
  ask: which papers the office takes, and if you need an appointment.
  tasks:
    - {text: "Call Social Security to ask what to bring", how: call, by: either}
    - {text: "Apply for the card at the Social Security office", how: visit, to: the Social Security office, day: 2}
    - {text: "Check the mail for the card", day: 14}
  resources: [social_security_office]
  fallback_line: social_security
  source_url: https://secure.ssa.gov/poms.nSf/lnx/0110210420
  reviewed_on: 2027-01-10

- key: get_state_id
  when: [incarceration or not documents_unknown, not has_photo_id]
  priority: required
  category: legal
  phase: d30
  day: 20
  prerequisites: [order_birth_certificate_early, order_birth_certificate, get_social_security_card]
  title: Get your state ID
  description:
    - A photo ID opens the door to jobs, housing and a bank account. The DMV needs proof of who you are, your Social Security number and your address.
    - A W-2 can prove the number. A letter from a shelter can prove the address.
    - {when: [incarceration, weeks_ahead], text: "If the ID came before release, check off this step."}
  notices: [may_have_document, voter_form]
  bring: your birth certificate, Social Security card and proof of address.
  ask: for the no-fee ID, and what it would do to any driver's license you had.
  tasks:
    - {text: "Call the DMV to ask about an appointment", how: call, by: either}
    - {text: "Get a letter or bill that shows your address"}
    - {text: "Apply for the ID at the DMV", how: visit, to: the DMV, day: 7}
  resources: [dmv_office]
  fallback_line: dmv
  source_url: https://ncdot.gov/dmv/license-id/identification/pages/default.aspx
  reviewed_on: 2027-01-10

- key: keep_papers_safe
  priority: filler
  category: legal
  phase: d30
  day: 24
  prerequisites: [get_state_id]
  title: Make copies of your key papers
  description:
    - Lost papers can cost weeks. Keep the real ones in one safe place and carry copies.
  notices: [location_rules]
  bring: your ID, Social Security card and other key papers.
  ask: what copies cost.
  tasks:
    - {text: "Copy your key papers at the library", how: visit, to: the library}
    - {text: "Give one set to a person you trust", day: 2}
  resources: [public_library]
  source_url: https://ncdot.gov/dmv/examples/default.html
  reviewed_on: 2027-01-10
