import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import type { Task } from '@/api/generated/schema';
import { useAddTask } from '@/api/plans/useAddTask';
import { Button } from '@/components/Button';
import { CheckboxRow } from '@/components/CheckboxRow';
import { joinLabels } from '@/components/joinLabels';
import { CountTag } from '@/components/plan/CountTag';
import { formatDueText, getDueState } from '@/components/plan/dueText';
import { RequestBanner } from '@/components/plan/RequestBanner';
import { TitleSheet } from '@/components/plan/TitleSheet';
import { useSetDone } from '@/components/plan/useSetDone';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import type { CalendarDate } from '@/domain/calendarDate';
import { MAX_TITLE_LENGTH } from '@/domain/planLimits';
import { countDone } from '@/domain/planSections';

import type { StepSectionProps } from './StepHeader';
import { useStyles } from './styles';

interface TaskRowProps {
  task: Task;
  /** An open task of a done step is no longer due. */
  isStepDone: boolean;
  today: CalendarDate;
  onChange: (done: boolean) => void;
}

function TaskRow({ task, isStepDone, today, onChange }: TaskRowProps): ReactElement {
  const { t } = useTranslation('plan');
  const dueText = isStepDone && !task.done ? null : formatDueText(t, task, today);
  const isOverdue = getDueState(task, today) === 'overdue';
  return (
    <CheckboxRow
      isMutedWhenChecked
      label={task.title}
      aria-label={joinLabels(task.title, dueText)}
      isChecked={task.done}
      onChange={onChange}
    >
      {dueText && (
        <Text variant={isOverdue ? 'label' : 'secondary'} color={isOverdue ? 'error' : undefined}>
          {dueText}
        </Text>
      )}
    </CheckboxRow>
  );
}

export function TaskSection({ plan, step, today }: StepSectionProps): ReactElement {
  const { t } = useTranslation('step');
  const styles = useStyles();
  const isOnline = useIsOnline();
  const setDone = useSetDone(plan);
  const addTask = useAddTask(step.id);
  const [isAdding, setIsAdding] = useState(false);
  const [formKey, setFormKey] = useState(0);
  const { tasks } = step;

  function submitTask(title: string): void {
    addTask.mutate(
      { title },
      {
        onSuccess: () => {
          setIsAdding(false);
          setFormKey(formKey + 1);
        },
      },
    );
  }

  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('tasks.title')}
        right={
          tasks.length > 0 && <CountTag doneCount={countDone(tasks)} totalCount={tasks.length} />
        }
      />
      <RowGroup>
        {tasks.map((task) => (
          <TaskRow
            key={task.id}
            task={task}
            isStepDone={step.done}
            today={today}
            onChange={(done) => setDone({ stepId: step.id, taskId: task.id }, done)}
          />
        ))}
        <Button
          variant="text"
          icon="plus"
          label={t('tasks.add')}
          onPress={() => setIsAdding(true)}
          style={styles.addTask}
        />
      </RowGroup>
      <TitleSheet
        key={formKey}
        isVisible={isAdding}
        title={t('tasks.add')}
        field={{
          label: t('tasks.label'),
          requiredMessage: t('tasks.required'),
          maxLength: MAX_TITLE_LENGTH,
        }}
        submitButton={{ label: t('tasks.submit'), isBusy: addTask.isPending, disabled: !isOnline }}
        onSubmit={submitTask}
        onClose={() => setIsAdding(false)}
      >
        <RequestBanner error={addTask.error} />
      </TitleSheet>
    </View>
  );
}
