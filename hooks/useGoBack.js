import { useNavigation, useRouter } from 'expo-router';

/** Returns `goBack()`, which opens Home when a deep link left no previous screen. */
export function useGoBack() {
  const router = useRouter();
  const navigation = useNavigation();

  return () => {
    // A second tap would otherwise close the previous screen too.
    if (!navigation.isFocused()) {
      return;
    }
    if (navigation.canGoBack()) {
      navigation.goBack();
    } else {
      router.replace('/');
    }
  };
}
