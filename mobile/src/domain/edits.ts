import type {
  PatchedPlanEditRequest,
  PatchedStepEditRequest,
  PatchedTaskEditRequest,
  ProfileUpdateRequest,
  Resource,
} from '@/api/generated/schema';

import type { DraftContent } from './assessment';

export type PlanChanges = Omit<PatchedPlanEditRequest, 'editedAt'>;
export type StepChanges = Omit<PatchedStepEditRequest, 'editedAt'>;
export type TaskChanges = Omit<PatchedTaskEditRequest, 'editedAt'>;

/** A change that can be made without a connection. */
export type Edit =
  | { type: 'plan'; planId: string; changes: PlanChanges }
  | {
      type: 'step';
      planId: string;
      stepId: string;
      changes: StepChanges;
      /** The resources that `changes.resourceIds` names, for display until the edit is sent. */
      resources?: Resource[];
    }
  | { type: 'task'; planId: string; taskId: string; changes: TaskChanges }
  | { type: 'profile'; changes: ProfileUpdateRequest }
  | { type: 'draftSave'; draftId: string; content: DraftContent }
  | { type: 'draftDelete'; draftId: string };

export type QueuedEdit = Edit & {
  id: string;
  /** Unix time on the server's clock. It increases strictly along the queue. */
  editedAtMs: number;
};

export function formatEditTime(edit: QueuedEdit): string {
  return new Date(edit.editedAtMs).toISOString();
}

/** True for an edit that a keystroke produces, so that another is likely to follow. */
export function isTextEdit(edit: Edit): boolean {
  return edit.type === 'draftSave' || (edit.type === 'step' && 'notes' in edit.changes);
}

// An edit of these fields changes other rows too, so a later edit cannot supersede it.
const CASCADING_FIELDS = ['done', 'dueDate'];

function getTargetId(edit: Edit): string {
  if ('draftId' in edit) return edit.draftId;
  if (edit.type === 'task') return edit.taskId;
  if (edit.type === 'step') return edit.stepId;
  return edit.type === 'plan' ? edit.planId : edit.type;
}

/** True if sending only `laterEdit` has the same result as sending both. */
export function isSupersededBy(edit: Edit, laterEdit: Edit): boolean {
  if (getTargetId(edit) !== getTargetId(laterEdit)) return false;
  if (!('changes' in edit && 'changes' in laterEdit)) return edit.type === 'draftSave';
  // The veteran role also sets isVeteran, which a later role leaves set.
  if (edit.type === 'profile' && edit.changes.role === 'veteran') return false;
  return Object.keys(edit.changes).every(
    (field) => field in laterEdit.changes && !CASCADING_FIELDS.includes(field),
  );
}
