import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Category, categoryValues, type Step } from '@/api/generated/schema';
import { CategoryTile } from '@/components/CategoryTile';
import { CheckboxRow } from '@/components/CheckboxRow';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import type { ExportOptions } from '@/domain/planDocument/redactPlan';

import { useStyles } from './styles';

interface OptionsSheetProps {
  isVisible: boolean;
  steps: readonly Step[];
  options: ExportOptions;
  footer: ReactNode;
  onChange: (options: ExportOptions) => void;
  onClose: () => void;
}

export function OptionsSheet({
  steps,
  options,
  onChange,
  ...sheetProps
}: OptionsSheetProps): ReactElement {
  const { t } = useTranslation(['planExport', 'common']);
  const styles = useStyles();
  const categories = categoryValues.filter((category) =>
    steps.some((step) => step.category === category),
  );

  function setCategoryIncluded(category: Category, isIncluded: boolean): void {
    const others = options.omittedCategories.filter((omitted) => omitted !== category);
    onChange({ ...options, omittedCategories: isIncluded ? others : [...others, category] });
  }

  return (
    <Sheet title={t('options.title')} {...sheetProps}>
      <RowGroup>
        <SwitchRow
          label={t('options.notes')}
          description={t('options.notesDescription')}
          isOn={options.includesNotes}
          onChange={(includesNotes) => onChange({ ...options, includesNotes })}
        />
      </RowGroup>
      <View style={styles.explanation}>
        <Text variant="heading">{t('options.topics')}</Text>
        <Text variant="secondary">{t('options.topicsDescription')}</Text>
        <Text variant="label">{t('options.ownWordsWarning')}</Text>
      </View>
      <RowGroup>
        {categories.map((category) => (
          <CheckboxRow
            key={category}
            label={t(`common:categories.${category}.long`)}
            isChecked={!options.omittedCategories.includes(category)}
            onChange={(isChecked) => setCategoryIncluded(category, isChecked)}
            right={<CategoryTile category={category} size={32} />}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
