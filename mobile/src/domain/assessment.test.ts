import type { DraftAnswers } from '@/api/generated/schema';

import { changeSubjectType, createDraftContent, findAnswerErrors } from './assessment';

const TODAY = '2028-02-29';
const WAKE_VETERAN = { role: 'veteran', county: 'Wake', isVeteran: true } as const;
const COMPLETE_ANSWERS: DraftAnswers = {
  subjectType: 'self',
  transitionType: 'incarceration',
  releaseStatus: 'pre_release',
  releaseDate: '2028-04-01',
  county: 'Wake',
  needs: ['housing'],
};

function findErrorCodes(overrides: DraftAnswers, subjectLabel = '') {
  const answers = { ...COMPLETE_ANSWERS, ...overrides };
  return findAnswerErrors({ subjectLabel, section: 6, answers }, TODAY).map(({ code }) => code);
}

describe('findAnswerErrors', () => {
  it('lists missing answers in section order', () => {
    const errors = findAnswerErrors({ subjectLabel: '', section: 1, answers: {} }, TODAY);

    expect(errors.map(({ section }) => section)).toEqual([1, 2, 2, 2, 3, 4]);
  });

  it('requires at least one need', () => {
    expect(findErrorCodes({ needs: [] })).toEqual(['needs']);
  });

  it('requires a non-blank label for someone else', () => {
    expect(findErrorCodes({ subjectType: 'client' }, '  ')).toEqual(['subjectLabel']);
  });

  it.each([
    ['pre_release', '2028-02-29', []],
    ['released', '2028-02-29', []],
    ['pre_release', '2033-02-28', []],
    ['pre_release', '2033-03-01', ['dateTooFarAhead']],
    ['pre_release', '2028-02-28', ['dateInPast']],
    ['released', '2028-03-01', ['dateInFuture']],
    ['released', '1900-01-01', ['dateTooLongAgo']],
  ] as const)('for %s on %s returns %j', (releaseStatus, releaseDate, expectedCodes) => {
    expect(findErrorCodes({ releaseStatus, releaseDate })).toEqual(expectedCodes);
  });
});

describe('profile defaults', () => {
  it('fill a draft for the user', () => {
    expect(createDraftContent(WAKE_VETERAN).answers).toEqual({
      subjectType: 'self',
      county: 'Wake',
      isVeteran: true,
    });
  });

  it("do not fill a supporter's draft", () => {
    const { answers } = createDraftContent({ ...WAKE_VETERAN, role: 'supporter' });

    expect(answers).toEqual({ subjectType: 'loved_one' });
  });

  it('are removed when the subject changes to someone else', () => {
    const { answers } = createDraftContent(WAKE_VETERAN);

    expect(changeSubjectType(answers, 'client', WAKE_VETERAN)).toEqual({ subjectType: 'client' });
  });

  it('do not replace a county that the user chose', () => {
    const answers = changeSubjectType({ county: 'Tyrrell' }, 'self', WAKE_VETERAN);

    expect(answers.county).toBe('Tyrrell');
  });
});
