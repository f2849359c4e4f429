import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Step, Task } from '@/api/generated/schema';
import type { CalendarDate } from '@/domain/calendarDate';
import { createStyles } from '@/theme/createStyles';

import { Checkbox } from '../Checkbox';
import { Icon } from '../Icon';
import { joinLabels } from '../joinLabels';
import { ScalePressable } from '../ScalePressable';
import { Text } from '../Text';
import { DueTag } from './DueTag';
import { formatDueText, getDueState } from './dueText';
import { formatStepMark } from './StepMarkTag';
import type { SetDone } from './useSetDone';

interface AgendaRowProps {
  step: Step;
  /** Null when the row stands for the step itself. */
  task: Task | null;
  today: CalendarDate;
  onSetDone: SetDone;
}

/** A checkbox beside a button that opens the step. */
export const AgendaRow = memo(function AgendaRow({
  step,
  task,
  today,
  onSetDone,
}: AgendaRowProps): ReactElement {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const styles = useStyles();
  const item = task ?? step;
  const isLate = getDueState({ dueDate: item.dueDate, done: false }, today) === 'overdue';
  return (
    <View style={styles.row}>
      <Checkbox
        label={item.title}
        isChecked={item.done}
        onChange={(done) => onSetDone({ stepId: step.id, taskId: task?.id }, done)}
      />
      <ScalePressable
        scale="row"
        aria-label={joinLabels(
          t('openStep'),
          step.title,
          task?.title,
          isLate && formatDueText(t, item, today),
          formatStepMark(t, step),
        )}
        onPress={() => navigation.navigate('StepDetail', { planId: step.planId, stepId: step.id })}
        style={styles.body}
      >
        <View style={styles.texts}>
          <Text variant="bodyStrong" color={item.done ? 'onSurfaceVariant' : 'onSurface'}>
            {item.title}
          </Text>
          {isLate && <DueTag item={item} today={today} />}
        </View>
        <Icon name="chevron-right" size={22} />
      </ScalePressable>
    </View>
  );
});

const useStyles = createStyles(({ sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingHorizontal: spacing.xs,
  },
  body: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingRight: spacing.sm,
  },
  texts: { flex: 1, gap: spacing.xs + spacing.xxs },
}));
