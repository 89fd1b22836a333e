export const A4_SIZE_POINTS = { width: 595, height: 842 };
export const PAGE_MARGIN_POINTS = 42;

/** For renderers that take their margins from CSS. */
export function addPageMargins(html: string): string {
  return html.replace('</head>', `<style>@page { margin: ${PAGE_MARGIN_POINTS}pt; }</style></head>`);
}
