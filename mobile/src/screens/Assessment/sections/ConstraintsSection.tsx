import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { budgetLevelValues, phoneAccessValues, transportModeValues } from '@/api/generated/schema';

import { ChipQuestion } from '../ChipQuestion';
import { useFormState } from '../FormContext';
import { Question } from '../Question';

export function ConstraintsSection(): ReactElement {
  const { t } = useTranslation('assessment');
  const { answers, pronoun, updateAnswers } = useFormState();
  return (
    <>
      <Question variant="title" title={t(`constraints.title.${pronoun}`)} hint={t('optional')} />
      <ChipQuestion
        title={t(`constraints.transport.${pronoun}`)}
        options={transportModeValues}
        value={answers.transportMode}
        getLabel={(option) => t(`constraints.transportOptions.${option}`)}
        onChange={(transportMode) => updateAnswers({ transportMode })}
      />
      <ChipQuestion
        title={t(`constraints.phone.${pronoun}`)}
        options={phoneAccessValues}
        columnCount={3}
        value={answers.phoneAccess}
        getLabel={(option) => t(`constraints.phoneOptions.${option}`)}
        onChange={(phoneAccess) => updateAnswers({ phoneAccess })}
      />
      <ChipQuestion
        title={t(`constraints.budget.${pronoun}`)}
        options={budgetLevelValues}
        columnCount={1}
        value={answers.budgetLevel}
        getLabel={(option) => t(`constraints.budgetOptions.${option}.label`)}
        getDescription={(option) => t(`constraints.budgetOptions.${option}.description`)}
        onChange={(budgetLevel) => updateAnswers({ budgetLevel })}
      />
    </>
  );
}
