import { type ReactElement, type RefObject, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollViewInstance, View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import type { Step } from '@/api/generated/schema';
import { usePlanEdits } from '@/api/plans/usePlanEdits';
import { TextField } from '@/components/TextField';
import { MAX_NOTES_LENGTH } from '@/domain/planLimits';
import { useQueueState } from '@/sync/useQueueState';

import { useAutosave } from './useAutosave';

interface NotesFieldProps {
  step: Step;
  /** The scroll view whose content holds this field as a direct child. */
  scrollRef: RefObject<ScrollViewInstance | null>;
}

export function NotesField({ step, scrollRef }: NotesFieldProps): ReactElement {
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
  const [isFocused, setIsFocused] = useState(false);
  const [hasTyped, setHasTyped] = useState(false);
  const offsetRef = useRef(0);
  const text = typedText ?? step.notes;

  useEffect(() => {
    if (!isFocused) return;
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollRef.current?.scrollTo({ y: offsetRef.current }),
    );
    return () => subscription.remove();
  }, [isFocused, scrollRef]);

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
    <View
      onLayout={({ nativeEvent }) => {
        offsetRef.current = nativeEvent.layout.y;
      }}
    >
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
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          flushSave();
          setIsFocused(false);
          setTypedText(null);
        }}
      />
    </View>
  );
}
