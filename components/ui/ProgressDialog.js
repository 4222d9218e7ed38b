import { makeStyles } from '@rneui/themed';
import noop from 'lodash/noop.js';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { CORNER_RADIUS, SPACE } from '../../lib/design/metrics.js';
import { useColors } from '../../providers/AppearanceProvider.js';
import { Backdrop } from './Backdrop.js';
import { layoutStyles, Row } from './Layout.js';
import { ModalPortal } from './ModalPortal.js';
import { ProgressBar } from './ProgressBar.js';
import { Text } from './Text.js';

/** Blocks the screen during work on page `pageNumber` of `pageCount`. It cannot be closed. */
export function ProgressDialog({ pageNumber, pageCount }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const hasSeveralPages = pageCount > 1;
  const label = hasSeveralPages
    ? t('documents.progress.page', { pageNumber, pageCount })
    : t('documents.progress.document');

  return (
    <ModalPortal onClose={noop}>
      <View style={styles.container}>
        <Backdrop onPress={noop} />
        <View role="dialog" aria-label={label} style={styles.dialog}>
          <Row gap="md">
            <ActivityIndicator aria-hidden color={colors.foreground.accent} />
            <Text variant="strong" aria-live="polite" style={layoutStyles.fill}>
              {label}
            </Text>
          </Row>
          {hasSeveralPages && <ProgressBar label={label} value={pageNumber - 1} max={pageCount} />}
        </View>
      </View>
    </ModalPortal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.xxl },
  dialog: {
    width: '100%',
    maxWidth: 420,
    gap: SPACE.lg,
    padding: SPACE.xl,
    borderRadius: CORNER_RADIUS.sheet,
    backgroundColor: colors.sheet,
  },
}));
