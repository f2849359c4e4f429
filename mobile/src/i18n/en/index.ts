import assessment from './assessment.json';
import auth from './auth.json';
import common from './common.json';
import directory from './directory.json';
import planExport from './planExport.json';
import help from './help.json';
import home from './home.json';
import location from './location.json';
import map from './map.json';
import photos from './photos.json';
import plan from './plan.json';
import plans from './plans.json';
import reminders from './reminders.json';
import settings from './settings.json';
import step from './step.json';
import sync from './sync.json';
import today from './today.json';

export const en = {
  assessment,
  auth,
  common,
  directory,
  planExport,
  help,
  home,
  location,
  map,
  photos,
  plan,
  plans,
  reminders,
  settings,
  step,
  sync,
  today,
};
