import * as v from 'valibot';
import { idSchema } from '../storage/fieldSchemas.js';

export const scanDraftSchema = v.object({ id: idSchema, draftType: v.literal('scan') });
