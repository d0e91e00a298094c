import { type RefCallBack, useController, useFormContext } from 'react-hook-form';

import type { SetupFormValues } from '@/hooks/use-profile-form';

interface ProfileField<Value> {
  value: Value;
  errorMessage: string | undefined;
  inputRef: RefCallBack;
  setValue(value: Value): void;
}

/** Binds a field of the surrounding form. An edit clears the field's error until the next attempt to go on. */
export function useProfileField<Name extends keyof SetupFormValues>(name: Name): ProfileField<SetupFormValues[Name]> {
  const { clearErrors } = useFormContext();
  const { field, fieldState } = useController({ name });
  return {
    value: field.value,
    errorMessage: fieldState.error?.message,
    inputRef: field.ref,
    setValue(value) {
      clearErrors(name);
      field.onChange(value);
    },
  };
}
