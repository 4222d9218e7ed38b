// A template is a bundled list of usual milestones and checklist items. Its `formNumber` is null
// when it suits any case.
import templates from '../../assets/data/templates.json' with { type: 'json' };
import { findForm } from '../cases/forms.js';

export function findTemplate(id) {
  return templates.find((template) => template.id === id);
}

/** Returns the template of the form that `formType` names, such as "i485", or undefined. */
export function findFormTemplate(formType) {
  const form = findForm(formType);
  return form && templates.find((template) => template.formNumber === form.number);
}

/** Returns the non-empty `{ id, templates }` groups for a case, the most relevant first. */
export function listTemplateGroups(formType) {
  const caseTemplate = findFormTemplate(formType);
  const otherTemplates = templates.filter((template) => template !== caseTemplate);
  return [
    ...(caseTemplate ? [{ id: 'caseForm', templates: [caseTemplate] }] : []),
    { id: 'general', templates: otherTemplates.filter(({ formNumber }) => formNumber === null) },
    { id: 'otherForms', templates: otherTemplates.filter(({ formNumber }) => formNumber !== null) },
  ];
}
