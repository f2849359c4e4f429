import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import type { Step } from '@/api/generated/schema';
import { usePlanEdits } from '@/api/plans/usePlanEdits';
import { TextField } from '@/components/TextField';
import { MAX_NOTES_LENGTH } from '@/domain/planLimits';
import { useQueueState } from '@/sync/useQueueState';

import { useAutosave } from './useAutosave';

export function NotesField({ step }: { step: Step }): ReactElement {
  const { t } = useTranslation('step');
  const { editStep } = usePlanEdits();
  const { scheduleSave, flushSave } = useAutosave((notes) =>
    editStep(step.planId, step.id, { notes }),
  );
  const isWaiting = useQueueState(({ isRetrying }) => isRetrying);
  const hasStorageError = useQueueState((state) => state.hasStorageError);
  const isOnline = useIsOnline();
  // Takes precedence over `step.notes` until blur, so that a refetch cannot replace the input.
  const [typedText, setTypedText] = useState<string | null>(null);
  const [hasTyped, setHasTyped] = useState(false);
  const text = typedText ?? step.notes;

  function changeText(notes: string): void {
    setTypedText(notes);
    setHasTyped(true);
    scheduleSave(notes);
  }

  function getHint(): string {
    if (!hasTyped) return t('notes.idle');
    if (text.length >= MAX_NOTES_LENGTH) return t('notes.full');
    return t(isOnline && !isWaiting ? 'notes.saved' : 'notes.savedOffline');
  }

  return (
    <TextField
      multiline
      hasCounter
      label={t('notes.title')}
      labelVariant="heading"
      placeholder={t('notes.placeholder')}
      hint={getHint()}
      error={hasStorageError ? t('notes.notSaved') : undefined}
      value={text}
      maxLength={MAX_NOTES_LENGTH}
      onChangeText={changeText}
      onBlur={() => {
        flushSave();
        setTypedText(null);
      }}
    />
  );
}
