import { router } from 'expo-router';
import ArrowRightFromLine from 'lucide-react-native/icons/arrow-right-from-line';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';

type BunkeringLinksProps = { vesselId: string; canAddSession: boolean };

export function BunkeringLinks({ vesselId, canAddSession }: BunkeringLinksProps): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {canAddSession && (
        <Row
          icon={CalendarClock}
          title={t('bunkering.past.title')}
          requiresConnection
          onPress={() => router.push(`/vessels/${vesselId}/past-bunkering`)}
        />
      )}
      <Row
        icon={ArrowRightFromLine}
        title={t('bunkering.list.transfers')}
        onPress={() => router.push(`/vessels/${vesselId}/transfers`)}
      />
    </RowGroup>
  );
}
