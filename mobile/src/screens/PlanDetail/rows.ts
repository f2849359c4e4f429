import type { Step } from '@/api/generated/schema';
import { countDone, type PlanSection, type SectionKey } from '@/domain/planSections';

export type Row =
  | { type: 'chips'; key: string; sectionKey?: undefined }
  | { type: 'heading'; key: string; sectionKey: SectionKey; doneCount: number; stepCount: number }
  | { type: 'step'; key: string; sectionKey: SectionKey; step: Step };

/** Flattens `sections` for one virtualized list. The first row is the sticky chip bar. */
export function buildRows(sections: readonly PlanSection[]): Row[] {
  if (sections.length === 0) return [];
  return [
    { type: 'chips', key: 'chips' },
    ...sections.flatMap(({ key, steps }): Row[] => [
      {
        type: 'heading',
        key,
        sectionKey: key,
        doneCount: countDone(steps),
        stepCount: steps.length,
      },
      ...steps.map((step): Row => ({ type: 'step', key: step.id, sectionKey: key, step })),
    ]),
  ];
}
