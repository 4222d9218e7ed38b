import { useTranslation } from 'react-i18next';
import { useOpenSystemSettings } from '../../hooks/useOpenSystemSettings.js';
import { Banner } from '../ui/Banner.js';
import { ListGroup } from '../ui/ListGroup.js';
import { ListRow } from '../ui/ListRow.js';
import { Sheet } from '../ui/Sheet.js';

const ICON_BY_SOURCE = { camera: 'camera', photos: 'image', file: 'file' };

/** Chooses where pages come from. It stays open after `onSelect(source)`. */
export function SourceSheet({ title, isCameraDenied, onSelect, onClose }) {
  const { t } = useTranslation();
  const openSystemSettings = useOpenSystemSettings();
  const sources = isCameraDenied ? ['photos', 'file'] : ['camera', 'photos', 'file'];
  const settingsAction = {
    title: t('common.openSystemSettings'),
    onPress: openSystemSettings,
  };

  return (
    <Sheet title={title} onClose={onClose}>
      {isCameraDenied && (
        <Banner
          tone="warning"
          icon="camera-off"
          title={t('documents.cameraDenied.title')}
          message={t('documents.cameraDenied.message')}
          action={settingsAction}
        />
      )}
      <ListGroup>
        {sources.map((source) => (
          <ListRow
            key={source}
            aria-label={t(`documents.sources.${source}`)}
            accessibilityHint={t(`documents.sourceHints.${source}`)}
            icon={ICON_BY_SOURCE[source]}
            title={t(`documents.sources.${source}`)}
            subtitle={t(`documents.sourceHints.${source}`)}
            onPress={() => onSelect(source)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
