import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { createInstance } from 'i18next';
import { extractText } from 'unpdf';
import { createExportModel } from '../../lib/export/exportModel.js';
import { DEFAULT_EXPORT_OPTIONS } from '../../lib/export/exportOptions.js';
import { writeExportPdf } from '../../lib/export/exportPdf.js';
import { listExportSubjects } from '../../lib/export/exportSubjects.js';
import { seedRepository } from './repository.js';

// Node cannot import locales/en.js, whose JSON imports have no attributes.
const translationEntries = readdirSync('locales/en').map((fileName) => [
  basename(fileName, '.json'),
  JSON.parse(readFileSync(`locales/en/${fileName}`, 'utf8')),
]);
const i18n = createInstance();
i18n.init({
  lng: 'en',
  resources: { en: { translation: Object.fromEntries(translationEntries) } },
  initAsync: false,
  interpolation: { escapeValue: false },
});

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
