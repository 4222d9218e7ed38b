import { useFocusEffect } from 'expo-router';
import { useState } from 'react';
import { useGoBack } from '../../hooks/useGoBack.js';
import { Screen } from '../ui/Screen.js';
import { MissingRouteScreen } from './MissingRouteScreen.js';

function ClosingScreen() {
  const goBack = useGoBack();
  useFocusEffect(goBack);
  return <Screen />;
}

/**
 * Renders `children` only while `record` exists. The route closes when its record is deleted, and
 * shows a message when a link names a record that does not exist.
 */
export function RecordGuard({ record, children }) {
  const [existedAtMount] = useState(record !== undefined);
  if (record !== undefined) {
    return children;
  }
  return existedAtMount ? <ClosingScreen /> : <MissingRouteScreen />;
}
