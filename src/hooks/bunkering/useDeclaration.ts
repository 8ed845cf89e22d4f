import { useWatch } from 'react-hook-form';
import type { BunkerForm } from './useBunkerForm';
import { useDeclarationSchema, type Declaration } from './useDeclarationSchema';

/** The quantity that `form` declares at this moment, or undefined while it is not valid. */
export function useDeclaration(form: BunkerForm): Declaration | undefined {
  const input = useWatch({ control: form.control });
  return useDeclarationSchema().safeParse(input).data;
}
