import { screen } from '@testing-library/react-native';
import { buildCase, buildProfile } from '../../support/records.js';
import { renderApp } from '../../support/renderApp.js';
import { pressButton, pressControl } from '../../support/userActions.js';

const records = {
  profiles: [buildProfile()],
  cases: [
    buildCase({ title: 'Filed case', profileId: 'profile-1' }),
    buildCase({ id: 'case-2', title: 'Draft case', status: 'draft' }),
    buildCase({ id: 'case-3', title: 'Approved case', status: 'approved' }),
  ],
};

function listShownTitles() {
  return screen.queryAllByText(/^\w+ case$/).map((element) => element.props.children);
}

test.each([
  ['Open', ['Filed case', 'Draft case']],
  ['Finished', ['Approved case']],
  ['Ana Silva', ['Filed case']],
])('the filter "%s" shows only its cases', async (name, expectedTitles) => {
  await renderApp({ url: '/cases', records });

  await pressControl('radio', name);

  expect(listShownTitles()).toEqual(expectedTitles);
});

test('filters that together match no case can be cleared', async () => {
  await renderApp({ url: '/cases', records });
  await pressControl('radio', 'Finished');
  await pressControl('radio', 'Ana Silva');

  await pressButton('Show all cases');

  expect(listShownTitles()).toHaveLength(3);
});

test('the filter row has an accessibilityLabel, since a ScrollView ignores aria-label', async () => {
  await renderApp({ url: '/cases', records });

  expect(screen.getByLabelText('Filter by status')).toHaveProp(
    'accessibilityLabel',
    'Filter by status',
  );
});
