import type { ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Schema } from '@/api/types';
import { QueryContent } from '@/components/query/QueryContent';
import { CardList } from '@/components/ui/CardList';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { useAcknowledgeAlert } from '@/hooks/alerts/useAcknowledgeAlert';
import { useAlerts } from '@/hooks/alerts/useAlerts';
import { loadNextPage } from '@/hooks/query/usePagedQuery';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { CARD_GAP } from '@/theme/tokens';
import { AlertCard } from './AlertCard';
import { EmptyAlerts } from './EmptyAlerts';
import { PushPrompt } from './PushPrompt';

const CARD_HEIGHT = 156;

type AlertListProps = { status: Schema<'AlertStatus'>; vesselId?: string };

/** Alerts under a heading for each day, newest first. */
export function AlertList({ status, vesselId }: AlertListProps): ReactNode {
  const { formatDay } = useFormatter();
  const { query, alerts } = useAlerts(status, vesselId);
  const acknowledgeAlert = useAcknowledgeAlert();

  function renderAlert({ item: alert, index }: ListRenderItemInfo<Schema<'Alert'>>): ReactElement {
    const day = formatDay(alert.occurred_at);
    const previousAlert = alerts[index - 1];
    const isFirstOfDay = !previousAlert || formatDay(previousAlert.occurred_at) !== day;
    return (
      <View className="gap-2">
        {isFirstOfDay && <Section title={day} />}
        <AlertCard alert={alert} onAcknowledge={acknowledgeAlert} />
      </View>
    );
  }

  return (
    <QueryContent query={query} skeletonHeights={[CARD_HEIGHT, CARD_HEIGHT, CARD_HEIGHT]}>
      {() =>
        alerts.length === 0 ? (
          <EmptyAlerts status={status} onRefresh={query.refetch} />
        ) : (
          <CardList
            data={alerts}
            keyExtractor={(alert) => alert.id}
            renderItem={renderAlert}
            ListHeaderComponent={PushPrompt}
            // The prompt is usually absent, so it has its own margin.
            ListHeaderComponentStyle={undefined}
            ListFooterComponent={
              query.isFetchingNextPage ? <Skeleton cardHeights={[CARD_HEIGHT]} /> : null
            }
            ListFooterComponentStyle={{ paddingTop: CARD_GAP }}
            onEndReached={() => loadNextPage(query)}
            onRefresh={query.refetch}
          />
        )
      }
    </QueryContent>
  );
}
