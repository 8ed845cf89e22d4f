import { useLocalSearchParams } from 'expo-router';

type FlowAlertParams = { alertEngineId: string | null; alertTimestampMs: number | null };

/** Reads the optional route parameters `engineId` and `at`, which a flow spike alert passes. */
export function useFlowAlertParams(): FlowAlertParams {
  const { engineId, at } = useLocalSearchParams<{ engineId?: string; at?: string }>();
  const timestampMs = Date.parse(at ?? '');
  return {
    alertEngineId: engineId ?? null,
    alertTimestampMs: Number.isNaN(timestampMs) ? null : timestampMs,
  };
}
