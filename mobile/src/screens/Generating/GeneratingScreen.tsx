import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { HelpButton } from '@/components/HelpButton';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useDevice } from '@/device/DeviceContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { StackScreenProps } from '@/navigation/routes';

import { PROBLEM_VIEWS } from './problems';
import { PulsingIcon } from './PulsingIcon';
import { StageList } from './StageList';
import { useStyles } from './styles';
import { useGeneration } from './useGeneration';

export function GeneratingScreen({
  navigation,
  route,
}: StackScreenProps<'Generating'>): ReactElement {
  const { assessmentId } = route.params;
  const { t } = useTranslation(['assessment', 'common']);
  const styles = useStyles();
  const { haptics } = useDevice();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const { state, hasPollError, retry } = useGeneration(assessmentId);
  const readyPlanId = state.status === 'ready' ? state.planId : undefined;
  const problem = state.status === 'stopped' ? state.problem : undefined;
  useAnnouncement(problem && t(`generating.problems.${problem}.title`));

  // While Help covers this screen, the plan opens when the user returns.
  useEffect(() => {
    if (!readyPlanId || !isFocused) return;
    haptics.playSuccess();
    navigation.replace('PlanDetail', { planId: readyPlanId });
  }, [haptics, isFocused, navigation, readyPlanId]);

  const frameProps = {
    margin: 'form',
    backIcon: 'close',
    onBack: () => navigation.goBack(),
    right: <HelpButton isCompact />,
  } as const;

  if (!problem) {
    const isDelayed = !isOnline || hasPollError;
    return (
      <Screen {...frameProps}>
        <EmptyState
          illustration={<PulsingIcon />}
          title={t('generating.title')}
          message={t(isDelayed ? 'generating.delayedStatus' : 'generating.status')}
          style={styles.state}
        >
          {isDelayed && (
            <Banner
              tone="warning"
              icon={isOnline ? 'cloud-sync-outline' : 'wifi-off'}
              message={t(isOnline ? 'generating.pollFailed' : 'generating.offline')}
              style={styles.fullWidth}
            />
          )}
          <StageList currentStage={state.status === 'running' ? state.stage : 'scheduling'} />
          {!isDelayed && (
            <Text variant="secondary" align="center">
              {t('generating.leaveHint')}
            </Text>
          )}
        </EmptyState>
      </Screen>
    );
  }

  const { icon, actions, reassurance } = PROBLEM_VIEWS[problem];
  const buttonProps = {
    retry: { label: t('common:actions.retry'), onPress: retry },
    changeAnswers: {
      label: t('generating.changeAnswers'),
      onPress: () => navigation.replace('Assessment', { draftId: assessmentId }),
    },
    seePlans: {
      label: t('seePlans'),
      onPress: () => navigation.popTo('Tabs', { screen: 'Plans' }),
    },
  };
  return (
    <Screen
      {...frameProps}
      footer={actions.map((action, index) => (
        <Button key={action} variant={index === 0 ? 'primary' : 'text'} {...buttonProps[action]} />
      ))}
    >
      <EmptyState
        icon={icon}
        tone="warning"
        title={t(`generating.problems.${problem}.title`)}
        message={t(`generating.problems.${problem}.message`)}
        style={styles.state}
      >
        {reassurance && (
          <Banner
            tone="success"
            message={t(`generating.${reassurance}`)}
            style={styles.fullWidth}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
