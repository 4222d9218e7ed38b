// The preview and the PDF both render the model's `blocks`. A block has a `type` (caption, title,
// field, heading or row) and a `text`, and may have a `label`, `details` and a `status`. The row of
// a document whose pages are appended to the PDF also has that record as its `attachment`.
import mapValues from 'lodash/mapValues.js';
import { splitDateTime } from '../dates/calendarDates.js';
import { formatCalendarDate } from '../dates/dateText.js';
import { maskText } from '../identifiers/masking.js';
import { getMaskOptions } from '../identifiers/maskOptions.js';
import { listRecords } from '../storage/selectors.js';
import { joinDetails } from '../text/joinDetails.js';
import { getSubjectName } from './exportSubjects.js';
import { listCaseBlocks, listProfileBlocks } from './subjectBlocks.js';

/**
 * Sets the `status` by which a reader finds each attachment in the page footers. A document that
 * has several rows has one number.
 */
function numberAttachments(blocks, t) {
  const numberByDocumentId = new Map();
  return blocks.map((block) => {
    if (block.attachment === undefined) {
      return block;
    }
    const number = numberByDocumentId.get(block.attachment.id) ?? numberByDocumentId.size + 1;
    numberByDocumentId.set(block.attachment.id, number);
    return { ...block, status: t('export.rows.attachment', { number }) };
  });
}

/** Masks every string of every block, so that a new field or section cannot bypass masking. */
function maskModel({ title, blocks }, maskOptions) {
  const maskValue = (value) => (typeof value === 'string' ? maskText(value, maskOptions) : value);
  return { title: maskValue(title), blocks: blocks.map((block) => mapValues(block, maskValue)) };
}

/** Returns `{ title, blocks }`. `subject` is an element of `listExportSubjects(state)`. */
export function createExportModel(state, { subject, options, currentDateTime, t }) {
  const { collection, record } = subject;
  const today = splitDateTime(currentDateTime).date;
  const documentById = new Map(
    listRecords(state.documents).map((documentRecord) => [documentRecord.id, documentRecord]),
  );
  const listSubjectBlocks = collection === 'cases' ? listCaseBlocks : listProfileBlocks;
  const introduction = joinDetails([
    t('export.prepared', { date: formatCalendarDate(today) }),
    t(options.isMasked ? 'export.masked' : 'export.unmasked'),
  ]);
  const blocks = [
    { type: 'caption', text: introduction },
    ...listSubjectBlocks(state, record, { options, documentById, currentDateTime, today, t }),
    { type: 'caption', text: t('export.disclaimer') },
  ];
  const model = {
    title: `${t(`export.titles.${collection}`)} - ${getSubjectName(subject)}`,
    blocks: numberAttachments(blocks, t),
  };
  return options.isMasked ? maskModel(model, getMaskOptions(state)) : model;
}
