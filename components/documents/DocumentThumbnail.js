import { makeStyles } from '@rneui/themed';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { BORDER_WIDTH, CORNER_RADIUS } from '../../lib/design/metrics.js';
import { useServices } from '../../providers/ServicesContext.js';
import { Icon } from '../ui/Icon.js';

/** The first page of an image document, or an icon for a PDF. `style` sets the size. */
export function DocumentThumbnail({ documentRecord, style }) {
  const styles = useStyles();
  const { files } = useServices();
  const { thumbnailPath } = documentRecord;

  // A disk cache would keep a copy of the image after the document is deleted.
  return (
    <View style={[styles.frame, style]}>
      {thumbnailPath ? (
        <Image
          source={{ uri: files.getUri(thumbnailPath) }}
          cachePolicy="memory"
          contentPosition="top"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="file-text" size="large" tone="accent" />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    borderRadius: CORNER_RADIUS.small,
    backgroundColor: colors.fill,
  },
}));
