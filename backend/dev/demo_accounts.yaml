# One login for each role. Answers use the API's names. release_day_offset counts from the day on
# which the data is loaded. The last plan of an account is its active one.
- role: self
  plans:
    - release_day_offset: -7
      answers:
        subjectType: self
        transitionType: incarceration
        county: Wake
        needs: [housing, employment, transportation]
        hasHousing: "no"
        takesMedication: "yes"
        hasChildren: "no"
        isVeteran: false
        idDocuments: [birth_certificate]
        supervisionType: post_release
        transportMode: bus
        phoneAccess: own
        budgetLevel: low

- role: veteran
  plans:
    - release_day_offset: 120
      answers:
        subjectType: self
        transitionType: military
        county: Onslow
        needs: [employment, education, health]
        hasHousing: "yes"
        takesMedication: "no"
        hasChildren: "no"
        idDocuments: [birth_certificate, social_security_card, drivers_license]
        transportMode: car
        phoneAccess: own
        budgetLevel: moderate

- role: supporter
  county: Guilford
  plans:
    - subject_label: My son
      release_day_offset: 21
      answers:
        subjectType: loved_one
        transitionType: incarceration
        county: Guilford
        needs: [employment, education]
        hasHousing: "yes"
        hasChildren: "no"
        isVeteran: false
        idDocuments: []
        transportMode: rides
        phoneAccess: shared
        budgetLevel: low

- role: professional
  county: Cumberland
  plans:
    - subject_label: A.B.
      release_day_offset: 60
      answers:
        subjectType: client
        transitionType: incarceration
        county: Robeson
        needs: [recovery, housing, legal]
        takesMedication: "yes"
        hasChildren: "yes"
        idDocuments: [birth_certificate]
        transportMode: none
        phoneAccess: none
        budgetLevel: none
    - subject_label: D.K.
      release_day_offset: -400
      answers:
        subjectType: client
        transitionType: incarceration
        county: Tyrrell
        needs: [legal, financial, employment]
        hasHousing: "yes"
        idDocuments: [birth_certificate, social_security_card, state_id]
        supervisionType: none
        transportMode: car
        phoneAccess: own
        budgetLevel: moderate
    - subject_label: M.T.
      release_day_offset: -20
      answers:
        subjectType: client
        transitionType: incarceration
        county: Cumberland
        needs: [housing, health]
        hasHousing: "no"
        takesMedication: "yes"
        isVeteran: true
        idDocuments: [state_id, dd214]
        supervisionType: post_release
        transportMode: bus
        phoneAccess: own
        budgetLevel: none
