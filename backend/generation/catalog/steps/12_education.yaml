- key: start_free_classes
  when: [incarceration, needs_education]
  priority: high
  category: education
  phase: d30
  day: 15
  day_if_long_ago: 3
  title: Ask about free GED and skills classes
  description:
    - GED classes at the community college are free, but the tests cost money. The GED and the HiSET test lead to the same diploma.
    - Already have a diploma? Ask about short job courses.
  notices: [location_rules]
  bring: any ID and school records, even from classes inside.
  ask: when classes start, and if there is help with test fees.
  tasks:
    - {text: "Call the community college and ask for adult classes", how: call, by: either}
    - {text: "Go in and sign up", how: visit, to: the college, day: 7}
  resources: [community_college, adult_literacy]
  source_url: https://halifaxcc.edu/WED/CCR/GEDHSE.php
  reviewed_on: 2027-01-10

- key: choose_program
  when: [military, needs_education]
  priority: high
  category: education
  phase: d30
  day: 16
  title: Choose a school or trade program
  description:
    - Start with the job you want, then pick the program that leads to it. A college advisor can help {you} compare.
  bring: your military training records and any school records.
  ask: if your military training counts for credit, and when classes start.
  tasks:
    - {text: "Write down two jobs you would like"}
    - {text: "Talk with a college advisor", how: call, day: 2}
  resources: [community_college]
  source_url: https://www.va.gov/education/about-gi-bill-benefits/post-9-11/
  reviewed_on: 2027-01-10

- key: apply_student_aid
  when: [needs_education]
  priority: medium
  category: education
  phase: d90
  day: 57
  prerequisites: [get_social_security_card]
  title: Ask about money for school
  description:
    - The college aid office can help {you} apply for a Pell grant and other aid.
    - {when: [incarceration], text: "A drug conviction no longer blocks federal student aid. If the job you want needs a license, check with its board before you pay for classes."}
  notices: [location_rules]
  bring: your Social Security number and any tax forms.
  ask: if short courses are covered, and what to do about old student loans.
  tasks:
    - {text: "Call the aid office for a time to meet", how: call, by: either}
    - {text: "Fill out the aid form with the staff", how: visit, to: the college, day: 7}
  resources: [community_college]
  source_url: https://www.govinfo.gov/link/uscode/20/1091
  reviewed_on: 2027-01-10

- key: use_library
  when: [needs_education or needs_employment, no_phone or shared_phone or no_money]
  priority: low
  category: education
  phase: d30
  day: 21
  title: Use the library for computers and printing
  description:
    - The library is a quiet place to fill out forms, print a resume or study.
  notices: [location_rules]
  bring: any ID, and mail with your address.
  ask: how to get a card, and if there are computer classes.
  tasks:
    - {text: "Call the library to ask about hours and cards", how: call, by: either}
    - {text: "Get a library card", how: visit, to: the library, day: 3}
  resources: [public_library]
  source_url: https://www.imls.gov/research-evaluation/surveys/public-libraries-survey-pls
  reviewed_on: 2027-01-10

- key: plan_next_term
  when: [needs_education]
  priority: low
  category: education
  phase: m6
  day: 125
  title: Plan your next test or term
  description:
    - A date on the calendar makes a goal real. If classes have been hard, ask for a tutor.
  notices: [location_rules]
  bring: your grades or practice scores.
  ask: what is left to finish, and the last day to sign up.
  tasks:
    - {text: "Talk with your teacher or advisor", how: call}
    - {text: "Sign up for the next test or class", day: 7}
  resources: [community_college, adult_literacy]
  source_url: https://halifaxcc.edu/WED/CCR/GEDHSE.php
  reviewed_on: 2027-01-10
