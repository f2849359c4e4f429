import type { Category, Plan, Resource, Step } from '@/api/generated/schema';

export interface ExportOptions {
  includesNotes: boolean;
  omittedCategories: readonly Category[];
}

/** Terms by which text under another category discloses a sensitive one. */
const DISCLOSING_TERMS: Partial<Record<Category, RegExp>> = {
  health:
    /\b(health|medic|doctor|clinic|therap|counselor|prescri|hospital|disabilit|(ssi|ssdi|hiv|ptsd)\b)/i,
  legal:
    /\b(probation|parole|supervis|officer|court|lawyer|crim|felon|convict|expun|regist(ry|ration))/i,
  recovery:
    /\b(recovery|treatment|rehab\b|detox|sober|relapse|addict|methadone|suboxone|buprenorphine|sponsor|(aa|na)\b)/i,
};

/**
 * Returns a copy of `plan` without the content that `options` exclude. A model's text can mention
 * any category in any words, so omitting one also empties the title, the summary and the
 * descriptions that a model may have extended.
 */
export function redactPlan(plan: Plan, { includesNotes, omittedCategories }: ExportOptions): Plan {
  const hasOmissions = omittedCategories.length > 0;
  const isOmitted = (category: Category): boolean => omittedCategories.includes(category);
  const isDisclosing = (text: string): boolean =>
    omittedCategories.some((category) => DISCLOSING_TERMS[category]?.test(text));

  // Whole paragraphs are removed, because the remainder of one could mislead.
  function redactText(text: string): string {
    return text
      .split('\n')
      .filter((paragraph) => !isDisclosing(paragraph))
      .join('\n');
  }

  function redactStep(step: Step): Step {
    const mayHaveModelText = plan.planner === 'chat' && step.kind === 'routine';
    const { fallbackLine } = step;
    return {
      ...step,
      description: hasOmissions && mayHaveModelText ? '' : redactText(step.description),
      notes: includesNotes ? redactText(step.notes) : '',
      tasks: step.tasks.filter((task) => !isDisclosing(task.title)),
      fallbackLine: fallbackLine && isDisclosing(fallbackLine.name) ? null : fallbackLine,
    };
  }

  function isPrintable({ active, categories, name }: Resource): boolean {
    return active && !categories.some(isOmitted) && !isDisclosing(name);
  }

  return {
    ...plan,
    title: hasOmissions ? '' : plan.title,
    summary: hasOmissions ? '' : plan.summary,
    steps: plan.steps
      .filter((step) => !isOmitted(step.category) && !isDisclosing(step.title))
      .map(redactStep),
    resources: plan.resources.filter(isPrintable),
  };
}
