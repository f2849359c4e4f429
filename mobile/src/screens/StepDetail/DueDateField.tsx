import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Step } from '@/api/generated/schema';
import { usePlanEdits } from '@/api/plans/usePlanEdits';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { DateField } from '@/components/DateField';
import { type CalendarDate, formatLongDate } from '@/domain/calendarDate';
import { MAX_DUE_DATE, MIN_DUE_DATE } from '@/domain/planLimits';

export function DueDateField({ step }: { step: Step }): ReactElement {
  const { t } = useTranslation('step');
  const { editStep } = usePlanEdits();
  const [unconfirmedDate, setUnconfirmedDate] = useState<CalendarDate | null>(null);

  function saveDate(dueDate: CalendarDate): void {
    setUnconfirmedDate(null);
    editStep(step.planId, step.id, { dueDate });
  }

  function changeDate(dueDate: CalendarDate): void {
    if (dueDate === step.dueDate) return;
    if (step.isDeadline) setUnconfirmedDate(dueDate);
    else saveDate(dueDate);
  }

  return (
    <>
      <DateField
        label={t('dueDate')}
        hint={step.isDeadline ? t('deadline.hint') : undefined}
        value={step.dueDate}
        minimumDate={MIN_DUE_DATE}
        maximumDate={MAX_DUE_DATE}
        onChange={changeDate}
      />
      {unconfirmedDate && (
        <ConfirmDialog
          isVisible
          title={t('deadline.title')}
          message={t('deadline.message', { date: formatLongDate(unconfirmedDate) })}
          confirmLabel={t('deadline.confirm')}
          cancelLabel={t('deadline.cancel')}
          onConfirm={() => saveDate(unconfirmedDate)}
          onCancel={() => setUnconfirmedDate(null)}
        />
      )}
    </>
  );
}
