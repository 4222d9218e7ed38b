import { Platform, TextInput, View } from 'react-native';

function FakePicker({ value, onChange }) {
  return <TextInput aria-label="Picker value" value={value} onChangeText={onChange} />;
}

export const fakeDateTimePicker = { isDialog: Platform.OS === 'android', Picker: FakePicker };

export function FakePdfView(props) {
  return <View accessible aria-label="PDF" {...props} />;
}
