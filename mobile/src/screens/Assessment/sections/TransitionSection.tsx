import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceCard } from '@/components/ChoiceCard';
import { OptionGrid } from '@/components/OptionGrid';
import { DateField } from '@/components/DateField';
import { getReleaseDateRange } from '@/domain/assessment';
import { useToday } from '@/hooks/useToday';
import { useAppTheme } from '@/theme/useAppTheme';

import { useFormState } from '../FormContext';
import { Question } from '../Question';
import { useStyles } from '../styles';

const TRANSITION_OPTIONS = [
  { value: 'incarceration', icon: 'door-open', pastel: 'peach' },
  { value: 'military', icon: 'medal-outline', pastel: 'green' },
] as const;

const STATUS_OPTIONS = [
  { value: 'pre_release', icon: 'calendar-clock-outline', pastel: 'lavender' },
  { value: 'released', icon: 'home-outline', pastel: 'blue' },
] as const;

export function TransitionSection(): ReactElement {
  const { t } = useTranslation('assessment');
  const { pastels } = useAppTheme();
  const styles = useStyles();
  const today = useToday();
  const { answers, pronoun, errorMessages, updateAnswers } = useFormState();
  const { transitionType, releaseStatus, releaseDate } = answers;
  const title = t(`transition.title.${pronoun}`);
  const statusTitle = transitionType && t(`transition.statusQuestion.${transitionType}.${pronoun}`);

  // The later questions are worded for the transition, so they appear once it is chosen.
  return (
    <>
      <Question variant="title" field="transitionType" title={title} hint={t('transition.hint')}>
        <OptionGrid role="radiogroup" label={title}>
          {TRANSITION_OPTIONS.map(({ value, icon, pastel }) => (
            <ChoiceCard
              key={value}
              layout="tile"
              title={t(`transition.options.${value}`)}
              icon={icon}
              colors={pastels[pastel]}
              isSelected={transitionType === value}
              onPress={() => updateAnswers({ transitionType: value })}
              style={styles.option}
            />
          ))}
        </OptionGrid>
      </Question>
      {transitionType && statusTitle && (
        <>
          <Question variant="heading" field="releaseStatus" title={statusTitle}>
            <OptionGrid role="radiogroup" label={statusTitle}>
              {STATUS_OPTIONS.map(({ value, icon, pastel }) => (
                <ChoiceCard
                  key={value}
                  layout="tile"
                  title={t(`transition.statusOptions.${transitionType}.${value}`)}
                  icon={icon}
                  colors={pastels[pastel]}
                  isSelected={releaseStatus === value}
                  onPress={() => updateAnswers({ releaseStatus: value })}
                  style={styles.option}
                />
              ))}
            </OptionGrid>
          </Question>
          <Question field="releaseDate">
            <DateField
              label={t(`transition.date.${transitionType}`)}
              hint={t('transition.dateHint')}
              error={errorMessages.releaseDate}
              value={releaseDate}
              onChange={(date) => updateAnswers({ releaseDate: date })}
              {...getReleaseDateRange(releaseStatus, today)}
            />
          </Question>
        </>
      )}
    </>
  );
}
