import {
  type Phase,
  phaseValues,
  type Plan,
  type Resource,
  type Step,
} from '@/api/generated/schema';

export type SectionKey = 'beforeRelease' | 'beforeSeparation' | Phase;

export interface PlanSection {
  key: SectionKey;
  steps: Step[];
}

const SECTION_KEYS: readonly SectionKey[] = ['beforeRelease', 'beforeSeparation', ...phaseValues];

export function getSectionKey(plan: Pick<Plan, 'transitionType'>, step: Step): SectionKey {
  if (!step.isBeforeRelease) return step.phase;
  return plan.transitionType === 'military' ? 'beforeSeparation' : 'beforeRelease';
}

/** Returns the sections that have steps. Steps keep the server's order, which leads with safety. */
export function groupStepsBySection(plan: Pick<Plan, 'steps' | 'transitionType'>): PlanSection[] {
  return SECTION_KEYS.map((key) => ({
    key,
    steps: plan.steps.filter((step) => getSectionKey(plan, step) === key),
  })).filter(({ steps }) => steps.length > 0);
}

export function countDone(items: readonly { done: boolean }[]): number {
  return items.filter(({ done }) => done).length;
}

/** Returns the resources of `step` in the order of `step.resourceIds`, inactive ones included. */
export function getLinkedResources(plan: Pick<Plan, 'resources'>, step: Step): Resource[] {
  return step.resourceIds.flatMap((id) => plan.resources.find((item) => item.id === id) ?? []);
}

/** Splits a plan's summary or a step's description. */
export function splitParagraphs(text: string): string[] {
  return text.split('\n\n').filter(Boolean);
}
