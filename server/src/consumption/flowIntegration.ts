import { pairs } from 'd3-array';
import { clampFlow, MAX_READING_GAP_MS, RUNNING_FLOW_THRESHOLD_LPH } from '../readings/flow.js';
import { getDurationMs, intersectRanges, type TimeRange } from '../readings/timeRanges.js';
import type { Sample } from '../readings/types.js';
import { MS_PER_HOUR } from '../utils/time.js';

/** The time between two consecutive flow readings, over which flow changes linearly. */
export type FlowSegment = TimeRange & { startFlowLph: number; endFlowLph: number };

export type FlowIntegral = { fuel_l: number; measured_ms: number; running_ms: number };

/** `samples` are one engine's, in timestamp order. A gap over MAX_READING_GAP_MS has no segment. */
export function buildFlowSegments(samples: Sample[]): FlowSegment[] {
  return pairs(samples, (start, end) => ({
    startMs: start.timestampMs,
    endMs: end.timestampMs,
    startFlowLph: clampFlow(start.value),
    endFlowLph: clampFlow(end.value),
  })).filter((segment) => getDurationMs(segment) <= MAX_READING_GAP_MS);
}

/** Integrates the parts of one engine's `segments` that lie in `range`, by the trapezoid rule. */
export function integrateFlow(segments: FlowSegment[], range: TimeRange): FlowIntegral {
  const integral = { fuel_l: 0, measured_ms: 0, running_ms: 0 };
  for (const segment of segments) {
    const part = intersectRanges(segment, range);
    if (!part) continue;

    const durationMs = getDurationMs(part);
    integral.fuel_l += (interpolateMeanFlowLph(segment, part) * durationMs) / MS_PER_HOUR;
    integral.measured_ms += durationMs;
    if (isEngineRunning(segment)) integral.running_ms += durationMs;
  }
  return integral;
}

/** Returns null when no flow was measured. */
export function calculateMeanFlowLph({ fuel_l, measured_ms }: FlowIntegral): number | null {
  return measured_ms > 0 ? fuel_l / (measured_ms / MS_PER_HOUR) : null;
}

function interpolateMeanFlowLph(segment: FlowSegment, part: TimeRange): number {
  const midpointMs = (part.startMs + part.endMs) / 2;
  const fraction = (midpointMs - segment.startMs) / getDurationMs(segment);
  return segment.startFlowLph + (segment.endFlowLph - segment.startFlowLph) * fraction;
}

/** Judged on the whole segment, so that the result does not depend on where it is split. */
function isEngineRunning({ startFlowLph, endFlowLph }: FlowSegment): boolean {
  return (startFlowLph + endFlowLph) / 2 > RUNNING_FLOW_THRESHOLD_LPH;
}
