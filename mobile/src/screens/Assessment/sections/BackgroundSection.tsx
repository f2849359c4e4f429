import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type IdDocument, idDocumentValues, supervisionTypeValues } from '@/api/generated/schema';
import { ChoiceChip } from '@/components/ChoiceChip';
import { OptionGrid } from '@/components/OptionGrid';
import { TextField } from '@/components/TextField';
import { MAX_CONVICTION_TYPE_LENGTH, toggleValue } from '@/domain/assessment';

import { ChipQuestion } from '../ChipQuestion';
import { useFormState } from '../FormContext';
import { Question } from '../Question';
import { useStyles } from '../styles';

function IdDocumentsQuestion(): ReactElement {
  const { t } = useTranslation('assessment');
  const styles = useStyles();
  const { answers, pronoun, updateAnswers } = useFormState();
  const { idDocuments, isVeteran, transitionType } = answers;
  const title = t(`background.idDocuments.${pronoun}`);
  // An empty list means "none of these", and an absent one means unanswered.
  const hasNone = idDocuments?.length === 0;
  const asksForDd214 = isVeteran || transitionType === 'military' || idDocuments?.includes('dd214');
  const options = idDocumentValues.filter((option) => option !== 'dd214' || asksForDd214);

  function toggleDocument(option: IdDocument): void {
    const selectedDocuments = toggleValue(idDocuments, option);
    updateAnswers({ idDocuments: selectedDocuments.length > 0 ? selectedDocuments : undefined });
  }

  return (
    <Question title={title}>
      <OptionGrid role="group" label={title}>
        {options.map((option) => (
          <ChoiceChip
            key={option}
            role="checkbox"
            label={t(`background.idDocumentOptions.${option}`)}
            isSelected={idDocuments?.includes(option) ?? false}
            onPress={() => toggleDocument(option)}
            style={styles.option}
          />
        ))}
        <ChoiceChip
          role="checkbox"
          label={t('background.idDocumentOptions.none')}
          isSelected={hasNone}
          onPress={() => updateAnswers({ idDocuments: hasNone ? undefined : [] })}
          style={styles.option}
        />
      </OptionGrid>
    </Question>
  );
}

export function BackgroundSection(): ReactElement {
  const { t } = useTranslation('assessment');
  const { answers, pronoun, updateAnswers } = useFormState();
  const isMilitary = answers.transitionType === 'military';
  return (
    <>
      <Question variant="title" title={t(`background.title.${pronoun}`)} hint={t('optional')} />
      {!isMilitary && (
        <ChipQuestion
          title={t(`background.isVeteran.${pronoun}`)}
          options={[true, false]}
          value={answers.isVeteran}
          getLabel={(isVeteran) => t(isVeteran ? 'yesNo.yes' : 'yesNo.no')}
          onChange={(isVeteran) => updateAnswers({ isVeteran })}
        />
      )}
      <IdDocumentsQuestion />
      {!isMilitary && (
        <>
          <ChipQuestion
            title={t(`background.supervision.${answers.releaseStatus ?? 'released'}.${pronoun}`)}
            options={supervisionTypeValues}
            value={answers.supervisionType}
            getLabel={(option) => t(`background.supervisionOptions.${option}`)}
            onChange={(supervisionType) => updateAnswers({ supervisionType })}
          />
          <TextField
            label={t('background.conviction')}
            hint={t('background.convictionHint')}
            value={answers.convictionType ?? ''}
            onChangeText={(text) => updateAnswers({ convictionType: text || undefined })}
            maxLength={MAX_CONVICTION_TYPE_LENGTH}
            hasCounter
            // Keeps the text out of the keyboard's suggestions on a shared phone.
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="done"
          />
        </>
      )}
    </>
  );
}
