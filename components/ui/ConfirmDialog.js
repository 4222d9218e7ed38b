import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CORNER_RADIUS, SPACE } from '../../lib/design/metrics.js';
import { Backdrop } from './Backdrop.js';
import { Button } from './Button.js';
import { Column } from './Layout.js';
import { ModalHeading } from './ModalHeading.js';
import { ModalPortal } from './ModalPortal.js';
import { Text } from './Text.js';

/** A question, open for as long as it is mounted. Either answer calls `onClose`. */
export function ConfirmDialog({
  title,
  message,
  confirmTitle,
  confirmVariant = 'danger',
  cancelTitle,
  onConfirm,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  function confirmAndClose() {
    onClose();
    onConfirm();
  }

  return (
    <ModalPortal onClose={onClose}>
      <View style={[styles.container, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <Backdrop onPress={onClose} />
        <View role="alertdialog" aria-label={title} style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.content}>
            <ModalHeading>{title}</ModalHeading>
            <Text tone="muted">{message}</Text>
            {children}
            <Column style={styles.buttons}>
              <Button variant={confirmVariant} title={confirmTitle} onPress={confirmAndClose} />
              <Button
                variant="secondary"
                title={cancelTitle ?? t('common.cancel')}
                onPress={onClose}
              />
            </Column>
          </ScrollView>
        </View>
      </View>
    </ModalPortal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xxl,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 420,
    marginVertical: SPACE.xxl,
    borderRadius: CORNER_RADIUS.sheet,
    backgroundColor: colors.sheet,
  },
  content: { gap: SPACE.md, padding: SPACE.xl },
  buttons: { marginTop: SPACE.xs },
}));
