import { useTranslation } from 'react-i18next';
import { useMaskText } from '../../hooks/identifiers/useMaskText.js';
import { useRecords } from '../../hooks/useRecords.js';
import { FilterChips } from '../ui/FilterChips.js';

/** Chooses one profile id, or null for all profiles. `useProfileFilter` holds the value. */
export function ProfileFilter({ profileId, onChange }) {
  const { t } = useTranslation();
  const maskText = useMaskText();
  const profileOptions = useRecords('profiles').map(({ id, name }) => ({
    value: id,
    label: maskText(name),
  }));

  if (profileOptions.length === 0) {
    return null;
  }
  return (
    <FilterChips
      label={t('profiles.filter.label')}
      options={[{ value: null, label: t('profiles.filter.all') }, ...profileOptions]}
      value={profileId}
      onChange={onChange}
    />
  );
}
