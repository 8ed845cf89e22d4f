import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { ValueRow } from '@/components/ui/ValueRow';
import { useDisclosure } from '@/hooks/ui/useDisclosure';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { formatCoverage, isLowCoverage } from '@/utils/reports/coverage';

type CoverageBadgeProps = {
  coveragePct: number | null;
  hasGap: boolean;
  engines?: Schema<'EngineConsumption'>[];
};

/** Shows the coverage of a period with a gap, and explains it in a sheet. */
export function CoverageBadge({
  coveragePct,
  hasGap,
  engines = [],
}: CoverageBadgeProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const sheet = useDisclosure();
  const coverage = formatCoverage(coveragePct, formatter);

  return (
    <>
      {hasGap && (
        <Touchable onPress={sheet.open} className="min-h-11 max-w-full justify-center">
          <Badge
            tone={isLowCoverage(coveragePct) ? 'warning' : 'muted'}
            icon={Info}
            label={t('consumption.coverage.label', { coverage })}
          />
        </Touchable>
      )}
      {sheet.isOpen && (
        <Sheet
          title={t('consumption.coverage.title')}
          message={t('consumption.coverage.conclusion', { coverage })}
          onClose={sheet.close}
        >
          {engines.length > 1 && (
            <RowGroup variant="plain">
              {engines.map((engine) => (
                <ValueRow
                  key={engine.id}
                  label={engine.name}
                  value={formatCoverage(engine.coverage_pct, formatter)}
                />
              ))}
            </RowGroup>
          )}
          <Text>{t('consumption.coverage.method')}</Text>
          <Button label={t('common.done')} variant="secondary" onPress={sheet.close} />
        </Sheet>
      )}
    </>
  );
}
