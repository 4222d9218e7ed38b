import { FlatList, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { usePageStyle } from '../../hooks/usePageStyle.js';
import { SPACE } from '../../lib/design/metrics.js';
import { layoutStyles } from './Layout.js';
import { Screen } from './Screen.js';
import { ScreenFooter } from './ScreenFooter.js';

/** A virtualized list between a fixed `header` and `footer`. Other props go to `ListComponent`. */
export function ListScreen({ header, footer, ListComponent = FlatList, ...listProps }) {
  const pageStyle = usePageStyle();
  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" style={layoutStyles.fill}>
        {header}
        <ListComponent
          windowSize={7}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[pageStyle, styles.content]}
          {...listProps}
        />
        {footer && <ScreenFooter>{footer}</ScreenFooter>}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.sm, paddingTop: SPACE.xs, paddingBottom: SPACE.xxl },
});
