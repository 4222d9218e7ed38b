/** In points. The bottom margin holds the footer that `stampFooters` draws. */
export const PAGE_MARGINS = { top: 48, right: 54, bottom: 60, left: 54 };
