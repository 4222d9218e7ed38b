import * as v from 'valibot';
import jurisdictions from '../../assets/data/jurisdictions.json' with { type: 'json' };
import {
  countSchema,
  createTextSchema,
  flagSchema,
  idSchema,
  MAX_TITLE_LENGTH,
  optionalDateSchema,
  optionalIdSchema,
  timestampSchema,
} from '../storage/fieldSchemas.js';

export const CIVICS_SETTINGS_ID = 'civics-settings';
export const TEST_VERSIONS = ['2025', '2008'];
export const SAVED_QUIZ_MODES = ['quiz', 'interview', 'review'];

/** The values of `variableAnswerType` whose answer the learner types. */
export const TYPED_ANSWER_TYPES = [
  'governor',
  'senator',
  'representative',
  'president',
  'presidentParty',
  'vicePresident',
  'speaker',
  'chiefJustice',
  'justiceCount',
];

const testVersionSchema = v.picklist(TEST_VERSIONS);
const positiveIntegerSchema = v.pipe(countSchema, v.minValue(1));
const typedAnswerSchema = v.optional(createTextSchema(MAX_TITLE_LENGTH), '');

export const civicsSettingsSchema = v.object({
  id: v.literal(CIVICS_SETTINGS_ID),
  // While `testVersion` is null, the version follows the filing date of an N-400 case.
  testVersion: v.nullish(testVersionSchema, null),
  sourceCaseId: optionalIdSchema,
  isSeniorTest: flagSchema,
  isAutoSpeechEnabled: flagSchema,
  isInterviewTextHidden: flagSchema,
  jurisdictionCode: v.nullish(v.picklist(jurisdictions.map(({ code }) => code)), null),
  typedAnswers: v.optional(v.object(v.entriesFromList(TYPED_ANSWER_TYPES, typedAnswerSchema)), {}),
  typedAnswersDate: optionalDateSchema,
});

export const variableAnswersFormSchema = v.pick(civicsSettingsSchema, [
  'jurisdictionCode',
  'typedAnswers',
]);

// ts-fsrs throws on a `stability` or `difficulty` below these bounds.
export const memoryStateSchema = v.object({
  id: idSchema,
  stability: v.pipe(v.number(), v.minValue(0.001)),
  difficulty: v.pipe(v.number(), v.minValue(1), v.maxValue(10)),
  answeredAt: timestampSchema,
  wasCorrect: v.boolean(),
});

export const quizResultSchema = v.object({
  id: idSchema,
  takenAt: timestampSchema,
  score: countSchema,
  total: positiveIntegerSchema,
  missedIds: v.array(positiveIntegerSchema),
  testVersion: testVersionSchema,
  quizMode: v.picklist(SAVED_QUIZ_MODES),
  isSeniorTest: flagSchema,
  availableQuestionCount: positiveIntegerSchema,
  isSample: flagSchema,
});
