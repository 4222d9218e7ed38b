/** In points. The bottom margin holds the footer that `stampFooters` draws. */
export const PAGE_MARGINS = { top: 48, right: 54, bottom: 60, left: 54 };

/** Returns `html` with a CSS `@page` rule that sets US Letter pages and `PAGE_MARGINS`. */
export function addPageRule(html) {
  const { top, right, bottom, left } = PAGE_MARGINS;
  const rule = `@page { size: letter; margin: ${top}pt ${right}pt ${bottom}pt ${left}pt; }`;
  return html.replace('</head>', `<style>${rule}</style></head>`);
}
