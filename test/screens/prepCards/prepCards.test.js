import { screen } from '@testing-library/react-native';
import { buildCase, buildPrepCard } from '../../support/records.js';
import { renderApp } from '../../support/renderApp.js';
import { readStoredRecords } from '../../support/repository.js';
import { enterText, pressButton } from '../../support/userActions.js';

const CARD = buildPrepCard({ practisedCount: 2 });

function renderCards({ url = '/cases/case-1/prep-cards', ...records } = {}) {
  return renderApp({ url, records: { cases: [buildCase()], prepCards: [CARD], ...records } });
}

async function addCard(question) {
  await pressButton('Add card');
  await enterText('Question', question);
  await pressButton('Save');
}

test('a card is added to a case from the Prep tab', async () => {
  await renderCards({ url: '/prep', prepCards: [] });
  await pressButton(/Interview cards/);
  await pressButton(/Green card/);

  await addCard('When did you move?');

  expect(screen.getByRole('button', { name: 'Show answer: When did you move?' })).toBeOnTheScreen();
});

test('Case detail counts the practiced cards', async () => {
  await renderCards({ url: '/cases/case-1', prepCards: [CARD, buildPrepCard({ id: 'card-2' })] });

  expect(screen.getByRole('button', { name: /1 of 2 cards practiced/ })).toBeOnTheScreen();
});

test('an answer is hidden until it is revealed', async () => {
  await renderCards();
  expect(screen.queryByText(CARD.answer)).toBeNull();

  await pressButton(/^Show answer/);

  expect(screen.getByText(CARD.answer)).toBeOnTheScreen();
});

test('marking a card as practiced increments its count', async () => {
  await renderCards();

  await pressButton(/^Mark practiced/);

  expect(screen.getByText('Practiced 3 times')).toBeOnTheScreen();
});

test('a double tap counts as one practice', async () => {
  const services = await renderCards();

  await pressButton(/^Mark practiced/);
  await pressButton(/^Mark practiced/);

  expect(readStoredRecords(services, 'prepCards')).toMatchObject([{ practisedCount: 3 }]);
});

test('editing an answer keeps the count', async () => {
  const services = await renderCards();
  await pressButton(/^Edit card/);

  await enterText('Answer', 'In Dallas');
  await pressButton('Save');

  expect(readStoredRecords(services, 'prepCards')).toEqual([{ ...CARD, answer: 'In Dallas' }]);
});

test('a blank question is not saved', async () => {
  const services = await renderCards({ prepCards: [] });

  await addCard('  ');

  expect(screen.getByRole('alert')).toBeOnTheScreen();
  expect(readStoredRecords(services, 'prepCards')).toEqual([]);
});

test('deleting the only card returns to the empty list', async () => {
  await renderCards();
  await pressButton(/^Edit card/);

  await pressButton('Delete card');

  expect(screen.getByRole('heading', { name: 'No cards yet' })).toBeOnTheScreen();
});

test('Undo restores a deleted card with its count', async () => {
  const services = await renderCards();
  await pressButton(/^Edit card/);
  await pressButton('Delete card');

  await pressButton('Undo');

  expect(readStoredRecords(services, 'prepCards')).toEqual([CARD]);
});

test('a card added to a sample case is a sample', async () => {
  const services = await renderCards({ cases: [buildCase({ isSample: true })], prepCards: [] });

  await addCard('When did you move?');

  expect(readStoredRecords(services, 'prepCards')).toMatchObject([{ isSample: true }]);
});

test('deleting a case deletes its cards', async () => {
  const services = await renderCards({ url: '/cases/case-1' });
  await pressButton('Delete case');
  expect(screen.getByText(/also deletes 1 interview card/)).toBeOnTheScreen();

  await pressButton('Delete');

  expect(readStoredRecords(services, 'prepCards')).toEqual([]);
});
