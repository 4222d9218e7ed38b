import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { listAgendaEntries } from '../../../lib/agenda/agendaEntries.js';
import { buildCase, buildMilestone } from '../../support/records.js';
import { renderApp } from '../../support/renderApp.js';
import { pressControl } from '../../support/userActions.js';

jest.mock('../../../lib/agenda/agendaEntries.js', () => {
  const actualModule = jest.requireActual('../../../lib/agenda/agendaEntries.js');
  return { ...actualModule, listAgendaEntries: jest.fn(actualModule.listAgendaEntries) };
});

async function openCaseOverHome() {
  const milestones = [buildMilestone({ type: 'deadline', date: '2027-01-04', state: 'done' })];
  await renderApp({ records: { cases: [buildCase()], milestones } });
  await act(async () => router.navigate('/cases/case-1'));
}

test('an edit rebuilds only the agenda of its case while Home is hidden', async () => {
  await openCaseOverHome();
  listAgendaEntries.mockClear();

  await pressControl('checkbox', 'Done: Biometrics');

  const caseIds = listAgendaEntries.mock.calls.map(([, { caseId }]) => caseId);
  expect(new Set(caseIds)).toEqual(new Set(['case-1']));
});

test('Home shows an edit that was made while it was hidden', async () => {
  await openCaseOverHome();
  await pressControl('checkbox', 'Done: Biometrics');

  await act(async () => router.back());

  expect(screen.getByText('Overdue · 3 days ago')).toBeOnTheScreen();
});
