import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceCard } from '@/components/ChoiceCard';
import { TextField } from '@/components/TextField';
import { changeSubjectType, MAX_SUBJECT_LABEL_LENGTH } from '@/domain/assessment';
import { useAppTheme } from '@/theme/useAppTheme';

import { useFormState } from '../FormContext';
import { Question } from '../Question';
import { useStyles } from '../styles';

const OPTIONS = [
  { value: 'self', icon: 'account-outline', pastel: 'blue' },
  { value: 'loved_one', icon: 'heart-outline', pastel: 'pink' },
  { value: 'client', icon: 'briefcase-account-outline', pastel: 'lavender' },
] as const;

export function SubjectSection(): ReactElement {
  const { t } = useTranslation('assessment');
  const { pastels } = useAppTheme();
  const styles = useStyles();
  const { answers, subjectLabel, profile, pronoun, errorMessages, updateAnswers, setSubjectLabel } =
    useFormState();
  const title = t('subject.title');
  return (
    <>
      <Question variant="title" field="subjectType" title={title} hint={t('subject.hint')}>
        <View role="radiogroup" aria-label={title} style={styles.stack}>
          {OPTIONS.map(({ value, icon, pastel }) => (
            <ChoiceCard
              key={value}
              title={t(`subject.options.${value}.title`)}
              description={t(`subject.options.${value}.description`)}
              icon={icon}
              colors={pastels[pastel]}
              isSelected={answers.subjectType === value}
              onPress={() => updateAnswers(changeSubjectType(answers, value, profile))}
            />
          ))}
        </View>
      </Question>
      {pronoun === 'other' && (
        <Question field="subjectLabel">
          <TextField
            label={t('subject.label')}
            hint={t('subject.labelHint')}
            error={errorMessages.subjectLabel}
            value={subjectLabel}
            onChangeText={setSubjectLabel}
            maxLength={MAX_SUBJECT_LABEL_LENGTH}
            hasCounter
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="done"
          />
        </Question>
      )}
    </>
  );
}
