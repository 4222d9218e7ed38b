import { screen } from '@testing-library/react-native';
import { buildCase, buildProfile } from '../../support/records.js';
import { renderApp } from '../../support/renderApp.js';
import { pressButton } from '../../support/userActions.js';

function renderN400Case(url, dob = null) {
  const cases = [buildCase({ formType: 'N-400', profileId: 'profile-1', filedDate: '2026-06-01' })];
  return renderApp({ url, records: { cases, profiles: [buildProfile({ dob })] } });
}

test('an N-400 case opens civics practice', async () => {
  await renderN400Case('/cases/case-1');

  await pressButton(/^Civics practice/);

  expect(screen.getByRole('button', { name: 'Start daily review' })).toBeOnTheScreen();
});

test('a case for another form has no link to civics practice', async () => {
  await renderApp({ url: '/cases/case-1', records: { cases: [buildCase()] } });

  expect(screen.queryByText('Civics practice')).toBeNull();
});

test('an N-400 that does not determine the test version has no link to civics practice', async () => {
  const cases = [
    buildCase({ formType: 'N-400' }),
    buildCase({ id: 'case-2', formType: 'N-400', createdAt: '2027-01-01T12:00:00.000Z' }),
  ];

  await renderApp({ url: '/cases/case-2', records: { cases } });

  expect(screen.queryByText('Civics practice')).toBeNull();
});

test('Prep leads a 68-year-old to the 65/20 switch', async () => {
  await renderN400Case('/prep', '1958-03-02');

  await pressButton(/^Age 65 or older/);

  expect(screen.getByRole('switch', { name: '65/20 questions only' })).not.toBeChecked();
});

test('Prep omits the 65/20 row for someone who filed a day before turning 65', async () => {
  await renderN400Case('/prep', '1961-06-02');

  expect(screen.queryByText('Age 65 or older?')).toBeNull();
});
