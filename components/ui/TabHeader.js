import { StyleSheet, View } from 'react-native';
import { usePageStyle } from '../../hooks/usePageStyle.js';
import { MAX_HEADER_FONT_SCALE, SPACE } from '../../lib/design/metrics.js';
import { layoutStyles, Row } from './Layout.js';
import { Text } from './Text.js';

/** The header of a tab. `children` are its round buttons. */
export function TabHeader({ overline, title, children }) {
  const pageStyle = usePageStyle();
  return (
    <Row style={[pageStyle, styles.header]}>
      <View style={layoutStyles.fill}>
        {overline && (
          <Text variant="label" tone="muted" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
            {overline}
          </Text>
        )}
        <Text role="heading" variant="title" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {title}
        </Text>
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ header: { minHeight: 76, paddingVertical: SPACE.md } });
