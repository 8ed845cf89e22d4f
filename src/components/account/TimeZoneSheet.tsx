import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useApiMutation } from '@/hooks/query/useApiMutation';
import { goBack } from '@/utils/navigation';
import { formatUtcOffset, getCityName } from '@/utils/time/timeZones';
import { showSuccessToast } from '@/utils/toasts';

type TimeZoneSheetProps = { timeZone: Schema<'TimeZone'>; onClose: () => void };

/** Asks before it saves `timeZone`, because the change moves the boundaries of past reports. */
export function TimeZoneSheet({ timeZone, onClose }: TimeZoneSheetProps): ReactNode {
  const { t } = useTranslation();
  const updateCompany = useApiMutation((api) =>
    api.PATCH('/company', { body: { time_zone: timeZone.name } }),
  );

  async function saveTimeZone(): Promise<void> {
    await updateCompany.mutateAsync();
    showSuccessToast(t('account.timeZone.saved'));
    goBack();
  }

  return (
    <ConfirmSheet
      variant="primary"
      title={t('account.timeZone.confirmTitle', { city: getCityName(timeZone.name) })}
      message={t('account.timeZone.confirmMessage', {
        offset: formatUtcOffset(timeZone.utc_offset_minutes),
      })}
      confirmLabel={t('account.timeZone.confirm')}
      onConfirm={saveTimeZone}
      onClose={onClose}
    />
  );
}
