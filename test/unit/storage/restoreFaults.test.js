import { createBackupBytes, restoreBytes } from '../../support/backups.js';
import { FAMILY_RECORDS } from '../../support/familyRecords.js';
import { launchProcess, seedProcess, testAtomicity } from '../../support/faultSweep.js';
import { buildCase, buildDocument, buildNote, buildReminder } from '../../support/records.js';

// The backup shares `case-1` and `note-1` with the device, lacks `case-2` and adds `case-3`.
const backupBytes = await createBackupBytes({
  cases: [buildCase(), buildCase({ id: 'case-3' })],
  documents: [buildDocument()],
  notes: [buildNote(), buildNote({ id: 'note-2' })],
  reminders: [buildReminder({ id: 'reminder-3', caseId: 'case-3', fireAt: '2027-05-01T08:00' })],
});

const restoreBackup = (appProcess) => restoreBytes(appProcess, backupBytes);

testAtomicity('restoring over existing records', {
  setUp: (device) => seedProcess(device, FAMILY_RECORDS),
  run: restoreBackup,
});

testAtomicity('restoring on a new device', { setUp: launchProcess, run: restoreBackup });
