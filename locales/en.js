import agendaStrings from './en/agenda.json';
import appLockStrings from './en/appLock.json';
import backupStrings from './en/backup.json';
import calculatorStrings from './en/calculator.json';
import calendarStrings from './en/calendar.json';
import casesStrings from './en/cases.json';
import checklistsStrings from './en/checklists.json';
import civicsStrings from './en/civics.json';
import commonStrings from './en/common.json';
import countsStrings from './en/counts.json';
import datesStrings from './en/dates.json';
import disclaimerStrings from './en/disclaimer.json';
import documentsStrings from './en/documents.json';
import errorsStrings from './en/errors.json';
import exportStrings from './en/export.json';
import formsStrings from './en/forms.json';
import homeStrings from './en/home.json';
import identifiersStrings from './en/identifiers.json';
import launchStrings from './en/launch.json';
import milestonesStrings from './en/milestones.json';
import navigationStrings from './en/navigation.json';
import notesStrings from './en/notes.json';
import officialSourcesStrings from './en/officialSources.json';
import premiumStrings from './en/premium.json';
import prepStrings from './en/prep.json';
import prepCardsStrings from './en/prepCards.json';
import profilesStrings from './en/profiles.json';
import remindersStrings from './en/reminders.json';
import rulesFeedStrings from './en/rulesFeed.json';
import sampleStrings from './en/sample.json';
import searchStrings from './en/search.json';
import settingsStrings from './en/settings.json';
import storageStrings from './en/storage.json';
import templatesStrings from './en/templates.json';
import validationStrings from './en/validation.json';

export default {
  agenda: agendaStrings,
  appLock: appLockStrings,
  backup: backupStrings,
  calculator: calculatorStrings,
  calendar: calendarStrings,
  cases: casesStrings,
  checklists: checklistsStrings,
  civics: civicsStrings,
  common: commonStrings,
  counts: countsStrings,
  dates: datesStrings,
  disclaimer: disclaimerStrings,
  documents: documentsStrings,
  errors: errorsStrings,
  export: exportStrings,
  forms: formsStrings,
  home: homeStrings,
  identifiers: identifiersStrings,
  launch: launchStrings,
  milestones: milestonesStrings,
  navigation: navigationStrings,
  notes: notesStrings,
  officialSources: officialSourcesStrings,
  premium: premiumStrings,
  prep: prepStrings,
  prepCards: prepCardsStrings,
  profiles: profilesStrings,
  reminders: remindersStrings,
  rulesFeed: rulesFeedStrings,
  sample: sampleStrings,
  search: searchStrings,
  settings: settingsStrings,
  storage: storageStrings,
  templates: templatesStrings,
  validation: validationStrings,
};
