import { useRouter } from 'expo-router';

/** Returns `goBack()`, which opens Home when a deep link left no previous screen. */
export function useGoBack() {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
