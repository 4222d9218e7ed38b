import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGoBack } from '../../hooks/useGoBack.js';
import { usePageStyle } from '../../hooks/usePageStyle.js';
import { REDUCED_MAX_FONT_SCALE, SPACE } from '../../lib/design/metrics.js';
import { layoutStyles, Row } from './Layout.js';
import { RoundButton } from './RoundButton.js';
import { Text } from './Text.js';

/** The header of a pushed screen. `children` are its round buttons. */
export function StackHeader({ title, subtitle, onBack, children }) {
  const { t } = useTranslation();
  const pageStyle = usePageStyle();
  const goBack = useGoBack();

  return (
    <Row style={[pageStyle, styles.header]}>
      <RoundButton icon="arrow-left" label={t('common.back')} onPress={onBack ?? goBack} />
      <View style={[layoutStyles.fill, styles.titles]}>
        <Text
          role="heading"
          variant="section"
          numberOfLines={2}
          maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
        >
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text
            variant="secondary"
            tone="muted"
            numberOfLines={1}
            maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
          >
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: SPACE.md },
  titles: { marginLeft: SPACE.xs },
});
