import { AccessibilityInfo } from 'react-native';

export const screenReader = {
  focusElement: (element) => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
};
