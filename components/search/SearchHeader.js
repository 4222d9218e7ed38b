import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGoBack } from '../../hooks/useGoBack.js';
import { usePageStyle } from '../../hooks/usePageStyle.js';
import { SPACE } from '../../lib/design/metrics.js';
import { layoutStyles, Row } from '../ui/Layout.js';
import { RoundButton } from '../ui/RoundButton.js';
import { SearchInput } from '../ui/SearchInput.js';

export function SearchHeader({ query, onChangeQuery }) {
  const { t } = useTranslation();
  const pageStyle = usePageStyle();
  const goBack = useGoBack();

  return (
    <Row style={[pageStyle, styles.header]}>
      <RoundButton icon="arrow-left" label={t('common.back')} onPress={goBack} />
      <View style={layoutStyles.fill}>
        <SearchInput
          autoFocus
          label={t('search.title')}
          value={query}
          onChangeText={onChangeQuery}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ header: { paddingVertical: SPACE.md } });
