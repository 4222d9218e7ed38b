import * as v from 'valibot';

const jsonTextSchema = v.pipe(v.string(), v.parseJson());

/** Returns undefined unless `text` is JSON that matches `schema`. The value is not transformed. */
export function parseStoredJson(schema, text) {
  const result = v.safeParse(jsonTextSchema, text);
  return result.success && v.is(schema, result.output) ? result.output : undefined;
}

export async function hasStoredFile(files, path) {
  return (await files.getSize(files.getUri(path))) !== null;
}

/** Returns undefined if the file is missing or invalid, and rejects if reading it fails. */
export async function readJsonFile(files, path, schema) {
  const fileExists = await hasStoredFile(files, path);
  return fileExists ? parseStoredJson(schema, await files.readText(path)) : undefined;
}
