import { array, constantFrom, nat, record } from 'fast-check';
import { deleteCase, saveCase } from '../../lib/cases/caseOperations.js';
import {
  addChecklistItems,
  deleteChecklistItems,
  toggleChecklistItem,
  updateChecklistItem,
} from '../../lib/checklists/checklistOperations.js';
import { deleteDocument, saveDocument } from '../../lib/documents/documentOperations.js';
import { deleteMilestone, saveMilestone } from '../../lib/milestones/milestoneOperations.js';
import { deleteNote, saveNote } from '../../lib/notes/noteOperations.js';
import { deleteProfile, saveProfile } from '../../lib/profiles/profileOperations.js';
import { deleteReminder, saveReminder } from '../../lib/reminders/reminderOperations.js';
import { listRecords } from '../../lib/storage/selectors.js';
import {
  buildCase,
  buildDocument,
  buildMilestone,
  buildNote,
  buildProfile,
  buildReminder,
} from './records.js';

const DATES = [null, '2027-02-10', '2027-06-30'];
const REMINDER_FIELDS = { notificationOffsetDays: [7] };

const toCreation = (values) => ({ id: values.id, caseId: values.caseId, values });
const toUpdate = ({ id, caseId }, values) => ({ id, caseId, values });

// A step takes an existing record of its collection, and returns `[operation, input]`.
const STEPS_BY_COLLECTION = {
  settings: {
    addProfile: (_, { id }) => [saveProfile, toCreation(buildProfile({ id }))],
    addCase: (_, { id, pickId }) => [
      saveCase,
      toCreation(buildCase({ id, profileId: pickId('profiles') })),
    ],
  },
  profiles: { deleteProfile: (profile) => [deleteProfile, profile] },
  cases: {
    deleteCase: ({ id }, { flag }) => [deleteCase, { id, keepsSharedDocuments: flag }],
    addItem: ({ id: caseId }) => [addChecklistItems, { caseId, texts: ['Photos'] }],
    addNote: ({ id: caseId }, { id }) => [saveNote, toCreation(buildNote({ id, caseId }))],
    addMilestone: ({ id: caseId }, { id }) => [
      saveMilestone,
      toCreation(buildMilestone({ id, caseId })),
    ],
    addReminder: ({ id: caseId }, { id }) => [
      saveReminder,
      toCreation(buildReminder({ id, caseId })),
    ],
    async addDocument({ id: caseId }, { id, files }) {
      const filePath = `documents/${id}.pdf`;
      await files.writeFile(filePath, '%PDF-');
      return [saveDocument, toCreation(buildDocument({ id, caseId, filePath }))];
    },
  },
  milestones: {
    deleteMilestone: (milestone) => [deleteMilestone, milestone],
    editMilestone: (milestone, { date, pickId }) => [
      saveMilestone,
      toUpdate(milestone, { date, documentId: pickId('documents'), ...REMINDER_FIELDS }),
    ],
  },
  checklistItems: {
    deleteItem: (item) => [deleteChecklistItems, [item]],
    toggleItem: (item) => [toggleChecklistItem, item],
    editItem: (item, { date, pickId }) => [
      updateChecklistItem,
      toUpdate(item, { dueDate: date, documentId: pickId('documents'), ...REMINDER_FIELDS }),
    ],
  },
  documents: {
    deleteDocument: (documentRecord) => [deleteDocument, documentRecord],
    moveDocument(documentRecord, { date, flag, pickId }) {
      const owner = flag
        ? { caseId: pickId('cases'), profileId: null }
        : { caseId: null, profileId: pickId('profiles') };
      return [
        saveDocument,
        toUpdate(documentRecord, { ...owner, expiryDate: date, ...REMINDER_FIELDS }),
      ];
    },
  },
  notes: { deleteNote: (note) => [deleteNote, note] },
  reminders: { deleteReminder: (reminder) => [deleteReminder, reminder] },
};

const STEP_NAMES = Object.entries(STEPS_BY_COLLECTION).flatMap(([collection, steps]) =>
  Object.keys(steps).map((stepName) => `${collection}.${stepName}`),
);

export const stepsArbitrary = array(
  record({ name: constantFrom(...STEP_NAMES), recordIndex: nat(99), choice: nat(99) }),
);

/** Commits a value of `stepsArbitrary`. A step whose collection is empty is skipped. */
export async function runSteps({ repository, services }, steps) {
  const pickRecord = (collection, index) => {
    const records = listRecords(repository.store.getState()[collection]);
    return records[index % records.length];
  };

  for (const { name, recordIndex, choice } of steps) {
    const [collection, stepName] = name.split('.');
    const targetRecord = pickRecord(collection, recordIndex);
    if (targetRecord) {
      const [operation, input] = await STEPS_BY_COLLECTION[collection][stepName](targetRecord, {
        id: services.crypto.createId(),
        files: services.files,
        date: DATES[choice % DATES.length],
        flag: choice < 50,
        pickId: (otherCollection) => pickRecord(otherCollection, choice)?.id ?? null,
      });
      await repository.commit(operation, input);
    }
  }
}
