import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { categoryValues, yesNoUnknownValues } from '@/api/generated/schema';
import { categoryIcons } from '@/components/categoryIcons';
import { ChoiceCard } from '@/components/ChoiceCard';
import { OptionGrid } from '@/components/OptionGrid';
import { toggleValue } from '@/domain/assessment';
import { useAppTheme } from '@/theme/useAppTheme';

import { ChipQuestion } from '../ChipQuestion';
import { useFormState } from '../FormContext';
import { Question } from '../Question';
import { useStyles } from '../styles';

const YES_NO_FIELDS = ['hasHousing', 'takesMedication', 'hasChildren'] as const;

export function NeedsSection(): ReactElement {
  const { t } = useTranslation('assessment');
  const { categories } = useAppTheme();
  const styles = useStyles();
  const { answers, pronoun, updateAnswers } = useFormState();
  const title = t(`needs.title.${pronoun}`);
  // The required question is last, so that nobody can finish without passing the optional ones.
  return (
    <>
      <Question variant="title" title={t('needs.basics.title')} hint={t('needs.basics.hint')} />
      {YES_NO_FIELDS.map((field) => (
        <ChipQuestion
          key={field}
          title={t(`needs.${field}.${pronoun}`)}
          options={yesNoUnknownValues}
          columnCount={3}
          value={answers[field]}
          getLabel={(option) => t(`yesNo.${option}`)}
          onChange={(value) => updateAnswers({ [field]: value })}
        />
      ))}
      <Question variant="heading" field="needs" title={title} hint={t('needs.hint')}>
        <OptionGrid role="group" label={title}>
          {categoryValues.map((category) => (
            <ChoiceCard
              key={category}
              role="checkbox"
              layout="tile"
              title={t(`needs.options.${category}`)}
              icon={categoryIcons[category]}
              colors={categories[category]}
              isSelected={answers.needs?.includes(category) ?? false}
              onPress={() => updateAnswers({ needs: toggleValue(answers.needs, category) })}
              style={styles.option}
            />
          ))}
        </OptionGrid>
      </Question>
    </>
  );
}
