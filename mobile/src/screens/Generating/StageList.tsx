import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type GenerationStage, generationStageValues } from '@/api/generated/schema';
import { Icon } from '@/components/Icon';
import { joinLabels } from '@/components/joinLabels';
import { RowGroup } from '@/components/RowGroup';
import { useRowStyles } from '@/components/rowStyles';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppTheme } from '@/theme/useAppTheme';

import { useStyles } from './styles';

interface StageRowProps {
  stage: GenerationStage;
  state: 'done' | 'current' | 'pending';
}

function StageRow({ stage, state }: StageRowProps): ReactElement {
  const { t } = useTranslation('assessment');
  const { colors } = useAppTheme();
  const rowStyles = useRowStyles();
  const styles = useStyles();
  const label = t(`generating.stages.${stage}`);
  const isCurrent = state === 'current';
  useAnnouncement(isCurrent ? label : undefined);
  return (
    <View
      accessible
      role="status"
      aria-label={joinLabels(label, t(`generating.stageStates.${state}`))}
      aria-live={isCurrent ? 'polite' : 'off'}
      style={rowStyles.row}
    >
      <View style={styles.stageMark}>
        {state === 'done' && <Icon name="check-circle" color={colors.success} />}
        {isCurrent && <Spinner />}
        {state === 'pending' && <Icon name="circle-outline" color={colors.outline} />}
      </View>
      <Text
        variant={isCurrent ? 'bodyStrong' : 'body'}
        color={isCurrent ? 'onSurface' : 'onSurfaceVariant'}
        style={rowStyles.texts}
      >
        {label}
      </Text>
    </View>
  );
}

export function StageList({ currentStage }: { currentStage: GenerationStage }): ReactElement {
  const styles = useStyles();
  const currentIndex = generationStageValues.indexOf(currentStage);
  function getState(index: number): StageRowProps['state'] {
    if (index === currentIndex) return 'current';
    return index < currentIndex ? 'done' : 'pending';
  }
  return (
    <RowGroup style={styles.fullWidth}>
      {generationStageValues.map((stage, index) => (
        <StageRow key={stage} stage={stage} state={getState(index)} />
      ))}
    </RowGroup>
  );
}
