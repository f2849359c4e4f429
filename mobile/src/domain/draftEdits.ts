import type { Draft } from '@/api/generated/schema';

import { formatEditTime, type QueuedEdit } from './edits';

/** Returns `drafts` with `draft` first, replacing its previous version. */
export function replaceDraft(drafts: readonly Draft[], draft: Draft): Draft[] {
  return [draft, ...drafts.filter(({ id }) => id !== draft.id)];
}

function applyEdit(drafts: Draft[], edit: QueuedEdit): Draft[] {
  if (edit.type === 'draftDelete') return drafts.filter(({ id }) => id !== edit.draftId);
  if (edit.type !== 'draftSave') return drafts;
  if (drafts.some(({ id, status }) => id === edit.draftId && status === 'submitted')) return drafts;
  return replaceDraft(drafts, {
    ...edit.content,
    id: edit.draftId,
    status: 'draft',
    updatedAt: formatEditTime(edit),
  });
}

/** `drafts` and the result are ordered by last change, newest first. */
export function applyDraftEdits(drafts: Draft[], edits: readonly QueuedEdit[]): Draft[] {
  return edits.reduce(applyEdit, drafts);
}
