/** Returns the form values of a new profile. Its relation is `self` until a real profile has that. */
export function getNewProfileValues(profiles) {
  const hasSelf = profiles.some(({ relation, isSample }) => relation === 'self' && !isSample);

  return {
    name: '',
    relation: hasSelf ? 'other' : 'self',
    dob: null,
    countryOfBirth: '',
    aNumber: '',
    notes: '',
  };
}
