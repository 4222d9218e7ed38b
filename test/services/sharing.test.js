import { shareAsync } from 'expo-sharing';
import { sharing } from '../../services/sharing.js';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('the share sheet receives the MIME type by which Android chooses its targets', async () => {
  await sharing.shareFile('file:///cache/Passport.pdf', 'application/pdf');

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/Passport.pdf', {
    mimeType: 'application/pdf',
  });
});
