import xor from 'lodash/xor.js';
import { useTranslation } from 'react-i18next';
import { canAttachDocuments, SECTION_COLLECTIONS } from '../../lib/export/exportOptions.js';
import { FieldLayout } from '../forms/FieldLayout.js';
import { Banner } from '../ui/Banner.js';
import { ListGroup } from '../ui/ListGroup.js';
import { SwitchRow } from '../ui/SwitchRow.js';

export function ExportOptions({ options, onChange }) {
  const { t } = useTranslation();
  const { isMasked, attachesDocuments, collections } = options;
  const updateOptions = (values) => onChange({ ...options, ...values });

  return (
    <>
      <ListGroup>
        <SwitchRow
          title={t('export.mask.title')}
          subtitle={t('export.mask.hint')}
          value={isMasked}
          onChange={(value) => updateOptions({ isMasked: value })}
        />
        {canAttachDocuments(options) && (
          <SwitchRow
            title={t('export.attach.title')}
            subtitle={t('export.attach.hint')}
            value={attachesDocuments}
            onChange={(value) => updateOptions({ attachesDocuments: value })}
          />
        )}
      </ListGroup>
      {!isMasked && <Banner tone="warning" icon="eye" message={t('export.mask.warning')} />}
      <FieldLayout label={t('export.include')} hint={isMasked && t('export.mask.documentsHint')}>
        <ListGroup>
          {SECTION_COLLECTIONS.map((collection) => (
            <SwitchRow
              key={collection}
              title={t(`export.sections.${collection}`)}
              value={collections.includes(collection)}
              onChange={() => updateOptions({ collections: xor(collections, [collection]) })}
            />
          ))}
        </ListGroup>
      </FieldLayout>
    </>
  );
}
