import { addYears } from 'date-fns/addYears';

import type {
  Draft,
  DraftAnswers,
  Profile,
  ReleaseStatus,
  Role,
  SubjectType,
} from '@/api/generated/schema';

import { type CalendarDate, parseCalendarDate, toCalendarDate } from './calendarDate';

export const SECTION_COUNT = 6;
export const MAX_SUBJECT_LABEL_LENGTH = 40;
export const MAX_CONVICTION_TYPE_LENGTH = 200;
export const MAX_OPEN_DRAFT_COUNT = 50;
const MAX_YEARS_AHEAD = 5;
const MAX_YEARS_AGO = 80;

export type DraftContent = Pick<Draft, 'subjectLabel' | 'section' | 'answers'>;
export type ProfileDefaults = Pick<Profile, 'role' | 'county' | 'isVeteran'>;

const SECTION_BY_REQUIRED_FIELD = {
  subjectType: 1,
  subjectLabel: 1,
  transitionType: 2,
  releaseStatus: 2,
  releaseDate: 2,
  county: 3,
  needs: 4,
} as const;

export type RequiredField = keyof typeof SECTION_BY_REQUIRED_FIELD;
type DateErrorCode = 'dateTooFarAhead' | 'dateTooLongAgo' | 'dateInFuture' | 'dateInPast';

export interface AnswerError {
  field: RequiredField;
  section: number;
  /** The field's name when its answer is missing. */
  code: RequiredField | DateErrorCode;
}

const SUBJECT_TYPE_BY_ROLE: Record<Role, SubjectType> = {
  self: 'self',
  veteran: 'self',
  supporter: 'loved_one',
  professional: 'client',
};

export function isForSomeoneElse({ subjectType }: DraftAnswers): boolean {
  return subjectType === 'loved_one' || subjectType === 'client';
}

/** Sets `subjectType`. Only a plan for the user takes `county` and `isVeteran` from `profile`. */
export function changeSubjectType(
  answers: DraftAnswers,
  subjectType: SubjectType,
  profile: ProfileDefaults,
): DraftAnswers {
  const { county, isVeteran } = answers;
  if (subjectType === 'self') {
    return {
      ...answers,
      subjectType,
      county: county ?? profile.county ?? undefined,
      isVeteran: isVeteran ?? (profile.isVeteran || undefined),
    };
  }
  if (answers.subjectType !== 'self') return { ...answers, subjectType };
  return {
    ...answers,
    subjectType,
    county: county === profile.county ? undefined : county,
    isVeteran: isVeteran === profile.isVeteran ? undefined : isVeteran,
  };
}

export function createDraftContent(profile: ProfileDefaults): DraftContent {
  const subjectType = SUBJECT_TYPE_BY_ROLE[profile.role ?? 'self'];
  return { subjectLabel: '', section: 1, answers: changeSubjectType({}, subjectType, profile) };
}

function addCalendarYears(date: CalendarDate, yearCount: number): CalendarDate {
  return toCalendarDate(addYears(parseCalendarDate(date), yearCount));
}

export function getReleaseDateRange(
  releaseStatus: ReleaseStatus | undefined,
  today: CalendarDate,
): { minimumDate: CalendarDate; maximumDate: CalendarDate } {
  return {
    minimumDate: releaseStatus === 'pre_release' ? today : addCalendarYears(today, -MAX_YEARS_AGO),
    maximumDate: releaseStatus === 'released' ? today : addCalendarYears(today, MAX_YEARS_AHEAD),
  };
}

function findDateErrorCode(
  { releaseStatus, releaseDate }: DraftAnswers,
  today: CalendarDate,
): DateErrorCode | undefined {
  if (!releaseDate) return undefined;
  const { minimumDate, maximumDate } = getReleaseDateRange(releaseStatus, today);
  if (releaseDate > maximumDate) return maximumDate === today ? 'dateInFuture' : 'dateTooFarAhead';
  if (releaseDate < minimumDate) return minimumDate === today ? 'dateInPast' : 'dateTooLongAgo';
  return undefined;
}

/** Returns the errors that prevent submission, in the order of the questions. */
export function findAnswerErrors(
  { subjectLabel, answers }: DraftContent,
  today: CalendarDate,
): AnswerError[] {
  const fields = Object.keys(SECTION_BY_REQUIRED_FIELD) as RequiredField[];
  const isMissing = (field: RequiredField): boolean =>
    field === 'subjectLabel'
      ? isForSomeoneElse(answers) && !subjectLabel.trim()
      : !answers[field]?.length;

  return fields.flatMap((field) => {
    const dateErrorCode = field === 'releaseDate' ? findDateErrorCode(answers, today) : undefined;
    const code = isMissing(field) ? field : dateErrorCode;
    return code ? [{ field, section: SECTION_BY_REQUIRED_FIELD[field], code }] : [];
  });
}

export function toggleValue<Value>(values: readonly Value[] = [], value: Value): Value[] {
  return values.includes(value) ? values.filter((item) => item !== value) : [...values, value];
}
