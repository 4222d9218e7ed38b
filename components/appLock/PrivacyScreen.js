import { StyleSheet, View } from 'react-native';
import { Logo } from '../ui/Logo.js';
import { Screen } from '../ui/Screen.js';

/** What the app switcher shows while the lock is on. */
export function PrivacyScreen() {
  return (
    <Screen>
      <View style={styles.content}>
        <Logo />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
