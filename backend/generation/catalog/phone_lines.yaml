# Statewide and national lines. A step names one as its fallback_line, or writes {key} in its text.
nc_211:
  name: NC 211
  phone: "211"
  source_url: https://nc211.org/nc-211-celebrates-national-211-day/
crisis:
  name: 988 Suicide & Crisis Lifeline
  phone: "988"
  source_url: https://www.ncdhhs.gov/divisions/mental-health-developmental-disabilities-and-substance-use-services/crisis-services
warmline:
  name: NC Peer Warmline
  phone: 855-733-7762
  source_url: https://ncmedsoc.org/north-carolina-unveils-dashboard-on-peer-warmline-success-for-mental-health-awareness-month/
domestic_violence:
  name: National Domestic Violence Hotline
  phone: 800-799-7233
  source_url: https://ovc.ojp.gov/news/grantee-news/national-domestic-violence-hotline-answers-6-million-contacts
legal_aid:
  name: Legal Aid of North Carolina
  phone: 866-219-5262
  source_url: https://www.journalnow.com/business/mike-wells-yes-you-can-talk-to-a-lawyer-for/article_6649cc9d-1137-5546-8244-c842bec8b7a0.html
transition_services:
  name: NC Adult Correction Transition Services
  phone: 919-324-6054
  source_url: https://www.dac.nc.gov/divisions-and-sections/rehabilitation-and-reentry/transition-services
dmv:
  name: NC DMV
  phone: 919-715-7000
  source_url: https://www.ncdot.gov/dmv/license-id/license-suspension/Pages/moving-violations.aspx
social_security:
  name: Social Security
  phone: 800-772-1213
  source_url: https://lawhelpmn.org/self-help-library/fact-sheet/disabled-and-leaving-prison-starting-or-restarting-social-security
credit_report:
  name: Annual Credit Report
  phone: 877-322-8228
  source_url: https://clinicservice.com/protectinginformation
va_benefits:
  name: VA Benefits
  phone: 800-827-1000
  source_url: https://online.flippingbook.com/view/1005163/15
va_health:
  name: VA Health Care
  phone: 877-222-8387
  source_url: https://www.legion.org/veteranshealthcare/benefits
homeless_veterans:
  name: National Call Center for Homeless Veterans
  phone: 877-424-3838
  source_url: https://www.sacrd.org/directory/program/14836
