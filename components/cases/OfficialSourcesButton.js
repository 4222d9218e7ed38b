import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import officialLinks from '../../assets/data/official-links.json';
import { useOpenUrl } from '../../hooks/useOpenUrl.js';
import { findForm } from '../../lib/cases/forms.js';
import { ActionSheet } from '../ui/ActionSheet.js';
import { Button } from '../ui/Button.js';
import { Text } from '../ui/Text.js';

export function OfficialSourcesButton({ formType, style }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const [isOpen, setIsOpen] = useState(false);
  const form = findForm(formType);
  const formLinks = form
    ? [{ title: t('officialSources.form', { number: form.number }), url: form.url }]
    : [];
  const generalLinks = Object.entries(officialLinks).map(([id, url]) => ({
    title: t(`officialSources.links.${id}`),
    url,
  }));
  const actions = [...formLinks, ...generalLinks].map(({ title, url }) => ({
    role: 'link',
    title,
    subtitle: new URL(url).hostname,
    trailingIcon: 'external-link',
    onPress: () => openUrl(url),
  }));

  return (
    <>
      <Button
        variant="secondary"
        icon="external-link"
        title={t('officialSources.title')}
        style={style}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title={t('officialSources.title')}
          actions={actions}
          onClose={() => setIsOpen(false)}
        >
          <Text tone="muted">{t('officialSources.message')}</Text>
        </ActionSheet>
      )}
    </>
  );
}
