import { StyleSheet, View } from 'react-native';
import { usePageStyle } from '../../hooks/usePageStyle.js';
import { REDUCED_MAX_FONT_SCALE, SPACE } from '../../lib/design/metrics.js';
import { layoutStyles, Row } from './Layout.js';
import { MaxFontScaleContext } from './MaxFontScaleContext.js';
import { Text } from './Text.js';

/** The header of a tab. `children` are its round buttons. */
export function TabHeader({ overline, title, children }) {
  const pageStyle = usePageStyle();
  return (
    <MaxFontScaleContext value={REDUCED_MAX_FONT_SCALE}>
      <Row style={[pageStyle, styles.header]}>
        <View style={layoutStyles.fill}>
          {overline && (
            <Text variant="label" tone="muted">
              {overline}
            </Text>
          )}
          <Text role="heading" variant="title">
            {title}
          </Text>
        </View>
        {children}
      </Row>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({ header: { minHeight: 76, paddingVertical: SPACE.md } });
