import type { DocumentContext } from './context';
import { renderFirstPage } from './firstPage';
import { Markup, markup } from './markup';
import { renderPhases } from './phases';
import { type ExportOptions, redactPlan } from './redactPlan';
import { stylesheet } from './stylesheet';

/** Returns the self-contained HTML of the printed plan. It has no script and loads nothing. */
export function renderPlanDocument(source: DocumentContext, options: ExportOptions): string {
  const redactedPlan = redactPlan(source.plan, options);
  const title = redactedPlan.title || source.t('document.neutralTitle');
  const context = { ...source, plan: { ...redactedPlan, title } };
  return markup`<!DOCTYPE html>
<html lang="${source.t('document.language')}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="format-detection" content="telephone=no, address=no, date=no">
  <title>${title}</title>
  <style>${new Markup(stylesheet)}</style>
</head>
<body><main>${renderFirstPage(context)}${renderPhases(context)}</main></body>
</html>`.source;
}
