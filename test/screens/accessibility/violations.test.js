import { render } from '@testing-library/react-native';
import { Pressable, Switch, Text, TextInput, View } from 'react-native';
import { listAccessibilityViolations } from '../../support/accessibility.js';

test('a button is labeled by its text', () => {
  render(
    <Pressable role="button">
      <Text>Save</Text>
    </Pressable>,
  );

  expect(listAccessibilityViolations()).toEqual([]);
});

test.each([
  ['a pressable without a role', 'has no control role', () => <Pressable aria-label="Save" />],
  ['an input with only a placeholder', 'has no label', () => <TextInput placeholder="Name" />],
  ['a switch with only aria-label', 'has no label', () => <Switch aria-label="App lock" />],
  [
    'a button with only hidden text',
    'has no label',
    () => (
      <Pressable role="button">
        <Text aria-hidden>+</Text>
      </Pressable>
    ),
  ],
  [
    'a button with accessible={false}',
    'is not accessible',
    () => <Pressable accessible={false} role="button" aria-label="Save" />,
  ],
  [
    'a button inside an accessible view',
    'is nested in an accessible element',
    () => (
      <View accessible>
        <Pressable role="button" aria-label="Save" />
      </View>
    ),
  ],
  ['a blank screen', 'has no control', () => <View />],
])('%s is reported: %s', (description, expectedMessage, Example) => {
  render(<Example />);

  expect(listAccessibilityViolations()).toEqual([expect.stringContaining(expectedMessage)]);
});
