import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import type { z } from 'zod';

interface TextFormField {
  ref: (input: TextInput | null) => void;
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

interface TextFormOptions<Name extends string> {
  schema: z.ZodType<Record<Name, string>>;
  initialValues: Record<Name, string>;
  /** Called with valid values, and not again until it has settled. */
  onSubmit: (values: Record<Name, string>) => Promise<void>;
}

interface TextForm<Name> {
  isSubmitting: boolean;
  getFieldProps: (name: Name) => TextFormField;
  focusField: (name: Name) => void;
  submitForm: () => void;
}

/** A form of text fields. Errors appear after the first submit, and then follow each keystroke. */
export function useTextForm<Name extends string>({
  schema,
  initialValues,
  onSubmit,
}: TextFormOptions<Name>): TextForm<Name> {
  const inputs = useRef(new Map<PropertyKey | undefined, TextInput | null>());
  const [values, setValues] = useState(initialValues);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const result = schema.safeParse(values);
  const shownIssues = wasSubmitted ? result.error?.issues : [];

  function submitForm(): void {
    if (isSubmitting) return;
    setWasSubmitted(true);
    if (!result.success) return inputs.current.get(result.error.issues[0]?.path[0])?.focus();
    setIsSubmitting(true);
    void onSubmit(result.data).finally(() => setIsSubmitting(false));
  }

  return {
    isSubmitting,
    submitForm,
    focusField: (name) => inputs.current.get(name)?.focus(),
    getFieldProps: (name) => ({
      ref: (input) => void inputs.current.set(name, input),
      value: values[name],
      error: shownIssues?.find((issue) => issue.path[0] === name)?.message,
      onChangeText: (text) => setValues((previousValues) => ({ ...previousValues, [name]: text })),
    }),
  };
}
