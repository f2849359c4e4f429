export const PAGE_MARGIN_POINTS = 46;

// The document is always black on white, and no meaning depends on a colour or a fill.
// WebKit's print path honours only the legacy page-break properties, so both forms are set.
export const stylesheet = `
@page { size: letter; margin: ${PAGE_MARGIN_POINTS}pt; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { background: #fff; color-scheme: only light; -webkit-text-size-adjust: 100%; }
body { color: #111; font: 12pt/1.32 "Helvetica Neue", Roboto, Arial, sans-serif; overflow-wrap: anywhere; }
ul, ol { list-style: none; }
h1 { font-size: 21pt; line-height: 1.15; }
h2 { margin: 14pt 0 4pt; padding-bottom: 3pt; border-bottom: 1.5pt solid #0369a1; color: #0369a1; font-size: 14pt; }
h3 { font-size: 12.5pt; }
.subtitle { margin-top: 3pt; color: #333; }
.summary { margin-top: 10pt; padding: 8pt 11pt; border: 0.75pt solid #9cc3da; border-radius: 8pt; background: #f0f8fd; }
.detail { color: #333; font-size: 11pt; }
.unbroken { break-inside: avoid; page-break-inside: avoid; }
.phases { break-before: page; page-break-before: always; }
.phases > :first-child h2 { margin-top: 0; }
.row { display: flex; gap: 0 8pt; align-items: flex-start; }
.grow { flex: 1; min-width: 0; }
.date, .phone { font-weight: bold; white-space: nowrap; }
.box { flex: none; width: 12pt; height: 12pt; margin-top: 2pt; border: 1.25pt solid #111; border-radius: 2.5pt; font: bold 9pt/9.5pt Arial, sans-serif; text-align: center; }
.priority { padding: 2pt 0; }
.columns { display: flex; flex-wrap: wrap; justify-content: space-between; }
.columns > li { width: 48.5%; padding: 3pt 0; font-size: 11pt; }
.help { margin-top: 12pt; padding: 8pt 11pt; border: 1.5pt solid #111; border-radius: 8pt; }
.help h2 { margin: 0; border: 0; color: #111; }
.help li { padding: 1pt 0; }
.help p { margin-top: 4pt; }
.step { padding: 8pt 0; border-top: 0.75pt solid #bbb; }
h2 + .step { border-top: 0; }
.step-body { margin-left: 20pt; }
.step-body > * + * { margin-top: 4pt; }
.task { padding: 1pt 0; }
.task .box { width: 10pt; height: 10pt; margin-top: 3pt; border-width: 1pt; font-size: 7pt; line-height: 8pt; }
.task .date { color: #333; font-size: 11pt; font-weight: normal; }
.contact, .notes { padding-left: 8pt; border-left: 2pt solid #0369a1; font-size: 11pt; }
.notes { border-left-style: dotted; white-space: pre-line; }
footer { margin-top: 10pt; color: #333; font-size: 10pt; }
@media screen {
  body { padding: 18px 16px; font-size: 11pt; }
  h1 { font-size: 18pt; }
  .phases { margin-top: 20pt; }
  .columns > li { width: 100%; }
  .row { flex-wrap: wrap; }
  .row > .grow { flex-basis: 80%; }
  .row > .date { margin-left: 19pt; }
}
`;
