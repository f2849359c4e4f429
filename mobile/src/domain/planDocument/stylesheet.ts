export const PAGE_MARGIN_POINTS = 46;

// The document is always black on white, and no meaning depends on a colour or a fill.
// Older WebKit honours only the legacy page-break properties, so both forms are set.
export const stylesheet = `
@page {
  size: letter;
  margin: ${PAGE_MARGIN_POINTS}pt;
  @bottom-center { content: counter(page) " / " counter(pages); font: 10pt Arial, sans-serif; }
}
* { box-sizing: border-box; margin: 0; padding: 0; }
html { background: #fff; color-scheme: only light; -webkit-text-size-adjust: 100%; }
body { color: #111; font: 12pt/1.27 "Helvetica Neue", Roboto, Arial, sans-serif; overflow-wrap: anywhere; }
ul { list-style: none; }
h1 { font-size: 20pt; line-height: 1.15; }
h2 { margin: 12pt 0 3pt; padding-bottom: 3pt; border-bottom: 1.5pt solid #0369a1; color: #0369a1; font-size: 14pt; }
h3 { font-size: 13pt; line-height: 1.2; }
footer { margin-top: 7pt; color: #333; font-size: 9.5pt; }
.subtitle { margin-top: 3pt; color: #333; }
.subtitle span, .contact span { display: inline-block; margin-right: 8pt; }
.summary { padding: 8pt 11pt; border: 0.75pt solid #9cc3da; border-radius: 8pt; background: #f0f8fd; }
.detail { color: #333; font-size: 10.5pt; }
.unbroken { break-inside: avoid; page-break-inside: avoid; }
.phases { break-before: page; page-break-before: always; }
.row { display: flex; align-items: flex-start; }
.grow { flex: 1; min-width: 0; margin: 0 8pt; }
.date { font-weight: bold; white-space: nowrap; }
.box { flex: none; width: 12pt; height: 12pt; margin-top: 1.5pt; border: 1.25pt solid #111; border-radius: 2pt; font: bold 9pt/9.5pt Arial, sans-serif; text-align: center; }
.contact { font-size: 10.5pt; }
.first-step { padding: 3pt 0; }
.first-step .contact { margin-left: 20pt; }
.help { margin-top: 9pt; padding: 7pt 11pt; border: 1.5pt solid #111; border-radius: 8pt; font-size: 10.5pt; }
.help h2 { margin: 0; padding: 0; border: 0; color: #111; }
.help ul { display: flex; flex-wrap: wrap; }
.help li { width: 50%; padding: 2pt 0; }
.help p { margin-top: 3pt; }
.step { padding: 7pt 0; border-top: 0.75pt solid #bbb; }
h2 + .step { border-top: 0; }
.step-body { margin-left: 20pt; }
.step-body > *, .summary p + p { margin-top: 3pt; }
.step-body .contact, .notes { padding-left: 7pt; border-left: 2pt solid #0369a1; }
.notes { border-left-style: dotted; }
.task { padding: 1pt 0; }
.task .box { width: 10pt; height: 10pt; margin-top: 2.5pt; border-width: 1pt; font-size: 7pt; line-height: 8pt; }
.task .date { color: #333; font-size: 10.5pt; font-weight: normal; line-height: 1.45; }
@media screen {
  body { padding: 18px 16px; font-size: 11pt; }
  h1 { font-size: 18pt; }
  .phases { margin-top: 20pt; }
  .first-step { padding: 5pt 0; }
  .help li { width: 100%; }
  .row { flex-wrap: wrap; }
  .grow { flex-basis: calc(100% - 20pt); margin-right: 0; }
  .date { margin-left: 20pt; color: #0369a1; font-size: 10.5pt; }
}
`;
