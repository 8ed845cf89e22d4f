import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { useScreenQuery } from '@/hooks/query/useScreenQuery';

type TrackPeriod = Schema<'TrackPeriod'>;

const POLL_INTERVAL_MS = 30_000;
const TRACK_PERIODS: TrackPeriod[] = ['6h', '24h', '7d'];

export type TrackState = {
  query: UseQueryResult<Schema<'Track'>>;
  points: Schema<'TrackPoint'>[];
  /** True until the first response or failure. */
  isLoading: boolean;
  period: TrackPeriod;
  periodOptions: { value: TrackPeriod; label: string }[];
  selectPeriod: (period: TrackPeriod) => void;
};

/** A vessel's track over the period that the user selects. */
export function useTrack(vesselId: string): TrackState {
  const { t } = useTranslation();
  const [period, selectPeriod] = useState<TrackPeriod>('24h');
  const query = useScreenQuery({
    queryKey: ['track', vesselId, period],
    request: (api) =>
      api.GET('/vessels/{id}/track', { params: { path: { id: vesselId }, query: { period } } }),
    pollIntervalMs: POLL_INTERVAL_MS,
  });

  return {
    query,
    points: query.data?.points ?? [],
    isLoading: query.errorUpdateCount === 0 && query.data === undefined,
    period,
    periodOptions: TRACK_PERIODS.map((value) => ({ value, label: t(`map.periods.${value}`) })),
    selectPeriod,
  };
}
