import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import type { MapMode } from '@/hooks/map/useMapMode';

type ShowMapButtonProps = { mode: MapMode };

export function ShowMapButton({ mode }: ShowMapButtonProps): ReactNode {
  const { t } = useTranslation();
  if (mode.failure === 'noKey') return null;
  return <IconButton icon={MapIcon} label={t('map.showMap')} onPress={mode.showMap} />;
}
