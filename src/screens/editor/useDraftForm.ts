import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { ZodType } from 'zod';

/** A form checked by a service's own rules. It submits what was typed; the service cleans it. */
export const useDraftForm = <Draft extends FieldValues>(
  rules: ZodType<unknown, Draft>,
  initial: Draft,
): UseFormReturn<Draft> =>
  useForm<Draft>({
    defaultValues: initial as DefaultValues<Draft>,
    resolver: zodResolver(rules, undefined, { raw: true }),
  });
