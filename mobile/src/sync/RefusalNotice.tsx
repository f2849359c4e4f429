import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useDevice } from '@/device/DeviceContext';

import type { StoredEdit } from './editStore';
import { useQueueState } from './useQueueState';
import { useSync } from './useSync';

function getReason({ refusalCode }: StoredEdit) {
  if (refusalCode === 'not_found') return 'deleted';
  if (refusalCode === 'draft_submitted') return 'draftSubmitted';
  return refusalCode === 'draft_limit_reached' ? 'draftLimit' : 'other';
}

function RefusedNotes({ notes }: { notes: string }): ReactNode {
  const { t } = useTranslation('sync');
  const { clipboard } = useDevice();
  const [isCopied, setIsCopied] = useState(false);
  const copyNotes = () =>
    clipboard.copyText(notes).then(
      () => setIsCopied(true),
      () => setIsCopied(false),
    );
  return (
    <>
      <Card>
        <Text selectable>{notes}</Text>
      </Card>
      <Button
        variant="tonal"
        icon={isCopied ? 'check' : 'content-copy'}
        label={t(isCopied ? 'refusal.copied' : 'refusal.copy')}
        onPress={() => void copyNotes()}
      />
    </>
  );
}

/** Tells the user about refused and unreadable edits, and offers refused notes for copying. */
export function RefusalNotice(): ReactNode {
  const { t } = useTranslation('sync');
  const { queue } = useSync();
  const refusedEdits = useQueueState((state) => state.refusedEdits);
  const unreadableCount = useQueueState((state) => state.unreadableCount);
  const [hiddenEdits, setHiddenEdits] = useState<readonly StoredEdit[]>([]);
  const count = refusedEdits.length + unreadableCount;
  if (count === 0 || refusedEdits === hiddenEdits) return null;

  const reasons = [...new Set(refusedEdits.map(getReason))];
  const noteEdits = refusedEdits.flatMap((edit) =>
    edit.type === 'step' && edit.changes.notes ? [{ id: edit.id, notes: edit.changes.notes }] : [],
  );
  const dismissNotice = () => queue.dismissRefusals();
  // An accidental tap outside the sheet must not discard notes, so they return on the next launch.
  const closeNotice = noteEdits.length > 0 ? () => setHiddenEdits(refusedEdits) : dismissNotice;
  return (
    <Sheet
      isVisible
      title={t('refusal.title', { count })}
      onClose={closeNotice}
      footer={<Button label={t('refusal.dismiss')} onPress={dismissNotice} />}
    >
      {reasons.map((reason) => (
        <Text key={reason}>{t(`refusal.reasons.${reason}`)}</Text>
      ))}
      {unreadableCount > 0 && <Text>{t('refusal.unreadable')}</Text>}
      {noteEdits.length > 0 && <Text variant="bodyStrong">{t('refusal.notesHint')}</Text>}
      {noteEdits.map(({ id, notes }) => (
        <RefusedNotes key={id} notes={notes} />
      ))}
    </Sheet>
  );
}
