import { makeStyles } from '@rneui/themed';
import { Text as NativeText } from 'react-native';
import { TEXT_STYLES } from '../../lib/design/textStyles.js';
import { Text } from '../ui/Text.js';

/** Shows `excerpt` with its matches highlighted. Other props go to `Text`. */
export function ExcerptText({ excerpt, ...textProps }) {
  const styles = useStyles();
  return (
    <Text {...textProps}>
      {excerpt.map(({ text, isMatch }, index) =>
        isMatch ? (
          <NativeText key={index} style={styles.match}>
            {text}
          </NativeText>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  match: {
    color: colors.foreground.accent,
    backgroundColor: colors.tint.accent,
    fontWeight: TEXT_STYLES.strong.fontWeight,
  },
}));
