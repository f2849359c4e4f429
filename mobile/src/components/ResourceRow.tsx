import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Category, Resource } from '@/api/generated/schema';
import { formatMiles } from '@/domain/formatMiles';
import { getSpokenPhone } from '@/domain/phone';
import { isOutdated } from '@/domain/resources';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useOpenLink } from '@/hooks/useOpenLink';
import { useToday } from '@/hooks/useToday';
import { createStyles } from '@/theme/createStyles';

import { Card } from './Card';
import { IconButton } from './IconButton';
import { joinLabels } from './joinLabels';
import { ResourceTile } from './ResourceTile';
import { ScalePressable } from './ScalePressable';
import { Tag } from './Tag';
import { Text } from './Text';
import { WrapRow } from './WrapRow';

interface ResourceRowProps {
  resource: Resource;
  onPress: () => void;
  category?: Category | null;
  distanceMiles?: number | null;
  /** Says why a resource from another county is listed. */
  areaLabel?: string;
  /** The line to call instead, for a shelter that has no phone number. */
  coordinatedEntry?: Resource;
}

export function ResourceRow({
  resource,
  onPress,
  category,
  distanceMiles = null,
  areaLabel,
  coordinatedEntry,
}: ResourceRowProps): ReactElement {
  const { t } = useTranslation('directory');
  const styles = useStyles();
  const today = useToday();
  const isNarrow = useIsNarrowLayout();
  const { call } = useOpenLink();
  const { name: contactName, phone } = coordinatedEntry ?? resource;
  const details = [
    resource.typeLabel,
    resource.city,
    distanceMiles !== null && t('resource.distance', { miles: formatMiles(distanceMiles) }),
  ].filter(Boolean);
  const note = coordinatedEntry && t('resource.callCoordinatedEntry', { phone });
  const tags = resource.active
    ? [
        { label: resource.veteranFocused && t('resource.veteranFocused'), tone: 'info' as const },
        { label: areaLabel, tone: 'neutral' as const },
        { label: isOutdated(resource, today) && t('resource.outdated'), tone: 'neutral' as const },
      ].filter(({ label }) => label)
    : [{ label: t('resource.unavailable'), tone: 'error' as const }];

  return (
    <Card style={styles.card}>
      <ScalePressable
        testID="resource-row"
        scale="row"
        aria-label={joinLabels(resource.name, ...details, note, ...tags.map(({ label }) => label))}
        onPress={() => onPress()}
        style={[styles.summary, isNarrow && styles.summaryWithoutTile]}
      >
        {!isNarrow && <ResourceTile resource={resource} category={category} />}
        <View style={styles.texts}>
          <Text variant="bodyStrong">{resource.name}</Text>
          <Text variant="secondary">{details.join(' · ')}</Text>
          {note && (
            <Text variant="label" color="primary">
              {note}
            </Text>
          )}
          {tags.length > 0 && (
            <WrapRow style={styles.tags}>
              {tags.map(
                ({ label, tone }) => label && <Tag key={label} label={label} tone={tone} />,
              )}
            </WrapRow>
          )}
        </View>
      </ScalePressable>
      {resource.active && phone && (
        <IconButton
          icon="phone"
          variant="tonal"
          label={t('resource.call', { name: contactName, phone: getSpokenPhone(phone) })}
          onPress={() => call(phone)}
          style={styles.callButton}
        />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: 0, padding: 0 },
  summary: { flex: 1, flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  summaryWithoutTile: { paddingLeft: spacing.lg, paddingRight: spacing.sm },
  texts: { flex: 1, justifyContent: 'center', gap: spacing.xxs },
  tags: { gap: spacing.xs, paddingTop: spacing.xs },
  callButton: { marginVertical: spacing.md, marginRight: spacing.md },
}));
