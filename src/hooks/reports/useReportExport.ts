import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { unwrapData, useApi, type ApiResult } from '@/api/client';
import type { Schema } from '@/api/types';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { describeError } from '@/i18n/describeError';
import { useServices } from '@/services/services';
import type { CalendarPeriod } from '@/utils/reports/reportPeriods';
import { ensureByteOrderMark } from '@/utils/text/byteOrderMark';
import { showErrorToast } from '@/utils/toasts';

const CSV_REQUEST_OPTIONS = { headers: { Accept: 'text/csv' }, parseAs: 'text' } as const;

/** Downloads a report as CSV and opens the share sheet. A null `vessel` exports the fleet. */
export function useReportExport(
  vessel: Schema<'VesselSummary'> | null,
  { period, start }: CalendarPeriod,
): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const api = useApi();
  const { fileSharing } = useServices();
  const { locale } = useFormatter();

  function requestCsv(): ApiResult<string> {
    const delimiter = locale.hasPhoneDecimalComma ? 'semicolon' : 'comma';
    const query = { period, date: start, delimiter } as const;
    if (!vessel) return api.GET('/fleet/report.csv', { ...CSV_REQUEST_OPTIONS, params: { query } });

    const params = { path: { id: vessel.id }, query };
    return api.GET('/vessels/{id}/report.csv', { ...CSV_REQUEST_OPTIONS, params });
  }

  async function exportReport(): Promise<void> {
    const csv = await unwrapData(requestCsv());
    const baseName = `${vessel?.name ?? t('reports.allVessels')} ${t(`reports.${period}.name`)} ${start}`;
    await fileSharing.shareCsv(baseName, ensureByteOrderMark(csv));
  }

  return useMutation({
    mutationFn: exportReport,
    onError: (error) => showErrorToast(t('reports.exportFailed', { cause: describeError(error) })),
  });
}
