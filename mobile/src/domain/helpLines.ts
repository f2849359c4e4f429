export interface HelpLine {
  /** The key of the line's text under `help:lines`. */
  key: 'emergency' | 'crisis' | 'veterans' | 'nc211' | 'warmline' | 'domesticViolence';
  phone: string;
  textNumber?: string;
}

/** The same lines for every user, so that a shared list reveals nothing about its owner. */
export const HELP_LINES: readonly HelpLine[] = [
  { key: 'emergency', phone: '911' },
  // https://www.ncdhhs.gov/divisions/mental-health-developmental-disabilities-and-substance-use-services/crisis-services
  { key: 'crisis', phone: '988', textNumber: '988' },
  // https://www.va.gov/illiana-health-care/programs/comprehensive-treatment-prevention-access-to-care-compact-act/
  { key: 'veterans', phone: '988', textNumber: '838255' },
  // https://nc211.org/nc-211-celebrates-national-211-day/
  { key: 'nc211', phone: '211' },
  // https://ncmedsoc.org/north-carolina-unveils-dashboard-on-peer-warmline-success-for-mental-health-awareness-month/
  { key: 'warmline', phone: '855-733-7762' },
  // https://ovc.ojp.gov/news/grantee-news/national-domestic-violence-hotline-answers-6-million-contacts
  { key: 'domesticViolence', phone: '800-799-7233' },
];
