import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { QueryContent } from '@/components/query/QueryContent';
import { useBunkerSessions } from '@/hooks/bunkering/useBunkerSessions';
import { SessionList } from './SessionList';

type BunkeringTabProps = { vessel: Schema<'Dashboard'> };

export function BunkeringTab({ vessel }: BunkeringTabProps): ReactNode {
  const { t } = useTranslation();
  const query = useBunkerSessions(vessel.id);
  return (
    <QueryContent
      query={query}
      skeletonHeights={[112, 112, 112]}
      notFoundTitle={t('vessel.notFound')}
    >
      {({ pages }) => (
        <SessionList vessel={vessel} sessions={pages.flatMap((page) => page.items)} query={query} />
      )}
    </QueryContent>
  );
}
