import { makeStyles } from '@rneui/themed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTransformPage } from '../../hooks/scans/useTransformPage.js';
import { useExclusiveTask } from '../../hooks/useExclusiveTask.js';
import { SPACE } from '../../lib/design/metrics.js';
import { CROP_CORNERS, FULL_CROP_RECT, moveCropCorner } from '../../lib/scans/cropRect.js';
import { Button } from '../ui/Button.js';
import { Row } from '../ui/Layout.js';
import { RoundButton } from '../ui/RoundButton.js';
import { Screen } from '../ui/Screen.js';
import { ScreenFooter } from '../ui/ScreenFooter.js';
import { StackHeader } from '../ui/StackHeader.js';
import { CropCanvas } from './CropCanvas.js';

const STEP_FRACTION = 0.025;
const DELTA_BY_DIRECTION = {
  left: { deltaX: -STEP_FRACTION },
  up: { deltaY: -STEP_FRACTION },
  down: { deltaY: STEP_FRACTION },
  right: { deltaX: STEP_FRACTION },
};

/** Crops `page` from its whole source image, so that an earlier crop can be widened again. */
export function CropStep({ draft, page, onDone }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const applyTransform = useTransformPage(draft, page);
  const { isRunning, runTask } = useExclusiveTask();
  const [cropRect, setCropRect] = useState(page.cropRect);
  const [selectedCorner, setSelectedCorner] = useState(CROP_CORNERS[0]);

  function moveCorner(corner, delta) {
    setCropRect((previousRect) => moveCropCorner(previousRect, corner, delta));
  }

  async function applyCrop() {
    await applyTransform({ rotation: page.rotation, cropRect });
    onDone();
  }

  return (
    <Screen>
      <StackHeader title={t('documents.crop.title')} subtitle={t('documents.crop.hint')}>
        <RoundButton
          icon="maximize"
          label={t('documents.crop.reset')}
          onPress={() => setCropRect(FULL_CROP_RECT)}
        />
      </StackHeader>
      <View style={styles.canvas}>
        <CropCanvas
          page={page}
          cropRect={cropRect}
          selectedCorner={selectedCorner}
          onSelectCorner={setSelectedCorner}
          onMoveCorner={moveCorner}
        />
      </View>
      <ScreenFooter>
        <Row gap="md" style={styles.arrows}>
          {Object.entries(DELTA_BY_DIRECTION).map(([direction, delta]) => (
            <RoundButton
              key={direction}
              icon={`chevron-${direction}`}
              label={t(`documents.crop.move.${direction}`)}
              onPress={() => moveCorner(selectedCorner, delta)}
            />
          ))}
        </Row>
        <Button
          title={t('documents.crop.apply')}
          isBusy={isRunning}
          onPress={() => runTask(applyCrop)}
        />
      </ScreenFooter>
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // The side padding keeps the handles clear of the system's back gesture.
  canvas: {
    flex: 1,
    paddingHorizontal: SPACE.max,
    paddingVertical: SPACE.xxl,
    backgroundColor: colors.fill,
  },
  arrows: { justifyContent: 'center' },
}));
