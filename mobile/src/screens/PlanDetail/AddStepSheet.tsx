import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { useIsOnline } from '@/api/connectivity';
import { categoryValues } from '@/api/generated/schema';
import { useAddStep } from '@/api/plans/useAddStep';
import { Button } from '@/components/Button';
import { ChoiceChip } from '@/components/ChoiceChip';
import { DateField } from '@/components/DateField';
import { Field } from '@/components/Field';
import { FieldError } from '@/components/FieldError';
import { FormTextField } from '@/components/FormTextField';
import { OptionGrid } from '@/components/OptionGrid';
import { RequestBanner } from '@/components/plan/RequestBanner';
import { createTitleSchema } from '@/components/plan/titleSchema';
import { Sheet } from '@/components/Sheet';
import { useToast } from '@/components/Toast';
import type { CalendarDate } from '@/domain/calendarDate';
import { MAX_DESCRIPTION_LENGTH, MAX_DUE_DATE, MAX_TITLE_LENGTH } from '@/domain/planLimits';

import { useStyles } from './styles';

interface AddStepSheetProps {
  planId: string;
  today: CalendarDate;
  isVisible: boolean;
  onClose: () => void;
}

/** Stays mounted while hidden, so that closing it loses nothing that was typed. */
export function AddStepSheet({
  planId,
  today,
  isVisible,
  onClose,
}: AddStepSheetProps): ReactElement {
  const { t } = useTranslation(['plan', 'common']);
  const navigation = useNavigation();
  const styles = useStyles();
  const { showToast } = useToast();
  const isOnline = useIsOnline();
  const addStep = useAddStep(planId);
  const { control, handleSubmit, reset } = useForm({
    defaultValues: { title: '', description: '', dueDate: today },
    resolver: zodResolver(
      z.object({
        title: createTitleSchema(t('addStep.nameRequired')),
        description: z.string(),
        category: z.enum(categoryValues, t('addStep.categoryRequired')),
        dueDate: z.string(),
      }),
    ),
  });

  const submitForm = handleSubmit((values) =>
    addStep.mutate(values, {
      onSuccess: ({ steps }) => {
        const stepId = steps.at(-1)?.id ?? '';
        const onPress = (): void => navigation.navigate('StepDetail', { planId, stepId });
        reset();
        onClose();
        showToast({ message: t('addStep.done'), action: { label: t('addStep.view'), onPress } });
      },
    }),
  );

  return (
    <Sheet
      isVisible={isVisible}
      title={t('addStep.title')}
      onClose={onClose}
      footer={
        <>
          <RequestBanner error={addStep.error} />
          <Button
            label={t('addStep.submit')}
            isBusy={addStep.isPending}
            disabled={!isOnline}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="title"
        label={t('addStep.name')}
        maxLength={MAX_TITLE_LENGTH}
      />
      <Controller
        control={control}
        name="category"
        render={({ field, fieldState }) => (
          <Field label={t('addStep.category')}>
            {/* Below the options, the error would be out of view on a small phone. */}
            {fieldState.error?.message && <FieldError message={fieldState.error.message} />}
            <OptionGrid role="radiogroup" label={t('addStep.category')}>
              {categoryValues.map((category) => (
                <ChoiceChip
                  key={category}
                  label={t(`common:categories.${category}.short`)}
                  isSelected={field.value === category}
                  onPress={() => field.onChange(category)}
                  style={styles.categoryChip}
                />
              ))}
            </OptionGrid>
          </Field>
        )}
      />
      <Controller
        control={control}
        name="dueDate"
        render={({ field }) => (
          <DateField
            label={t('addStep.dueDate')}
            value={field.value}
            minimumDate={today}
            maximumDate={MAX_DUE_DATE}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('addStep.description')}
        maxLength={MAX_DESCRIPTION_LENGTH}
        multiline
      />
    </Sheet>
  );
}
