import { router } from 'expo-router';
import ArrowRightFromLine from 'lucide-react-native/icons/arrow-right-from-line';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { usePermissions } from '@/hooks/account/usePermissions';
import { loadNextPage, type PagedQuery } from '@/hooks/query/usePagedQuery';
import { DeleteTransferSheet } from './DeleteTransferSheet';
import { TransferCard } from './TransferCard';

type TransferListProps = {
  vessel: Schema<'Dashboard'>;
  transfers: Schema<'Transfer'>[];
  query: PagedQuery<unknown>;
};

export function TransferList({ vessel, transfers, query }: TransferListProps): ReactNode {
  const { t } = useTranslation();
  const { canOperate } = usePermissions();
  const [transferToDelete, setTransferToDelete] = useState<Schema<'Transfer'> | null>(null);
  const addButton = canOperate ? (
    <Button
      icon={Plus}
      label={t('accounting.transfers.add')}
      requiresConnection
      onPress={() => router.push(`/vessels/${vessel.id}/transfer`)}
    />
  ) : null;

  return (
    <>
      {transfers.length === 0 ? (
        <ScrollContent onRefresh={query.refetch}>
          <EmptyState
            icon={ArrowRightFromLine}
            title={t('accounting.transfers.emptyTitle')}
            message={t(
              canOperate ? 'accounting.transfers.empty' : 'accounting.transfers.emptyForViewer',
            )}
          >
            {addButton}
          </EmptyState>
        </ScrollContent>
      ) : (
        <CardList
          data={transfers}
          keyExtractor={(transfer) => transfer.id}
          renderItem={({ item }) => (
            <TransferCard
              transfer={item}
              densityKgM3={vessel.density_kg_m3}
              onDelete={setTransferToDelete}
            />
          )}
          onRefresh={query.refetch}
          onEndReached={() => loadNextPage(query)}
          ListHeaderComponent={addButton}
        />
      )}
      {transferToDelete && (
        <DeleteTransferSheet
          transfer={transferToDelete}
          densityKgM3={vessel.density_kg_m3}
          onClose={() => setTransferToDelete(null)}
        />
      )}
    </>
  );
}
