# How people ask for each kind of help. A phrase matches in any tense or number, and a longer
# phrase wins over a shorter one inside it. The label of each resource type is a phrase too.
#
#   types    the resource types that meet the need, best first
#   prefer   optional words that lift a listing of those types when its text has one
#   urgent   optional; the need outranks everything else in the query

# Words that never identify a listing. English stop words are ignored as well.
filler_words: >-
  help need needs want wants find get getting got look looking near nearby around close free cheap
  please im ive cant dont wont someone somebody something somewhere anyone place places go going
  today tonight right asap sign apply new lost use pay paying feel feeling program programs
  service services county nc best good way back much really know make take see keep

needs:
  # Crisis
  - types: [crisis_line, mental_health_clinic]
    prefer: [suicide, crisis]
    urgent: true
    phrases: >-
      dont want to be alive, wish i was dead, wish i were dead, hang myself, shoot myself,
      suicide, suicidal, kill myself, kill himself, kill herself, hurt myself, harm myself,
      cut myself, self harm, end my life, end it all, take my life, want to die, wanna die,
      dont want to live, dont want to be here, cant go on, no reason to live, better off dead, 988,
      kill my self, not worth living, want to be dead, end things, give up on life
  - types: [crisis_line, emergency_shelter]
    prefer: [violence]
    urgent: true
    phrases: >-
      domestic violence, domestic abuse, being abused, abuse me, abusive partner,
      abusive relationship, hits me, beats me, not safe at home, beat me up, choked me,
      threatening me, abusive, abuser, raped, sexual assault
  - types: [crisis_line, helpline, mental_health_clinic]
    prefer: [crisis, warmline]
    phrases: >-
      crisis, hotline, someone to talk to, talk to someone, lonely, hopeless, breakdown, alone,
      overwhelmed, scared, give up, falling apart, need to talk, peer support

  # Housing
  - types: [coordinated_entry, emergency_shelter, homeless_services, transitional_housing]
    phrases: >-
      homeless, homelessness, place to sleep, place to stay, somewhere to stay, nowhere to go,
      nowhere to stay, no place to go, no home, sleep, on the street, living in my car, kicked out,
      put out, motel, hotel, tent, couch, stay, outside, freezing, nowhere, no where to go, roof,
      woods, bridge, sleep in my car, lost my home, lost my place, thrown out, unhoused, crash
  - types: [emergency_shelter, coordinated_entry, homeless_services]
    phrases: shelter, bed, cot, warming center, mission, overnight, white flag
  - types: [homeless_services, emergency_shelter, coordinated_entry]
    phrases: >-
      shower, laundry, day center, outreach, bathe, bathroom, wash, wash clothes, mailing address,
      sleeping bag, blanket
  - types: [coordinated_entry, transitional_housing, housing_authority, reentry_council]
    phrases: >-
      housing, house, place to live, somewhere to live, room, home plan, home, address, move,
      move out, roommate, trailer, lease
  - types: [transitional_housing, recovery_housing, reentry_program, coordinated_entry]
    phrases: halfway house, half way house, transition house, group home, boarding house
  - types: [recovery_housing, transitional_housing]
    phrases: sober living, sober house, sober home, recovery house, recovery home, oxford house
  - types: [housing_authority, housing_counseling]
    phrases: >-
      section 8, section eight, section8, housing voucher, rent voucher, public housing, hud,
      apartment, low income housing, affordable housing, own place, voucher, projects, income based,
      subsidized, rental
  - types: [emergency_assistance, social_services, community_action_agency, housing_counseling]
    phrases: >-
      rent, rental assistance, deposit, bill, light bill, power bill, water bill, electric,
      electricity, utility, utilities, heat, lights cut off, shut off, lieap, liheap, cash, money,
      broke, duke energy, duke power, dominion, power, lights, gas bill, propane, kerosene,
      disconnect, past due, phone bill, phone, cell phone, emergency money, financial help
  - types: [legal_aid, emergency_assistance, housing_counseling, coordinated_entry]
    prefer: [helpline]
    phrases: eviction, evicted, landlord, evict, lockout
  - types: [housing_counseling, financial_counseling]
    phrases: foreclosure, mortgage, buy a house, buy a home

  # Work and school
  - types: [career_center, job_search, job_training, reentry_program]
    phrases: >-
      job, work, employment, hiring, hire, career, resume, interview, temp agency, staffing,
      paycheck, day labor, ncworks, nc works, make money, second chance employer, application,
      employer, warehouse, factory, shift, part time, full time, temp, wage, income, earn, gig,
      get paid, goodwill, cover letter, job openings
  - types: [job_training, community_college, career_center]
    phrases: >-
      training, trade, trade school, skills, apprenticeship, certification, welding, cdl,
      truck driving, forklift, hvac, plumbing, electrician, carpentry, construction, barber,
      cosmetology, culinary, cna, truck driver, trucker, mechanic, osha, certificate program,
      servsafe, nursing school, coding, learn, license to cut hair, start a business
  - types: [unemployment_insurance, career_center]
    phrases: unemployment, unemployed, laid off, lost my job, fired
  - types: [community_college, adult_literacy]
    phrases: >-
      ged, hiset, diploma, high school, school, class, college, degree, education, fafsa, pell,
      financial aid, esl, learn english, dropped out, grade, graduate, equivalency, study, course,
      transcript, scholarship, tuition, student, university, english
  - types: [adult_literacy, community_college, public_library]
    phrases: read, write, literacy, tutor, spelling, math
  - types: [public_library, career_center]
    phrases: >-
      library, computer, internet, wifi, wi fi, email, print, printer, fax, books, laptop, online,
      copies, scan, charge my phone, smartphone
  - types: [vocational_rehabilitation, career_center]
    phrases: voc rehab, vocational rehab, vocational rehabilitation, work with a disability

  # Food, benefits and money
  - types: [food_pantry, social_services, emergency_assistance]
    phrases: >-
      food, food bank, hungry, starving, groceries, eat, meal, soup kitchen, pantry, fridge,
      breakfast, lunch, dinner, supper, feed, bread, milk, formula, canned goods, hot plate
  - types: [social_services, food_pantry]
    phrases: food stamps, foodstamps, snap, fns
  - types: [social_services, helpline]
    prefer: [ebt]
    phrases: ebt, ebt card
  - types: [social_services, community_action_agency]
    phrases: >-
      dss, welfare, benefits, tanf, work first, child care, childcare, daycare, child support, cps,
      social worker, assistance, government help, foster care, caseworker
  - types: [emergency_assistance, reentry_program, reentry_council, homeless_services]
    phrases: >-
      clothes, clothing, shoes, boots, work boots, coat, hygiene, toiletries, furniture, wear, suit,
      jacket, pants, shirt, socks, underwear, soap, toothbrush, diapers, thrift
  - types: [financial_counseling, credit_union]
    phrases: >-
      credit, credit score, credit report, debt, budget, bankruptcy, collections, save money, owe,
      owe money, bad credit, manage money, finances, taxes, irs, identity theft, garnish, repo,
      student loan
  - types: [credit_union, financial_counseling]
    phrases: >-
      bank, bank account, checking account, savings, loan, debit card, cash a check, direct deposit,
      account, atm, borrow, borrow money, payday, car loan, checks
  - types: [social_security_office]
    phrases: social security, social security card, ss card, ssn, ssi, ssdi, ssa, medicare
  - types: [social_security_office, vocational_rehabilitation]
    phrases: disability, disabled, disability check

  # Health
  - types: [community_health_center, free_clinic, reentry_health, health_department]
    phrases: >-
      doctor, dr, nurse, clinic, medical care, health, health care, healthcare, sick, checkup, check up,
      physical, pain, urgent care, hospital, diabetes, blood pressure, asthma, no insurance,
      uninsured, glasses, eye, cough, fever, flu, cold, infection, rash, wound, injury, hurt, ache,
      headache, stomach, chest, heart, breathe, sugar, diabetic, cholesterol, seizure, cancer,
      dizzy, swollen, bleeding, blood, x ray, vision, hearing aid, primary care, physician, ill, er
  - types: [community_health_center, free_clinic, health_department]
    prefer: [dental]
    phrases: >-
      dentist, dental, tooth, teeth, toothache, dentures, cavity, gums, root canal, wisdom tooth
  - types: [free_clinic, reentry_health, community_health_center]
    prefer: [pharmacy]
    phrases: >-
      medicine, medication, meds, prescription, refill, pharmacy, insulin, inhaler, antibiotic, rx,
      drug store, blood pressure pills, heart pills
  - types: [health_department, community_health_center]
    phrases: >-
      hiv, std, sti, hep c, hepatitis, tb, tb test, vaccine, shots, birth control, pregnant,
      prenatal, wic, get tested, aids, covid, condoms, immunization, pregnancy, family planning,
      syphilis
  - types: [social_services, helpline, community_health_center]
    prefer: [medicaid]
    phrases: >-
      medicaid, medicade, insurance, health insurance, obamacare, coverage, medical card,
      marketplace
  - types: [mental_health_clinic, crisis_line]
    phrases: >-
      mental health, mental, depressed, depression, sad, anxiety, anxious, panic, stress, therapy,
      therapist, counseling, counselor, psychiatrist, psych, psych meds, bipolar, schizophrenia,
      hearing voices, ptsd, trauma, nightmares, cant sleep, anger, anger management, grief,
      flashbacks, worry, nervous, nerves, paranoid, voices, mood, crying, angry, temper, insomnia,
      adhd, psychologist, shrink, antidepressant, emotional, cope, losing my mind

  # Recovery
  - types: [substance_use_treatment, opioid_treatment_program, mental_health_clinic]
    phrases: >-
      rehab, detox, addiction, addict, drug, drug treatment, substance abuse, substance use,
      get clean, stay clean, stop using, quit using, relapse, withdrawal, cravings, meth, cocaine,
      crack, weed, drug class, drug counseling, pills, treatment, inpatient, outpatient, iop,
      getting high, using again, dirty test, drug test, marijuana, xanax, benzos, coke, narcotics,
      tasc
  - types: [substance_use_treatment, recovery_housing, mental_health_clinic]
    phrases: >-
      alcohol, alcoholic, drink, drunk, sober, recovery, aa, na, 12 step, support group, dwi, dui,
      dwi class, dui class, beer, liquor, booze, sobriety, sponsor, meeting
  - types: [opioid_treatment_program, substance_use_treatment]
    phrases: >-
      suboxone, subutex, methadone, methadone clinic, buprenorphine, vivitrol, mat, opioid, opiate,
      heroin, fentanyl, pain pills, oxy, dope, dope sick, percocet, percs, painkillers, oxycodone,
      sublocade, naltrexone
  - types: [harm_reduction, health_department]
    phrases: narcan, naloxone, overdose, needle, syringe, needle exchange, test strips

  # Legal matters and documents
  - types: [legal_aid, legal_information]
    prefer: [helpline]
    phrases: >-
      lawyer, attorney, legal, legal aid, pro bono, custody, visitation, see my kids, divorce,
      warrant, sue, my rights, law, public defender, appeal, lawsuit, discrimination,
      restraining order, kids back, parental rights, legal advice
  - types: [legal_aid, legal_information, clerk_of_court]
    prefer: [expunction, record]
    phrases: >-
      expunge, expungement, expunction, record, criminal record, clean my record, background check,
      charges, pardon, certificate of relief, conviction, misdemeanor, seal, erase, wipe, rap sheet,
      background
  - types: [legal_aid, dmv_office]
    prefer: [restoration]
    phrases: >-
      license back, suspended license, license suspended, revoked license, license revoked,
      restore my license, license restoration, took my license, suspended, revoked, reinstate
  - types: [clerk_of_court, legal_information, legal_aid]
    phrases: >-
      court, courthouse, court date, court costs, fines, ticket, restitution, judge, hearing date,
      fees, case number, magistrate, clerk
  - types: [legal_information]
    prefer: [voting]
    phrases: vote, voting rights, voter
  - types: [dmv_office]
    phrases: >-
      id, id card, state id, photo id, identification, dmv, license, licence, drivers license,
      permit, driving test, real id, state card, drive, road test
  - types: [register_of_deeds, health_department]
    phrases: birth certificate, birth record, vital records, marriage license
  - types: [probation_office]
    phrases: >-
      probation, parole, po, supervision, post release, ankle monitor, report, report after release,
      check in, curfew, officer, violation, house arrest

  # Transportation
  - types: [public_transit, reentry_council]
    phrases: >-
      ride, bus, bus pass, bus ticket, van, transportation, transit, no car, get around,
      get to work, ride to work, ride to the doctor, uber, taxi, get to, no way to get, get there,
      shuttle, fare, route, gas money, gas card, car, bike, lift, lyft, commute

  # Reentry
  - types: [reentry_council, reentry_program]
    phrases: >-
      reentry, re entry, prison, jail, locked up, incarcerated, released, just got out, getting out,
      coming home, came home, felon, felony, ex con, ex offender, second chance, fresh start,
      start over, mentor, case manager, release, inmate, did time, served time, parolee,
      returning citizen, penitentiary, out of the pen, on my feet, gets out

  # Veterans
  - types: [veterans_service_office, va_benefits, veteran_housing, va_health, vet_center]
    phrases: >-
      veteran, vet, va, military, army, navy, marine, air force, national guard, soldier, sailor,
      airman, coast guard, served, enlisted, active duty, ets, civilian, separating
  - types: [veteran_housing, coordinated_entry]
    phrases: >-
      homeless vet, homeless veteran, vet housing, veteran housing, housing for veterans,
      housing for vets, va housing, veteran shelter, ssvf, hud vash, vash
  - types: [veterans_service_office, va_benefits]
    phrases: >-
      va claim, va disability, va benefits, veteran benefits, va pension, va rating, dd214, dd 214,
      vso, discharge papers, service connected, compensation, burn pit, agent orange, pact act
  - types: [va_benefits, legal_aid, veterans_service_office]
    prefer: [discharge]
    phrases: discharge, discharge upgrade, bad paper, other than honorable
  - types: [veteran_employment, career_center, veterans_service_office]
    phrases: gi bill, veteran jobs, jobs for veterans, jobs for vets, skillbridge
  - types: [va_health]
    phrases: va hospital, va clinic, va doctor, va medical care, va health
  - types: [vet_center, va_health, mental_health_clinic]
    phrases: >-
      combat, mst, military sexual trauma, veteran counseling, veteran ptsd, deployment, deployed,
      war, iraq, afghanistan, vietnam

  # Not sure where to start
  - types: [helpline]
    prefer: ['211']
    phrases: 211, 2 1 1, where to start, dont know what to do, helpline
