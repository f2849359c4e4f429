import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Step } from '@/api/generated/schema';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { createStyles } from '@/theme/createStyles';
import { useAppTheme } from '@/theme/useAppTheme';

import { categoryIcons } from '../categoryIcons';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { StepMarkTag } from './StepMarkTag';

interface StepCaptionProps {
  step: Step;
  /** When false, the row below shows the step's title, so the caption shows its category. */
  hasTitle: boolean;
}

export function StepCaption({ step, hasTitle }: StepCaptionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { ink } = useAppTheme().categories[step.category];
  return (
    <View style={[styles.caption, !isLargeText && styles.row]}>
      <View style={[styles.row, !isLargeText && styles.fill]}>
        <View style={styles.icon}>
          <Icon name={categoryIcons[step.category]} size={20} color={ink} />
        </View>
        <Text variant="label" style={[styles.fill, { color: ink }]}>
          {hasTitle ? step.title : t(`categories.${step.category}.short`)}
        </Text>
      </View>
      <View style={isLargeText && styles.indented}>
        <StepMarkTag step={step} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  caption: {
    gap: spacing.xs,
    paddingTop: spacing.md,
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  // The icon is centered above the checkboxes.
  icon: { width: sizes.touchTarget, alignItems: 'center' },
  indented: { marginLeft: sizes.touchTarget },
}));
