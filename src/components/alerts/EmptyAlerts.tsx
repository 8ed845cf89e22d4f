import CheckCheck from 'lucide-react-native/icons/check-check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import type { RefreshHandler } from '@/hooks/ui/useRefreshControl';

const APPEARANCES = {
  open: { icon: ShieldCheck, tone: 'success' },
  acknowledged: { icon: CheckCheck, tone: 'accent' },
} as const;

type EmptyAlertsProps = { status: Schema<'AlertStatus'>; onRefresh: RefreshHandler };

export function EmptyAlerts({ status, onRefresh }: EmptyAlertsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollContent onRefresh={onRefresh}>
      <EmptyState
        {...APPEARANCES[status]}
        title={t(`alerts.empty.${status}.title`)}
        message={t(`alerts.empty.${status}.message`)}
      />
    </ScrollContent>
  );
}
