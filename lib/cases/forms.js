import deburr from 'lodash/deburr.js';
import forms from '../../assets/data/forms.json' with { type: 'json' };
import { normalizeIdentifier } from '../identifiers/normalizeIdentifier.js';

function normalizeFormText(text) {
  return deburr(normalizeIdentifier(text)).replace(/^FORM/, '');
}

const formByNumber = new Map(forms.map((form) => [normalizeFormText(form.number), form]));

/** Returns the bundled `{ number, title, url }` that `text` names, such as "i485" or "Form I-485". */
export function findForm(text) {
  return formByNumber.get(normalizeFormText(text));
}

/** Returns the forms whose number, title or keywords contain `text`, the most common first. */
export function listFormSuggestions(text) {
  const query = normalizeFormText(text);
  return forms.filter((form) =>
    normalizeFormText(form.number + form.title + form.keywords).includes(query),
  );
}
