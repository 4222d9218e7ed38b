import { makeStyles } from '@rneui/themed';
import { StyleSheet, View } from 'react-native';
import { BORDER_WIDTH, CORNER_RADIUS, SPACE } from '../../lib/design/metrics.js';
import { Icon } from '../ui/Icon.js';
import { StoredImage } from './StoredImage.js';

/** The first page of a scan, or an icon above `children` for a PDF. `style` sets the size. */
export function DocumentThumbnail({ documentRecord, style, children }) {
  const styles = useStyles();
  const { thumbnailPath } = documentRecord;

  // The image covers the icon, which is therefore also the fallback for a missing thumbnail.
  return (
    <View style={[styles.frame, style]}>
      <Icon name="file-text" size="large" tone="accent" />
      {children}
      {thumbnailPath && (
        <StoredImage path={thumbnailPath} contentFit="contain" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    overflow: 'hidden',
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    borderRadius: CORNER_RADIUS.small,
    backgroundColor: colors.fill,
  },
}));
