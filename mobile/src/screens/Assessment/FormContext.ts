import { createContext, use } from 'react';

import type { DraftAnswers, Profile } from '@/api/generated/schema';
import type { RequiredField } from '@/domain/assessment';

export interface FormState {
  answers: DraftAnswers;
  subjectLabel: string;
  profile: Profile;
  /** Selects "you" or "they" in a question. */
  pronoun: 'self' | 'other';
  errorMessages: Partial<Record<RequiredField, string>>;
  /** A new object for each failed attempt to leave a section. */
  scrollRequest: { field: RequiredField } | null;
  scrollToOffset: (offset: number) => void;
  updateAnswers: (changes: DraftAnswers) => void;
  setSubjectLabel: (subjectLabel: string) => void;
}

export const FormContext = createContext<FormState | null>(null);

export function useFormState(): FormState {
  const state = use(FormContext);
  if (!state) throw new Error('useFormState requires a FormContext provider');
  return state;
}
