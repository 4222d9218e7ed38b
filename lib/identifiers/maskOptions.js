import isEqual from 'lodash/isEqual.js';
import { listRecords } from '../storage/selectors.js';
import { listStoredNumbers } from './storedNumberRules.js';

/** Returns the options of `maskText` that cover every profile and case of `state`. */
export function getMaskOptions(state) {
  const profiles = listRecords(state.profiles);
  return {
    birthDates: profiles.map(({ dob }) => dob).filter(Boolean),
    storedNumbers: listStoredNumbers(listRecords(state.cases), profiles),
  };
}

/**
 * Returns a store selector of `getMaskOptions`. Its result keeps its identity until a number or a
 * date of birth changes, although every edit replaces a case record.
 */
export function createMaskOptionsSelector() {
  let cache = {};
  return ({ cases, profiles }) => {
    if (cases !== cache.cases || profiles !== cache.profiles) {
      const options = getMaskOptions({ cases, profiles });
      cache = {
        cases,
        profiles,
        options: isEqual(options, cache.options) ? cache.options : options,
      };
    }
    return cache.options;
  };
}
