import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { useImageAspectRatio } from '../../hooks/useImageAspectRatio.js';
import { useLayoutSize } from '../../hooks/useLayoutSize.js';
import { BORDER_WIDTH } from '../../lib/design/metrics.js';
import { CROP_CORNERS } from '../../lib/scans/cropRect.js';
import { StoredImage } from '../documents/StoredImage.js';
import { CropHandle } from './CropHandle.js';

/** Dims the image outside `cropRect`, which it draws as the inner edge of four wide borders. */
function CropMask({ cropRect, size }) {
  const styles = useStyles();
  const borderStyle = {
    borderLeftWidth: cropRect.left * size.width,
    borderTopWidth: cropRect.top * size.height,
    borderRightWidth: (1 - cropRect.right) * size.width,
    borderBottomWidth: (1 - cropRect.bottom) * size.height,
  };
  return (
    <View style={[styles.mask, size, borderStyle]}>
      <View style={styles.outline} />
    </View>
  );
}

/** The rotated source image of `page`, under `cropRect` and its four handles. */
export function CropCanvas({ page, cropRect, selectedCorner, onSelectCorner, onMoveCorner }) {
  const styles = useStyles();
  const [containerSize, handleLayout] = useLayoutSize();
  const [sourceAspectRatio, handleLoad] = useImageAspectRatio();
  const isQuarterTurn = page.rotation % 180 !== 0;
  const size = fitContainer(
    isQuarterTurn ? 1 / sourceAspectRatio : sourceAspectRatio,
    containerSize,
  );
  const sourceSize = isQuarterTurn ? { width: size.height, height: size.width } : size;
  const rotationStyle = { transform: [{ rotate: `${page.rotation}deg` }] };

  return (
    <View style={[styles.centered, styles.container]} onLayout={handleLayout}>
      <View style={[styles.centered, size]}>
        <View style={[sourceSize, rotationStyle]}>
          <StoredImage
            path={page.sourcePath}
            contentFit="contain"
            style={sourceSize}
            onLoad={handleLoad}
          />
        </View>
        <CropMask cropRect={cropRect} size={size} />
        {CROP_CORNERS.map((corner) => (
          <CropHandle
            key={corner.id}
            corner={corner}
            x={cropRect[corner.xEdge] * size.width}
            y={cropRect[corner.yEdge] * size.height}
            isSelected={corner === selectedCorner}
            onSelect={() => onSelectCorner(corner)}
            onDrag={({ changeX, changeY }) =>
              onMoveCorner(corner, { deltaX: changeX / size.width, deltaY: changeY / size.height })
            }
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  container: { flex: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  mask: { position: 'absolute', top: 0, left: 0, borderColor: colors.backdrop },
  outline: { flex: 1, borderWidth: 2 * BORDER_WIDTH, borderColor: colors.foreground.accent },
}));
