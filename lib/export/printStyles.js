import { COLOR_SCHEMES } from '../design/colorSchemes.js';

const { border, foreground } = COLOR_SCHEMES.light;

// Rows use floats, which keep a long note in normal flow so that it can continue on the next page.
// Nothing depends on a background color, since a web view may omit backgrounds in print.
export const PRINT_STYLES = `
* { box-sizing: border-box; margin: 0; }
body {
  color: ${foreground.default};
  font: 10pt/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif;
  font-variant-ligatures: no-common-ligatures;
  overflow-wrap: break-word;
  -webkit-text-size-adjust: 100%;
}
p { white-space: pre-wrap; }
.label, .details, .caption { color: ${foreground.muted}; }

.caption { font-size: 8.5pt; break-inside: avoid; }
.caption:last-child { margin-top: 20pt; break-before: avoid; }

.title {
  margin-top: 16pt;
  padding-bottom: 10pt;
  border-bottom: 2pt solid ${foreground.accent};
  break-inside: avoid;
  break-after: avoid;
}
.title ~ .title { margin-top: 36pt; }
.title .text { font-size: 22pt; font-weight: 800; line-height: 1.2; }
.title .details { margin-top: 2pt; font-size: 11pt; }
.title .label, .field .label { font-size: 8.5pt; font-weight: 700; }
.title .label { color: ${foreground.accent}; font-size: 10pt; }

.field { display: inline-block; width: 33%; padding: 10pt 10pt 0 0; vertical-align: top; }
.field .text { font-size: 11pt; }

.heading {
  margin-top: 20pt;
  padding-bottom: 4pt;
  border-bottom: 1pt solid ${foreground.default};
  break-inside: avoid;
  break-after: avoid;
}
.heading .text { font-size: 13pt; font-weight: 800; }

.row { clear: both; padding: 5pt 0; border-bottom: 0.5pt solid ${border}; break-inside: avoid; }
.row .label { float: left; width: 76pt; }
.row .status { float: right; width: 96pt; font-size: 9pt; font-weight: 700; text-align: right; }
.row .text, .row .details { margin: 0 100pt 0 82pt; }
.row .details { font-size: 9.5pt; }
`;
