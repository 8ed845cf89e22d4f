import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { FigureGrid } from '@/components/ui/FigureGrid';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { MISSING_VALUE } from '@/utils/format/quantityFormat';
import { StaleValueNote } from './StaleValueNote';

type NavigationCardProps = { vessel: Schema<'Dashboard'> };

export function NavigationCard({ vessel }: NavigationCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity, formatCourse, formatLatitude, formatLongitude } = useFormatter();
  const { position } = vessel;

  return (
    <Card>
      <FigureGrid>
        <Figure label={t('vessel.speed')} quantity={formatQuantity(position?.sog_kn, 'kn')} />
        <Figure label={t('vessel.heading')} quantity={formatCourse(position?.cog_deg)} />
        <Figure label={t('vessel.position')}>
          <Text variant={position ? 'captionStrong' : 'figure'} isNumeric>
            {position
              ? `${formatLatitude(position.lat)}\n${formatLongitude(position.lon)}`
              : MISSING_VALUE}
          </Text>
        </Figure>
      </FigureGrid>
      <StaleValueNote vessel={vessel} refId={null} />
    </Card>
  );
}
