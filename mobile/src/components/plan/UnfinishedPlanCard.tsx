import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlanListItem } from '@/api/generated/schema';
import { createStyles } from '@/theme/createStyles';
import { useAppTheme } from '@/theme/useAppTheme';

import { Button } from '../Button';
import { HelpButton } from '../HelpButton';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { WrapRow } from '../WrapRow';
import { TileCard } from './TileCard';
import { usePlanSubtitle } from './usePlanSubtitle';

interface UnfinishedPlanCardProps {
  plan: PlanListItem;
  /** False on a screen that has its own help button. */
  hasHelpButton?: boolean;
  right?: ReactNode;
}

/** A plan that is generating or has failed. */
export function UnfinishedPlanCard({
  plan,
  hasHelpButton = true,
  right,
}: UnfinishedPlanCardProps): ReactElement {
  const { t } = useTranslation(['plan', 'common']);
  const { tones } = useAppTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const subtitle = usePlanSubtitle(plan);
  const isFailed = plan.status === 'failed';
  const status = isFailed ? 'failed' : 'generating';
  const tone = isFailed ? 'error' : 'info';
  return (
    <TileCard
      icon={isFailed ? 'alert-circle-outline' : 'progress-clock'}
      colors={tones[tone]}
      title={t(`${status}.title`)}
      description={t(`${status}.message`)}
      right={right}
    >
      <WrapRow>
        <Tag tone={tone} label={t(`status.${status}`)} />
        <Text variant="secondary" style={styles.subtitle}>
          {subtitle}
        </Text>
      </WrapRow>
      <WrapRow>
        <Button
          isCompact
          variant={isFailed ? 'primary' : 'tonal'}
          label={isFailed ? t('common:actions.retry') : t('generating.view')}
          onPress={() => navigation.navigate('Generating', { assessmentId: plan.assessmentId })}
          style={styles.action}
        />
        {isFailed && hasHelpButton && <HelpButton isCompact style={styles.action} />}
      </WrapRow>
    </TileCard>
  );
}

const useStyles = createStyles(() => ({
  subtitle: { flexShrink: 1 },
  action: { flexGrow: 1 },
}));
