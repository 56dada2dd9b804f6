@page {
  size: A4;
  margin: 14mm 15mm 17mm;
  @bottom-left { content: element(running-footer); width: 150mm; }
  @bottom-right { content: counter(page) " / " counter(pages); font-size: 8pt; color: #6b645f; }
}

html { font: 10.5pt/1.4 "Noto Sans", "Noto Sans Devanagari", sans-serif; color: #1d1a19; }
body, h1, h2, h3, p { margin: 0; }
body { overflow-wrap: break-word; }
/* Fixed tables and inline blocks lay out several times faster in WeasyPrint than auto tables and flexbox. */
table { width: 100%; table-layout: fixed; border-spacing: 0; }
.running-footer { position: running(running-footer); font-size: 8pt; color: #6b645f; }
.eyebrow { font-size: 8.5pt; font-weight: 700; letter-spacing: 1.4pt; text-transform: uppercase; }

header {
  margin: -14mm -16mm 0;
  padding: 12mm 16mm 20mm;
  color: #fff;
  background: linear-gradient(125deg, var(--main), var(--dark));
}
header .eyebrow { margin-top: 9mm; }
h1 { font-size: 32pt; line-height: 1.3; }
h1.long { font-size: 20pt; }
.period { font-size: 12pt; }
.brand td { padding: 0; vertical-align: middle; }
.brand b { display: block; font-size: 14pt; }
.brand .logo { width: 19mm; }
.logo img { display: block; width: 13mm; height: 13mm; padding: 1mm; object-fit: contain; background: #fff; border-radius: 3mm; }

.figures { box-sizing: border-box; margin-top: -12mm; padding: 5mm 0; background: #fff; border: 0.3mm solid #e6e1dd; border-radius: 4mm; }
.figures td { vertical-align: top; padding: 0 0 0 6mm; color: #5a534e; font-size: 9.5pt; border-left: 0.3mm solid #e6e1dd; }
.figures .compliance { width: 57mm; border: 0; }
.figures b { display: block; font-size: 22pt; line-height: 1.15; color: #1d1a19; white-space: nowrap; }
.figures small, .chart-figure small { font-size: 10.5pt; line-height: 1; color: #5a534e; }
.ring { float: left; width: 13.5mm; height: 13.5mm; margin-right: 3.5mm; }

section { margin-top: 7mm; }
.unbroken, .chart-row, .bar-card, .data tr, .disclaimer { break-inside: avoid; }
h2 { margin-bottom: 3mm; font-size: 15pt; break-after: avoid; }
h2 small { margin-left: 2mm; font-size: 9pt; font-weight: 400; color: #6b645f; }
.empty { padding: 4.5mm 5mm; color: #5a534e; background: #f7f5f3; border-radius: 3mm; }

.comment { padding: 4.5mm 6mm; background: var(--tint); border-radius: 4mm; }
.comment .eyebrow { color: var(--dark); }
.comment-text { margin-top: 1mm; font-size: 11.5pt; white-space: pre-line; }

.chart-row { white-space: nowrap; margin-bottom: 4mm; }
.chart-card, .bar-card { box-sizing: border-box; padding: 4mm 5mm 3mm; border: 0.3mm solid #e6e1dd; border-radius: 4mm; }
.chart-card { display: inline-block; width: 88mm; vertical-align: top; }
.chart-card + .chart-card { margin-left: 4mm; }
h3 { height: 5.4mm; overflow: hidden; font-size: 10pt; font-weight: 400; color: #5a534e; white-space: nowrap; text-overflow: ellipsis; }
.chart-figure { font-size: 19pt; font-weight: 700; line-height: 1.2; }
.pill { margin-left: 1mm; padding: 0.6mm 2.4mm; font-size: 9pt; vertical-align: 1mm; color: var(--dark); background: var(--tint); border-radius: 2mm; }
.plot { position: relative; width: 68mm; height: 27.2mm; margin-top: 4mm; }
.plot svg { position: absolute; top: 0; left: 0; width: 68mm; height: 27.2mm; overflow: visible; }
.grid-line { position: absolute; width: 100%; border-top: 0.2mm solid #ece8e4; }
.grid-line span { position: absolute; top: -2mm; left: 68mm; width: 10mm; font-size: 7.5pt; color: #6b645f; text-align: right; }
.marker { position: absolute; width: 1.6mm; height: 1.6mm; margin: -1.4mm; background: #fff; border: 0.6mm solid var(--main); border-radius: 50%; }
.date-axis { position: relative; width: 68mm; height: 3.7mm; margin-top: 1.2mm; font-size: 7.5pt; color: #6b645f; white-space: nowrap; }
.date-axis span { position: absolute; width: 68mm; text-align: center; }
.date-axis span:first-child { text-align: left; }
.date-axis span:last-child { text-align: right; }
.date-axis span:only-child { text-align: center; }

.bar-card { margin-bottom: 3mm; }
.bars { position: relative; height: 26mm; margin: 5mm 0 7mm; border-bottom: 0.2mm solid #e6e1dd; }
.bars svg { position: absolute; width: 169mm; height: 26mm; }
.bars b, .bars span { position: absolute; width: 20mm; margin-left: -10mm; font-size: 7.5pt; text-align: center; }
.bars span { top: 27mm; color: #6b645f; }
.legend { font-size: 8.5pt; color: #5a534e; text-align: center; }
.legend i { display: inline-block; width: 2.4mm; height: 2.4mm; margin-left: 3mm; background: var(--main); border-radius: 50%; }
.legend .planned { background: var(--light); }

.data th, .data td { padding: 1.4mm 0 1.4mm 4mm; text-align: right; white-space: nowrap; border-bottom: 0.2mm solid #ece8e4; }
.data th { font-size: 8pt; letter-spacing: 0.5pt; text-transform: uppercase; color: #6b645f; }
.data :is(th, td):first-child { width: 40%; padding-left: 0; text-align: left; white-space: normal; }
.data .emphasis { font-weight: 700; color: var(--main); }
.weeks :is(th, td):first-child { width: 19mm; font-weight: 700; }
.weeks :is(th, td):last-child { width: 18mm; }
.weeks :is(th, td):nth-child(2) { text-align: left; white-space: normal; }

.disclaimer { margin-top: 7mm; font-size: 8.5pt; color: #6b645f; break-before: avoid; }
