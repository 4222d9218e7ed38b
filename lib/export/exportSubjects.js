// A subject is the `{ collection, record }` that an export summarizes: a case or a profile.
import { sortCases } from '../cases/caseLists.js';
import { listRecords } from '../storage/selectors.js';

export function excludeSamples(records) {
  return records.filter((record) => !record.isSample);
}

export function listExportSubjects(state) {
  const cases = sortCases(excludeSamples(listRecords(state.cases)));
  const profiles = excludeSamples(listRecords(state.profiles));
  return [
    ...cases.map((record) => ({ collection: 'cases', record })),
    ...profiles.map((record) => ({ collection: 'profiles', record })),
  ];
}

export function getSubjectName({ collection, record }) {
  return collection === 'cases' ? record.title : record.name;
}
