import { useIsFocused } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';
import omit from 'lodash/omit.js';
import { useEffect, useId, useState } from 'react';
import { View } from 'react-native';
import { usePageStyle } from '../../hooks/usePageStyle.js';
import { BORDER_WIDTH, REDUCED_MAX_FONT_SCALE, SPACE } from '../../lib/design/metrics.js';
import { useOverlayStore } from '../../providers/OverlayProvider.js';
import { Column } from './Layout.js';
import { MaxFontScaleContext } from './MaxFontScaleContext.js';

/** Keeps `height` in the overlay store while this screen is focused. */
function useRegisterFooterHeight(height) {
  const id = useId();
  const store = useOverlayStore();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    store.setState(({ footerHeightsById }) => ({
      footerHeightsById: { ...footerHeightsById, [id]: height },
    }));
    return () =>
      store.setState(({ footerHeightsById }) => ({
        footerHeightsById: omit(footerHeightsById, id),
      }));
  }, [height, id, isFocused, store]);
}

export function ScreenFooter({ onLayout, children }) {
  const styles = useStyles();
  const pageStyle = usePageStyle();
  const [height, setHeight] = useState(0);
  useRegisterFooterHeight(height);

  function handleLayout(event) {
    setHeight(event.nativeEvent.layout.height);
    onLayout?.(event);
  }

  return (
    <View style={styles.footer} onLayout={handleLayout}>
      <MaxFontScaleContext value={REDUCED_MAX_FONT_SCALE}>
        <Column style={pageStyle}>{children}</Column>
      </MaxFontScaleContext>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  footer: {
    paddingVertical: SPACE.md,
    borderTopWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
