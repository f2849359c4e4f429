import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Resource, Step } from '@/api/generated/schema';
import type { IconName } from '@/components/Icon';
import { InfoRow } from '@/components/InfoList';
import { RowGroup } from '@/components/RowGroup';
import { Text } from '@/components/Text';

interface ReplacementChoicesProps {
  step: Step;
  resources: Resource[];
  onSelect: (resourceId: string) => void;
}

export function ReplacementChoices({
  step,
  resources,
  onSelect,
}: ReplacementChoicesProps): ReactElement {
  const { t } = useTranslation('directory');
  return (
    <>
      <Text>{t('addToPlan.replaceMessage', { count: resources.length, step: step.title })}</Text>
      <RowGroup>
        {resources.map(({ id, name, active, typeIcon, typeLabel }) => (
          <InfoRow
            key={id}
            icon={typeIcon as IconName}
            title={name}
            description={active ? typeLabel : t('resource.unavailable')}
            trailingIcon="swap-horizontal"
            onPress={() => onSelect(id)}
          />
        ))}
      </RowGroup>
    </>
  );
}
