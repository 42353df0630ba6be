import { zodResolver } from '@hookform/resolvers/zod';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type UseFormProps,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { describeFieldIssue } from '../../lib/formSchemas';
import { useFormatter } from '../useFormatter';

export type Form<Input extends FieldValues, Output> = UseFormReturn<Input, unknown, Output>;

/** A form whose fields hold the `Input` of `schema` (text, for numbers) and that submits its `Output`. */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<Input>,
  mode: UseFormProps['mode'] = 'onSubmit',
): Form<Input, Output> {
  const formatter = useFormatter();
  return useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, { error: (issue) => describeFieldIssue(issue, formatter) }),
    defaultValues: defaultValues as DefaultValues<Input>,
    mode,
  });
}
