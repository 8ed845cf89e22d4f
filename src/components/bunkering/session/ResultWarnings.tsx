import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { Banner } from '@/components/ui/Banner';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { listResultWarnings } from '@/utils/bunkering/bunkerWarnings';

type ResultWarningsProps = { session: Schema<'BunkerSession'> };

export function ResultWarnings({ session }: ResultWarningsProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return listResultWarnings(session, formatter, t).map((message) => (
    <Banner key={message} tone="warning" message={message} />
  ));
}
