- key: visit_ncworks
  when: [incarceration, needs_employment]
  priority: high
  category: employment
  phase: d30
  day: 9
  day_if_long_ago: 2
  title: Get job help at NCWorks
  description:
    - NCWorks career centers help with resumes and job leads. Staff can also help {you} write a short letter that explains your record.
    - Ask about federal bonding. It can give an employer $5,000 of free coverage against dishonesty for your first six months.
    - {when: [veteran], text: "Tell the staff that you are a veteran."}
  notices: [location_rules]
  bring: any ID, and a list of your jobs, skills and classes.
  ask: which employers hire people with a record, and how bonding works.
  tasks:
    - {text: "List your past jobs, skills and classes"}
    - {text: "Call NCWorks for a time to come in", how: call, by: either, day: 1}
    - {text: "Work on your resume and letter at NCWorks", how: visit, to: NCWorks, day: 7}
  resources:
    - career_center
    - {type: job_search, with_words: [reentry]}
  source_url: https://commerce.nc.gov/jobs-training/resources-job-seekers/former-offenders-seeking-jobs-north-carolina
  reviewed_on: 2027-01-10

- key: build_civilian_resume
  when: [military, needs_employment]
  priority: high
  category: employment
  phase: d30
  day: 4
  days_before_release: 75
  title: Build a civilian resume at NCWorks
  description:
    - Employers may not know military terms. NCWorks staff can help {you} put your skills in plain words.
  bring: your training records, reviews and awards.
  ask: if the center has staff for veterans, and who is hiring for your skills.
  tasks:
    - {text: "List what you did, led and were trained on"}
    - {text: "Call NCWorks and ask for help with a resume", how: call, by: either, day: 1}
    - {text: "Ask someone who never served to read your resume", day: 14}
  resources:
    - career_center
    - {type: veteran_employment, without_words: [readiness]}
  source_url: https://nccareers.org/ncworks-career-centers
  reviewed_on: 2027-01-10

- key: apply_for_civilian_jobs
  when: [military, weeks_ahead, needs_employment]
  priority: high
  category: employment
  phase: h72
  days_before_release: 50
  prerequisites: [build_civilian_resume]
  title: Apply for jobs before your pay stops
  description:
    - Hiring can take weeks. Starting now can shorten the gap between paychecks.
  bring: your resume, two references and the first day you can work.
  ask: if the job can wait for your start date, and when its health plan begins.
  tasks:
    - {text: "Pick three jobs that fit your skills"}
    - {text: "Apply for the first job", day: 1}
    - {text: "Apply for the other two jobs", day: 5}
    - {text: "Call each employer to follow up", how: call, day: 14}
  resources:
    - career_center
    - job_search
  source_url: https://nccareers.org/ncworks-career-centers
  reviewed_on: 2027-01-10

- key: apply_for_jobs
  when: [needs_employment, incarceration or not weeks_ahead]
  priority: high
  category: employment
  phase: d30
  day: 18
  day_if_long_ago: 12
  prerequisites: [visit_ncworks, build_civilian_resume, get_state_id, get_social_security_card]
  title: Apply for three jobs
  description:
    - A few good tries each week add up. It is normal to hear no before you hear yes.
    - {when: [incarceration], text: "If a form asks about your record, you should tell the truth. A short answer is enough."}
    - {when: [not car], text: "Check that you can get to each job on time, on every shift."}
  notices: [job_approval, location_rules]
  bring: your resume, ID and two references.
  ask: when you will hear back, and who to call.
  tasks:
    - {text: "Pick three jobs that fit your skills"}
    - {text: "Apply for the first job", day: 1}
    - {text: "Apply for the other two jobs", day: 3}
    - {text: "Call each employer to follow up", how: call, day: 9}
  resources:
    - career_center
    - {type: job_search, without_words: [reentry]}
  source_url: https://nccareers.org/ncworks-career-centers
  reviewed_on: 2027-01-10

- key: check_job_license
  when: [incarceration, needs_employment]
  priority: low
  category: employment
  phase: d90
  day: 48
  title: Check license rules before you pay for training
  description:
    - Some trades need a state license. A record does not always rule a person out. A board can say no if the crime was tied to the job, violent or sexual.
    - You can ask the board for a ruling ahead of time. It costs about $45.
  notices: [location_rules]
  bring: your court record and the name of the trade.
  ask: how to get an early ruling. It is called a predetermination.
  tasks:
    - {text: "Ask NCWorks if the work you want needs a license", how: call}
    - {text: "If it does, ask the board for an early ruling", how: call, day: 5}
  resources: [career_center]
  source_url: https://nccpaboard.gov/resource-snippet/93b-8-1-use-of-criminal-history-records/
  reviewed_on: 2027-01-10

- key: practice_interview
  when: [needs_employment, incarceration or not weeks_ahead]
  priority: low
  category: employment
  phase: d90
  day: 34
  prerequisites: [apply_for_jobs]
  title: Practice for an interview
  description:
    - Saying your answers out loud makes the real thing easier.
    - {when: [incarceration], text: "Plan a few honest sentences about your past, and end on what you have done since."}
  notices: [location_rules]
  bring: your resume and the job ad.
  ask: about the hours, the pay and the next step.
  tasks:
    - {text: "Write down three things you do well"}
    - {text: "Practice with a friend or a job coach", day: 2}
  resources: [career_center]
  source_url: https://nccareers.org/ncworks-career-centers
  reviewed_on: 2027-01-10

- key: find_job_training
  when: [needs_employment]
  priority: low
  category: employment
  phase: m6
  day: 110
  prerequisites: [check_job_license]
  title: Train for better pay
  description:
    - A short course can lead to a better job. Find out who hires its students before you sign up.
  notices: [location_rules]
  bring: your resume and your work hours.
  ask: what it costs, who can help pay, and how many students get jobs.
  tasks:
    - {text: "Pick one skill that pays more in your area"}
    - {text: "Call a training program about its next class", how: call, by: either, day: 3}
    - {text: "Ask NCWorks about help with the cost", how: call, day: 7}
  resources: [job_training, community_college, career_center]
  source_url: https://nccareers.org/ncworks-career-centers
  reviewed_on: 2027-01-10

- key: ask_disability_job_help
  when: [needs_employment, needs_health]
  priority: low
  category: employment
  phase: d90
  day: 55
  title: Get job help if your health makes work hard
  description:
    - The state's vocational rehabilitation office works with people who have a disability. Its staff decide who it can serve.
  notices: [location_rules]
  bring: any health records, and your work history.
  ask: how to apply, and if there is a waiting list.
  tasks:
    - {text: "Write down what makes work hard for {you}"}
    - {text: "Call the office and ask how to apply", how: call, by: either, day: 1}
  resources: [vocational_rehabilitation]
  source_url: https://www.ncdhhs.gov
  reviewed_on: 2027-01-10
