import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollViewInstance, View } from 'react-native';

import type { Profile } from '@/api/generated/schema';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import {
  type DraftContent,
  findAnswerErrors,
  isForSomeoneElse,
  SECTION_COUNT,
} from '@/domain/assessment';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBackInterception } from '@/hooks/useBackInterception';
import { useDoubleTapLock } from '@/hooks/useDoubleTapLock';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useToday } from '@/hooks/useToday';
import { SyncStatus } from '@/sync/SyncStatus';
import { useQueueState } from '@/sync/useQueueState';

import { FormContext, type FormState } from './FormContext';
import { SavedIndicator } from './SavedIndicator';
import { SectionProgress } from './SectionProgress';
import { BackgroundSection } from './sections/BackgroundSection';
import { ConstraintsSection } from './sections/ConstraintsSection';
import { CountySection } from './sections/CountySection';
import { NeedsSection } from './sections/NeedsSection';
import { SubjectSection } from './sections/SubjectSection';
import { TransitionSection } from './sections/TransitionSection';
import { useStyles } from './styles';

const SECTIONS = [
  SubjectSection,
  TransitionSection,
  CountySection,
  NeedsSection,
  BackgroundSection,
  ConstraintsSection,
];

interface AssessmentFormProps {
  content: DraftContent;
  profile: Profile;
  isSaved: boolean;
  onChange: (content: DraftContent) => void;
  onClose: () => void;
  onSubmit: () => void;
}

export function AssessmentForm({
  content,
  profile,
  isSaved,
  onChange,
  onClose,
  onSubmit,
}: AssessmentFormProps): ReactElement {
  const { t } = useTranslation(['assessment', 'common']);
  const styles = useStyles();
  const today = useToday();
  const isLargeText = useIsLargeText();
  const hasStorageError = useQueueState((state) => state.hasStorageError);
  const scrollRef = useRef<ScrollViewInstance>(null);
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);
  // A double tap on Next would skip an optional section, or submit the plan.
  const [isNextLocked, setIsNextLocked] = useDoubleTapLock();
  const [scrollRequest, setScrollRequest] = useState<FormState['scrollRequest']>(null);

  const { answers, subjectLabel } = content;
  const errors = findAnswerErrors(content, today);
  // A finished draft can become invalid, as when its release date passes. It opens at that answer.
  const blockingError = content.section === SECTION_COUNT ? errors[0] : undefined;
  const section = blockingError?.section ?? content.section;
  const Section = SECTIONS[section - 1] ?? SubjectSection;
  const isLastSection = section === SECTION_COUNT;
  const title = t('step', { section, sectionCount: SECTION_COUNT });
  useAnnouncement(title);

  function changeContent(changes: Partial<DraftContent>): void {
    setScrollRequest(null);
    setIsNextLocked(false);
    onChange({ ...content, section, ...changes });
  }

  function openSection(nextSection: number): void {
    Keyboard.dismiss();
    setAreErrorsVisible(false);
    changeContent({ section: nextSection });
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  function completeSection(): void {
    const error = errors.find((candidate) => candidate.section === section);
    if (error) {
      setAreErrorsVisible(true);
      setScrollRequest({ field: error.field });
    } else if (isLastSection) {
      onSubmit();
    } else {
      openSection(section + 1);
      setIsNextLocked(true);
    }
  }

  useBackInterception(section > 1, () => openSection(section - 1));

  const formState: FormState = {
    answers,
    subjectLabel,
    profile,
    pronoun: isForSomeoneElse(answers) ? 'other' : 'self',
    errorMessages: Object.fromEntries(
      areErrorsVisible || blockingError
        ? errors.map(({ field, code }) => [field, t(`errors.${code}`)])
        : [],
    ),
    scrollRequest,
    scrollToOffset: (y) => scrollRef.current?.scrollTo({ y }),
    updateAnswers: (changes) => changeContent({ answers: { ...answers, ...changes } }),
    setSubjectLabel: (label) => changeContent({ subjectLabel: label }),
  };

  // With large text the notice scrolls, because the fixed footer would fill a small screen.
  const plannerNotice = isLastSection && (
    <Text variant="secondary" align="center">
      {t(`plannerNotice.${profile.planner}`)}
    </Text>
  );

  return (
    <Screen
      margin="form"
      title={title}
      backIcon="close"
      onBack={onClose}
      right={isSaved && !hasStorageError && <SavedIndicator />}
      header={<SectionProgress section={section} />}
      scrollRef={scrollRef}
      contentStyle={styles.content}
      footer={
        <>
          {!isLargeText && plannerNotice}
          <ButtonRow weights={[1, 2]}>
            {section > 1 && (
              <Button
                variant="secondary"
                label={t('common:actions.back')}
                onPress={() => openSection(section - 1)}
              />
            )}
            <View pointerEvents={isNextLocked ? 'none' : 'auto'}>
              <Button
                label={isLastSection ? t('submit') : t('common:actions.next')}
                onPress={completeSection}
              />
            </View>
          </ButtonRow>
        </>
      }
    >
      {hasStorageError && <SyncStatus />}
      {isLargeText && plannerNotice}
      <FormContext value={formState}>
        <Section />
      </FormContext>
    </Screen>
  );
}
