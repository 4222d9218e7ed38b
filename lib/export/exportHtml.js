import escape from 'lodash/escape.js';
import { PRINT_STYLES } from './printStyles.js';

// The HTML loads in a real web view, which would otherwise fetch any resource that it names.
const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'";
const TEXT_TAG_BY_BLOCK_TYPE = { title: 'h1', heading: 'h2' };

function renderElement(tagName, className, text) {
  return text ? `<${tagName} class="${className}" dir="auto">${escape(text)}</${tagName}>` : '';
}

function renderBlock({ type, label, status, text, details }) {
  const elements = [
    renderElement('p', 'label', label),
    renderElement('p', 'status', status),
    renderElement(TEXT_TAG_BY_BLOCK_TYPE[type] ?? 'p', 'text', text),
    renderElement('p', 'details', details),
  ];
  return `<div class="${type}">${elements.join('')}</div>`;
}

/** Renders the result of `createExportModel` as a self-contained HTML document. */
export function renderExportHtml({ title, blocks }) {
  return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<title>${escape(title)}</title>
<style>${PRINT_STYLES}</style>
</head>
<body>${blocks.map(renderBlock).join('')}</body>
</html>`;
}
