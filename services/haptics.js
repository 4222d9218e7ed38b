import { selectionAsync } from 'expo-haptics';

export const haptics = {
  playSelectionFeedback: () => selectionAsync(),
};
