import type { Category, Plan, Resource, Step } from '@/api/generated/schema';

export interface ExportOptions {
  includesNotes: boolean;
  omittedCategories: readonly Category[];
}

/**
 * Returns a copy of `plan` without the content that `options` exclude. Free text about the whole
 * plan can mention any category, so omitting one also empties the title, the summary and the
 * descriptions to which a model may have added a sentence.
 */
export function redactPlan(plan: Plan, { includesNotes, omittedCategories }: ExportOptions): Plan {
  const isOmitted = (category: Category): boolean => omittedCategories.includes(category);
  const hasOmissions = omittedCategories.length > 0;

  function isPrintable(resource: Resource): boolean {
    return resource.active && !resource.categories.some(isOmitted);
  }

  function redactStep(step: Step): Step {
    const mayHaveModelText = plan.planner === 'chat' && step.kind === 'routine';
    return {
      ...step,
      description: hasOmissions && mayHaveModelText ? '' : step.description,
      notes: includesNotes ? step.notes : '',
    };
  }

  return {
    ...plan,
    title: hasOmissions ? '' : plan.title,
    summary: hasOmissions ? '' : plan.summary,
    steps: plan.steps.filter((step) => !isOmitted(step.category)).map(redactStep),
    resources: plan.resources.filter(isPrintable),
  };
}
