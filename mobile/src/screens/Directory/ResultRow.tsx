import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Category, County, Resource } from '@/api/generated/schema';
import { ResourceRow } from '@/components/ResourceRow';
import type { DirectoryEntry } from '@/domain/directoryResults';
import { isInServiceArea, isShelterWithoutPhone } from '@/domain/resources';

interface ResultRowProps extends DirectoryEntry {
  county: County;
  category: Category | null;
  coordinatedEntry: Resource | undefined;
}

export function ResultRow({ county, coordinatedEntry, ...rowProps }: ResultRowProps): ReactElement {
  const { t } = useTranslation('directory');
  const navigation = useNavigation();
  const { resource } = rowProps;
  const isLocal = resource.county === county;
  const areaLabel = isInServiceArea(resource, county)
    ? t(resource.isStatewide ? 'results.statewide' : 'results.serves', { county })
    : t('results.nearby', { county: resource.county });
  return (
    <ResourceRow
      {...rowProps}
      areaLabel={isLocal ? undefined : areaLabel}
      coordinatedEntry={isShelterWithoutPhone(resource) ? coordinatedEntry : undefined}
      onPress={() => navigation.navigate('ResourceDetail', { resourceId: resource.id })}
    />
  );
}
