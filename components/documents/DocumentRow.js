import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOwnerName } from '../../hooks/documents/useOwnerName.js';
import { useMaskText } from '../../hooks/identifiers/useMaskText.js';
import { useIsLargeText } from '../../hooks/useFontScale.js';
import { SPACE } from '../../lib/design/metrics.js';
import { joinDetails } from '../../lib/text/joinDetails.js';
import { SampleBadge } from '../sample/SampleBadge.js';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';
import { DocumentThumbnail } from './DocumentThumbnail.js';
import { ExpiryText } from './ExpiryText.js';

/** A pressable row with the thumbnail, name and owner of a document. */
export function DocumentRow({ documentRecord, trailingIcon, style, ...touchableProps }) {
  const { t } = useTranslation();
  const maskText = useMaskText();
  const ownerName = useOwnerName(documentRecord);
  const isLargeText = useIsLargeText();

  return (
    <Touchable style={[styles.row, style]} {...touchableProps}>
      {!isLargeText && (
        <DocumentThumbnail documentRecord={documentRecord} style={styles.thumbnail} />
      )}
      <View style={styles.details}>
        <Text variant="strong" numberOfLines={2}>
          {maskText(documentRecord.name)}
        </Text>
        <Text variant="secondary" tone="muted" numberOfLines={2}>
          {maskText(joinDetails([t(`documents.types.${documentRecord.type}`), ownerName]))}
        </Text>
        <ExpiryText documentRecord={documentRecord} />
        <SampleBadge record={documentRecord} />
      </View>
      {trailingIcon && <Icon name={trailingIcon} tone="muted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.sm },
  thumbnail: { width: 44, height: 55 },
  details: { flex: 1, alignItems: 'flex-start' },
});
