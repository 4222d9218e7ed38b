import { createBackup } from '../../lib/backup/createBackup.js';
import { restoreBackup } from '../../lib/backup/restoreBackup.js';
import { readStoredCode } from '../../lib/backup/storedRecoveryCode.js';
import { buildDocument } from './records.js';
import { seedRepository } from './repository.js';

export const RECOVERY_CODE = '7FCQ1KHA9K01JVRT919MFJVW9VXKWQT3';
export const OTHER_RECOVERY_CODE = '5612NPT5WYFR1PPF82JHPEVT2R02CR69';

/** Returns the bytes of a backup of `device`, which is a result of `seedRepository`. */
export async function backUpDevice({ services, repository }) {
  const { uri } = await createBackup(services, repository, { recoveryCode: RECOVERY_CODE });
  return services.files.readBytes(uri);
}

/** Returns the bytes of a backup of another device that holds `recordsByCollection`. */
export async function createBackupBytes(recordsByCollection) {
  return backUpDevice(await seedRepository(recordsByCollection));
}

export function restoreBytes({ services, repository }, bytes, options) {
  const uri = services.files.writeLibraryCacheFile(bytes);
  return restoreBackup(services, repository, { uri, recoveryCode: RECOVERY_CODE, ...options });
}

/** Returns everything that `device` has stored, for comparison with a later result. */
export async function captureStorage({ services }) {
  return {
    values: new Map(services.keyValueStorage.valueByKey),
    paths: await services.files.listPaths(),
    storedCode: await readStoredCode(services),
  };
}

/** Returns a device with one PDF document whose file holds `bytes`. */
export async function seedLargeDocument(bytes) {
  const documentRecord = buildDocument({ caseId: null, sizeBytes: bytes.length });
  const device = await seedRepository({ documents: [documentRecord] });
  await device.services.files.deleteFile(documentRecord.filePath);
  await device.services.files.writeFile(documentRecord.filePath, bytes);
  return device;
}

export async function restoreOnNewDevice(bytes, existingRecords) {
  const device = await seedRepository(existingRecords);
  await restoreBytes(device, bytes);
  return device;
}
