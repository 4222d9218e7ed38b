import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { CORNER_RADIUS, MIN_TOUCH_SIZE, SPACE } from '../../lib/design/metrics.js';
import { Touchable } from '../ui/Touchable.js';

/** A draggable corner centered on the point `x`, `y`. `onDrag` receives each pan change event. */
export function CropHandle({ corner, x, y, isSelected, onSelect, onDrag }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const panGesture = Gesture.Pan().runOnJS(true).minDistance(1).onBegin(onSelect).onChange(onDrag);
  const positionStyle = { left: x - MIN_TOUCH_SIZE / 2, top: y - MIN_TOUCH_SIZE / 2 };

  return (
    <GestureDetector gesture={panGesture}>
      <View collapsable={false} style={[styles.handle, positionStyle]}>
        <Touchable
          role="radio"
          aria-label={t(`documents.crop.corners.${corner.id}`)}
          aria-checked={isSelected}
          style={styles.target}
          onPress={onSelect}
        >
          <View style={[styles.marker, isSelected && styles.selectedMarker]} />
        </Touchable>
      </View>
    </GestureDetector>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  handle: { position: 'absolute' },
  target: { alignItems: 'center', justifyContent: 'center' },
  marker: {
    width: SPACE.xxl,
    height: SPACE.xxl,
    borderWidth: SPACE.xs,
    borderColor: colors.foreground.accent,
    borderRadius: CORNER_RADIUS.pill,
    backgroundColor: colors.background,
  },
  selectedMarker: { backgroundColor: colors.foreground.accent },
}));
