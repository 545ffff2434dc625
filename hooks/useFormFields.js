import { useState } from 'react';

import { useTranslation } from '../context/TranslationContext.jsx';
import { formatFieldError } from '../domain/text/formatters.js';

/** The values of a form, and the field errors that its store action returned. */
export function useFormFields(initialValues) {
  const { t } = useTranslation();
  const [savedValues, setSavedValues] = useState(initialValues);
  const [values, setValues] = useState(initialValues);
  const [fieldErrors, setFieldErrors] = useState({});

  function setValue(field, value) {
    setValues((current) => ({ ...current, [field]: value }));
    setFieldErrors((current) =>
      Object.fromEntries(Object.entries(current).filter(([path]) => !path.startsWith(field))),
    );
  }

  /** Shows the field errors of the action's `result`. Returns true if the action succeeded. */
  function acceptResult({ refusal }) {
    setFieldErrors(refusal?.fieldErrors ?? {});
    return !refusal;
  }

  function resetValues(nextValues) {
    setSavedValues(nextValues);
    setValues(nextValues);
  }

  const getError = (path) => formatFieldError(t, fieldErrors[path]);

  function getInputProps(field) {
    return {
      value: values[field],
      error: getError(field),
      onChangeText: (text) => setValue(field, text),
    };
  }

  return {
    values,
    setValue,
    acceptResult,
    resetValues,
    isDirty: JSON.stringify(values) !== JSON.stringify(savedValues),
    getError,
    getInputProps,
  };
}
