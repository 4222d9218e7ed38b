import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

const PAN_ACTIVATION_DISTANCE = 5;

function getItemKey(item) {
  return item.id;
}

/** The `ListComponent` of a `ListScreen` whose rows can be dragged. */
export function ReorderableItemList({ contentContainerStyle, ...listProps }) {
  // The default gesture also activates horizontally, where it competes with the iOS back swipe.
  const panGesture = useMemo(
    () => Gesture.Pan().activeOffsetY([-PAN_ACTIVATION_DISTANCE, PAN_ACTIVATION_DISTANCE]),
    [],
  );
  return (
    <ReorderableList
      keyExtractor={getItemKey}
      panGesture={panGesture}
      contentContainerStyle={[contentContainerStyle, styles.content]}
      {...listProps}
    />
  );
}

// A drag shifts rows by the measured height of a cell, which includes a margin but not a gap.
const styles = StyleSheet.create({ content: { gap: 0 } });
