# Listed from most to least useful to someone starting over: the order is the usefulness rank.
# `icon` is a Material Design Icons name. `description` is shown for a listing without its own.
# `is_regional` lets a search offer this type from a nearby county when the user's county has none.

reentry_council:
  label: Reentry council
  icon: account-group-outline
  description: A local group that connects people home from prison or jail with housing, work and rides.
reentry_program:
  label: Reentry program
  icon: hand-heart-outline
  description: Helps people get back on their feet after prison or jail.
coordinated_entry:
  label: Homeless help line
  icon: phone-in-talk-outline
  description: The first call to make if you have no place to stay.
helpline:
  label: Help line
  icon: phone-outline
  description: A phone line that answers questions and points you to the right help.
crisis_line:
  label: Crisis line
  icon: lifebuoy
  description: Someone to talk to right away when you are in crisis or feel unsafe.
career_center:
  label: Career center
  icon: briefcase-search-outline
  description: Free help to find a job, write a resume and get training.
  is_regional: true
social_services:
  label: Social services
  icon: hand-coin-outline
  description: The county office where you apply for food benefits, Medicaid and other help.
legal_aid:
  label: Legal aid
  icon: scale-balance
  description: Free or low-cost legal help for people who qualify.
reentry_health:
  label: Health care after release
  icon: medical-bag
  description: Connects people leaving prison or jail with a doctor and medicine.
emergency_shelter:
  label: Emergency shelter
  icon: bed-outline
  description: A short-term place to sleep when you have nowhere to stay.
veterans_service_office:
  label: Veterans service office
  icon: shield-star-outline
  description: Free help for veterans and their families to apply for benefits.
veteran_housing:
  label: Veteran housing help
  icon: shield-home-outline
  description: Helps veterans who have no home or may lose theirs.
veteran_employment:
  label: Veteran job and school help
  icon: briefcase-account-outline
  description: Helps veterans find work or go back to school.
job_training:
  label: Job training
  icon: hammer-wrench
  description: Teaches job skills and helps you get ready for work.
transitional_housing:
  label: Transitional housing
  icon: home-clock-outline
  description: A place to live for a while as you work toward your own home.
recovery_housing:
  label: Recovery housing
  icon: home-heart
  description: A shared home, free of drugs and alcohol, for people in recovery.
homeless_services:
  label: Homeless services
  icon: hand-extended-outline
  description: Outreach and day-to-day help for people who have no home.
emergency_assistance:
  label: Emergency help
  icon: hand-heart
  description: May help with urgent needs like rent, power bills or clothes.
food_pantry:
  label: Food pantry
  icon: food-apple-outline
  description: Gives free food to people who need it.
community_health_center:
  label: Community health center
  icon: hospital-building
  description: A clinic that sees you with or without insurance, with fees based on income.
  is_regional: true
free_clinic:
  label: Free clinic or pharmacy
  icon: stethoscope
  description: Free or low-cost care or medicine for people with no insurance.
va_health:
  label: VA health care
  icon: hospital-box-outline
  description: A VA hospital or clinic for veterans.
  is_regional: true
vet_center:
  label: Vet Center
  icon: forum-outline
  description: Free, private counseling for veterans, service members and their families.
  is_regional: true
va_benefits:
  label: VA benefits
  icon: file-star-outline
  description: Help from the VA with benefits and claims.
public_transit:
  label: Public transit
  icon: bus
  description: Buses or vans for the public, though some rides must be booked ahead.
dmv_office:
  label: DMV office
  icon: card-account-details-outline
  description: Where you get a state ID card or a driver license.
  is_regional: true
substance_use_treatment:
  label: Drug and alcohol treatment
  icon: sprout-outline
  description: Treatment and counseling for drug or alcohol use.
  is_regional: true
opioid_treatment_program:
  label: Opioid treatment
  icon: pill
  description: Treats opioid use with medicine, such as methadone, and counseling.
  is_regional: true
mental_health_clinic:
  label: Mental health clinic
  icon: head-heart-outline
  description: Counseling and treatment for your mental health.
  is_regional: true
harm_reduction:
  label: Harm reduction
  icon: shield-plus-outline
  description: Supplies and advice that help prevent overdose and infection.
community_college:
  label: Community college
  icon: school-outline
  description: Classes to finish high school, learn a trade or earn a degree.
  is_regional: true
adult_literacy:
  label: Adult reading help
  icon: book-open-variant
  description: Tutors who help adults with reading, writing and other basic skills.
community_action_agency:
  label: Community action agency
  icon: handshake-outline
  description: Helps people with a low income reach their work and money goals.
vocational_rehabilitation:
  label: Job help with a disability
  icon: human-wheelchair
  description: Helps people with a disability train for, find and keep a job.
  is_regional: true
job_search:
  label: Job search
  icon: magnify
  description: Helps you look for open jobs.
financial_counseling:
  label: Money counseling
  icon: piggy-bank-outline
  description: Advice on budgets, debt, credit and housing costs.
  is_regional: true
housing_counseling:
  label: Housing counseling
  icon: home-search-outline
  description: Advice on renting, buying or keeping a home.
housing_authority:
  label: Housing authority
  icon: home-city-outline
  description: Runs public housing or rent vouchers, often with a waiting list.
health_department:
  label: Health department
  icon: needle
  description: The county office for shots, tests and other public health care.
legal_information:
  label: Legal information
  icon: book-information-variant
  description: Explains legal steps or helps you find a lawyer.
social_security_office:
  label: Social Security office
  icon: card-text-outline
  description: Where you replace a Social Security card or ask about SSI and disability benefits.
  is_regional: true
unemployment_insurance:
  label: Unemployment benefits
  icon: cash-clock
  description: Where you apply for payments after losing a job.
credit_union:
  label: Credit union
  icon: bank-outline
  description: A member-owned place to open an account, save and build credit.
  is_regional: true
register_of_deeds:
  label: Register of deeds
  icon: certificate-outline
  description: The county office for birth certificates and other records.
clerk_of_court:
  label: Clerk of court
  icon: gavel
  description: Keeps court records and takes court forms and payments.
probation_office:
  label: Probation and parole office
  icon: office-building-outline
  description: Where people on probation, parole or post-release supervision meet their officer.
cooperative_extension:
  label: Cooperative Extension
  icon: leaf
  description: County classes on food, money and everyday skills.
public_library:
  label: Public library
  icon: bookshelf
  description: Free books and, at most branches, computers and internet.
