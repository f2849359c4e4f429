import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { County } from '@/api/generated/schema';
import { Icon } from '@/components/Icon';
import { joinLabels } from '@/components/joinLabels';
import { ScalePressable } from '@/components/ScalePressable';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';

import { useStyles } from './styles';

interface ServingGroupHeaderProps {
  county: County;
  count: number;
  isExpanded: boolean;
  /** Omitted when the group cannot be collapsed. */
  onToggle?: () => void;
}

export function ServingGroupHeader({
  county,
  count,
  isExpanded,
  onToggle,
}: ServingGroupHeaderProps): ReactElement {
  const { t } = useTranslation('directory');
  const styles = useStyles();
  const title = t('results.servingTitle', { county });
  const subtitle = t('results.servingCount', { count });
  if (!onToggle) return <SectionHeader title={title} />;
  return (
    <ScalePressable
      scale="row"
      aria-label={joinLabels(title, subtitle)}
      aria-expanded={isExpanded}
      onPress={onToggle}
      style={styles.groupHeader}
    >
      <View style={styles.fill}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="secondary">{subtitle}</Text>
      </View>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
    </ScalePressable>
  );
}
