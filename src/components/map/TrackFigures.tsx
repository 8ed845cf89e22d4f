import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { Figure } from '@/components/ui/Figure';
import { FigureGrid } from '@/components/ui/FigureGrid';
import type { TrackState } from '@/hooks/map/useTrack';
import { useFormatter } from '@/hooks/ui/useFormatter';

type TrackFiguresProps = { position: Schema<'Position'> | null; track: TrackState };

export function TrackFigures({ position, track }: TrackFiguresProps): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity, formatCourse } = useFormatter();
  if (!position) return null;

  return (
    <FigureGrid minColumnWidth={84}>
      <Figure label={t('vessel.speed')} quantity={formatQuantity(position.sog_kn, 'kn')} />
      <Figure label={t('vessel.heading')} quantity={formatCourse(position.cog_deg)} />
      <Figure
        label={t('map.track.distance', { period: t(`map.periods.${track.period}`) })}
        quantity={formatQuantity(track.query.data?.distance_nm, 'nm')}
      />
    </FigureGrid>
  );
}
