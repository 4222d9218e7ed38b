import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { SPACE } from '../../lib/design/metrics.js';
import { Button } from './Button.js';
import { Card } from './Card.js';

/** A pressable card that reveals a delete button when swiped left. */
export function SwipeableCard({ deleteLabel, onPress, onDelete, children }) {
  const { t } = useTranslation();
  const swipeableRef = useRef(null);
  const [isSwiped, setIsSwiped] = useState(false);

  // The end of a swipe also arrives as a press.
  function handlePress() {
    if (!isSwiped) {
      onPress();
    }
  }

  function handleDelete() {
    swipeableRef.current.close();
    onDelete();
  }

  const renderDeleteButton = () => (
    <View aria-hidden={!isSwiped} style={styles.actions}>
      <Button
        variant="danger"
        icon="trash-2"
        title={t('common.delete')}
        label={deleteLabel}
        onPress={handleDelete}
      />
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeleteButton}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
    >
      <Card
        accessibilityActions={[{ name: 'delete', label: deleteLabel }]}
        onAccessibilityAction={onDelete}
        onPress={handlePress}
      >
        {children}
      </Card>
    </Swipeable>
  );
}

const styles = StyleSheet.create({ actions: { justifyContent: 'center', paddingLeft: SPACE.sm } });
