import { useRef } from 'react';

import { DEFAULT_RATING } from '../constants/limits.js';

import { useFormFields } from './useFormFields.js';

const EMPTY_CONTACT = { name: '', rating: DEFAULT_RATING, note: '' };

export function useContactForm({ name, rating, note } = EMPTY_CONTACT) {
  const form = useFormFields({ name, rating, note });
  const nameInputRef = useRef(null);

  /** Empties the form and keeps the keyboard open on the name. */
  function startNextContact() {
    form.resetValues(EMPTY_CONTACT);
    nameInputRef.current?.focus();
  }

  function attachNameInput(input) {
    nameInputRef.current = input;
  }

  return { ...form, attachNameInput, startNextContact };
}
