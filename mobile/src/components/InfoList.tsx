import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppTheme } from '@/theme/useAppTheme';

import { Icon, type IconName } from './Icon';
import { joinLabels } from './joinLabels';
import { RowGroup } from './RowGroup';
import { useRowStyles } from './rowStyles';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

export interface InfoItem {
  icon: IconName;
  title: string;
  description?: string;
  onPress?: () => void;
  /** Defaults to a chevron on a pressable row. */
  trailingIcon?: IconName;
  'aria-label'?: string;
  accessibilityHint?: string;
}

export function InfoRow({
  icon,
  title,
  description,
  onPress,
  trailingIcon = 'chevron-right',
  'aria-label': ariaLabel,
  accessibilityHint,
}: InfoItem): ReactElement {
  const { colors } = useAppTheme();
  const styles = useRowStyles();
  const content = (
    <>
      <Icon name={icon} color={colors.primary} />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        {!!description && (
          <Text variant="secondary" selectable={!onPress}>
            {description}
          </Text>
        )}
      </View>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <ScalePressable
      scale="row"
      aria-label={ariaLabel ?? joinLabels(title, description)}
      accessibilityHint={accessibilityHint}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
      <Icon name={trailingIcon} size={20} />
    </ScalePressable>
  );
}

export function InfoList({ items }: { items: readonly InfoItem[] }): ReactElement {
  return (
    <RowGroup>
      {items.map((item) => (
        <InfoRow key={item.title} {...item} />
      ))}
    </RowGroup>
  );
}
