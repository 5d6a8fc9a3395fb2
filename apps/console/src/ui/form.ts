import { ApiError } from '@tcscan/contracts/client';
import { useState, type FormEvent } from 'react';
import type { z } from 'zod';
import { messageOf } from '../lib/api';

interface Form {
  /** By field name; `form` holds a failure that belongs to no field. */
  errors: Record<string, string | undefined>;
  onSubmit: (event: FormEvent<HTMLFormElement>) => Promise<void>;
}

/** For a form of named, uncontrolled fields whose rules are a contract's schema. */
export function useForm<Values>(
  schema: z.ZodType<Values>,
  save: (values: Values) => Promise<unknown>,
): Form {
  const [errors, setErrors] = useState<Form['errors']>({});
  async function onSubmit(event: FormEvent<HTMLFormElement>): Promise<void> {
    event.preventDefault();
    const parsed = schema.safeParse(Object.fromEntries(new FormData(event.currentTarget)));
    const faults = parsed.error?.issues.map(({ path, message }) => [path.join('.'), message]);
    setErrors(Object.fromEntries(faults?.toReversed() ?? []));
    if (!parsed.success) return;
    await save(parsed.data).catch((error: unknown) => {
      const fields = error instanceof ApiError ? error.fields : {};
      setErrors(Object.keys(fields).length > 0 ? fields : { form: messageOf(error) });
    });
  }
  return { errors, onSubmit };
}
