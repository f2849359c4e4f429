import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Tag } from '../Tag';

/** Shows "2 of 5" beside a heading. */
export function CountTag({
  doneCount,
  totalCount,
}: {
  doneCount: number;
  totalCount: number;
}): ReactElement {
  const { t } = useTranslation('plan');
  // The wrapper lets a row centre the tag, which aligns itself to the start.
  return (
    <View>
      <Tag
        tone={doneCount === totalCount ? 'success' : 'neutral'}
        label={t('doneCount', { doneCount, totalCount })}
      />
    </View>
  );
}
