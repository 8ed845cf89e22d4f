import { router } from 'expo-router';
import Cog from 'lucide-react-native/icons/cog';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { IconButton } from '@/components/ui/IconButton';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { useDisclosure } from '@/hooks/ui/useDisclosure';

type VesselMenuButtonProps = { vessel: Schema<'Vessel'> };

export function VesselMenuButton({ vessel }: VesselMenuButtonProps): ReactNode {
  const { t } = useTranslation();
  const menu = useDisclosure();
  const particulars = [vessel.type, vessel.fuel_type, vessel.imo && `IMO ${vessel.imo}`];

  return (
    <>
      <IconButton icon={Ellipsis} label={t('vessel.menu')} onPress={menu.open} />
      {menu.isOpen && (
        <MenuSheet
          title={vessel.name}
          message={particulars.filter(Boolean).join(' · ')}
          onClose={menu.close}
          items={[
            {
              icon: Cog,
              title: t('equipment.title'),
              subtitle: t('vessel.equipmentHint'),
              onPress: () => router.push(`/vessels/${vessel.id}/equipment`),
            },
            {
              icon: Pencil,
              title: t('vessel.edit'),
              subtitle: t('vessel.editHint'),
              requiresConnection: true,
              onPress: () => router.push(`/vessels/${vessel.id}/edit`),
            },
          ]}
        />
      )}
    </>
  );
}
