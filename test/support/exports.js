import { basename } from 'node:path';
import { extractText } from 'unpdf';
import { createExportModel } from '../../lib/export/exportModel.js';
import { DEFAULT_EXPORT_OPTIONS } from '../../lib/export/exportOptions.js';
import { writeExportPdf } from '../../lib/export/exportPdf.js';
import { listExportSubjects } from '../../lib/export/exportSubjects.js';
import { i18n } from '../../lib/text/i18n.js';
import { seedRepository } from './repository.js';

/** Returns the model of the case or profile `subjectId`. `options` override the defaults. */
export function createModel(repository, { subjectId = 'case-1', ...options } = {}) {
  const state = repository.store.getState();
  return createExportModel(state, {
    subject: listExportSubjects(state).find(({ record }) => record.id === subjectId),
    options: { ...DEFAULT_EXPORT_OPTIONS, ...options },
    currentDateTime: '2027-01-07T10:00',
    t: i18n.t,
  });
}

export async function seedModel(records, options) {
  const { repository } = await seedRepository(records);
  return createModel(repository, options);
}

/** Takes the result of `seedRepository`, and returns `{ fileName, bytes, pageTexts }`. */
export async function exportPdf({ services, repository }, options) {
  const uri = await writeExportPdf(services, createModel(repository, options), i18n.t);
  const bytes = await services.files.readBytes(uri);
  // PDF.js detaches the buffer that it receives.
  const { text } = await extractText(bytes.slice());
  const pageTexts = text.map((pageText) => pageText.replace(/\s+/g, ' '));
  return { fileName: basename(uri), bytes, pageTexts };
}
