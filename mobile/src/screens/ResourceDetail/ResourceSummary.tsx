import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Resource } from '@/api/generated/schema';
import { CategoryTag } from '@/components/CategoryTag';
import { ResourceTile } from '@/components/ResourceTile';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { WrapRow } from '@/components/WrapRow';
import { formatMiles } from '@/domain/formatMiles';
import { getResourceDistance } from '@/domain/resources';
import { useDeviceCounty } from '@/hooks/useDeviceCounty';

import { useStyles } from './styles';

export function ResourceSummary({ resource }: { resource: Resource }): ReactElement {
  const { t } = useTranslation('directory');
  const styles = useStyles();
  const { state, position, locateIfPermitted } = useDeviceCounty();
  const hasCoordinates = resource.lat !== null;
  useEffect(() => {
    if (hasCoordinates) void locateIfPermitted();
  }, [hasCoordinates, locateIfPermitted]);
  const distanceMiles = state.status === 'outside' ? null : getResourceDistance(resource, position);

  return (
    <View style={styles.summary}>
      <View style={styles.typeRow}>
        <ResourceTile resource={resource} />
        <Text variant="bodyStrong" color="onSurfaceVariant" style={styles.fill}>
          {resource.typeLabel}
        </Text>
      </View>
      <Text variant="title" selectable>
        {resource.name}
      </Text>
      <WrapRow>
        {resource.categories.map((category) => (
          <CategoryTag key={category} category={category} />
        ))}
        {resource.veteranFocused && (
          <Tag icon="shield-star-outline" tone="info" label={t('resource.veteranFocused')} />
        )}
        {distanceMiles !== null && (
          <Tag
            icon="map-marker-distance"
            label={t('resource.distance', { miles: formatMiles(distanceMiles) })}
          />
        )}
      </WrapRow>
      <Text>{resource.description}</Text>
    </View>
  );
}
