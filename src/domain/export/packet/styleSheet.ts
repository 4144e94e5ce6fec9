import { METRICS } from './pagination';

const INK = '#0F1B2D';
const MUTED = '#55657B';
const NAVY = '#17346B';
const COPPER = '#A84A12';
const RULE = '#DCE3ED';
const TINT = '#F1F4F9';

// The fixed body width makes WebKit, which shrinks a page to fit, print at the same scale as Chromium.
// Only Chromium prints the page numbers.
export const STYLE_SHEET = `
@page {
  @bottom-right { content: 'Page ' counter(page) ' of ' counter(pages); font: 9px Helvetica, Arial, sans-serif; color: ${MUTED}; }
}
* { box-sizing: border-box; margin: 0; }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { width: ${METRICS.contentWidth}px; color: ${INK}; font: 11px/${METRICS.lineHeight}px Helvetica, Arial, sans-serif; overflow-wrap: anywhere; }
.block { break-inside: avoid; padding-bottom: 16px; }
.new-page { break-before: page; }
h1 { font-size: 30px; line-height: 36px; letter-spacing: -0.6px; color: ${NAVY}; }
h2 { padding: 8px 0 5px; margin-bottom: 6px; border-bottom: 2px solid ${NAVY}; font-size: 16px; line-height: 20px; color: ${NAVY}; }
h2 span { margin-right: 8px; color: ${COPPER}; }
h3 { padding: 2px 0 5px; font-size: 12px; }
p { padding-bottom: 6px; color: ${MUTED}; }
.brand { font-weight: bold; letter-spacing: 1.5px; text-transform: uppercase; color: ${COPPER}; }
.names { padding: 4px 0 2px; font-size: 15px; line-height: 20px; color: ${INK}; }
.highlights { display: flex; margin-top: 8px; padding: 14px 4px; border-radius: 8px; background: ${TINT}; }
.highlights div { flex: auto; padding: 0 12px; color: ${MUTED}; white-space: nowrap; }
.highlights b { display: block; font-size: 17px; line-height: 24px; color: ${INK}; }
table { width: 100%; border-spacing: 0; }
tr { break-inside: avoid; }
th, td { padding: ${METRICS.cellPaddingY}px ${METRICS.cellPaddingX}px; text-align: left; vertical-align: top; }
th { background: ${TINT}; font-size: 10px; color: ${MUTED}; vertical-align: bottom; overflow-wrap: normal; }
td { border-top: 1px solid ${RULE}; }
small { display: block; font-size: 10px; font-weight: normal; color: ${MUTED}; }
.numeric { text-align: right; }
td.numeric { white-space: nowrap; font-variant-numeric: tabular-nums; }
.step td { border-top-color: transparent; padding-top: 0; font-size: 10px; color: ${MUTED}; }
.step td:not(.numeric) { padding-left: 20px; }
.subtotal td, .total td { font-weight: bold; }
.subtotal td { background: ${TINT}; }
.total td { border-top-color: ${INK}; }
`;
