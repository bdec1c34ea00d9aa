// Model-written translation. Subjects other than languages keep the English names that school
// reports print, so that Mathematics and Mathematical Literacy cannot be confused.
import type {en} from '../en';
import account from './account.json';
import admission from './admission.json';
import advisor from './advisor.json';
import aps from './aps.json';
import assessment from './assessment.json';
import careers from './careers.json';
import catalogue from './catalogue.json';
import common from './common.json';
import compare from './compare.json';
import courses from './courses.json';
import dates from './dates.json';
import editor from './editor.json';
import errors from './errors.json';
import explore from './explore.json';
import funding from './funding.json';
import guides from './guides.json';
import home from './home.json';
import onboarding from './onboarding.json';
import reflection from './reflection.json';
import saved from './saved.json';
import search from './search.json';
import settings from './settings.json';
import subjectChoice from './subjectChoice.json';
import subjects from './subjects.json';
import tracker from './tracker.json';

export const xh: typeof en = {
  account,
  admission,
  advisor,
  aps,
  assessment,
  careers,
  catalogue,
  common,
  compare,
  courses,
  dates,
  editor,
  errors,
  explore,
  funding,
  guides,
  home,
  onboarding,
  reflection,
  saved,
  search,
  settings,
  subjectChoice,
  subjects,
  tracker,
};
