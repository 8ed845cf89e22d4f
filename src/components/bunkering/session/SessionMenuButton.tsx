import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { withId } from '@/api/client';
import type { Schema } from '@/api/types';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { useBunkerSessionMutation } from '@/hooks/bunkering/useBunkerSessionMutation';
import { useDisclosure } from '@/hooks/ui/useDisclosure';

type SessionMenuButtonProps = { session: Schema<'BunkerSession'> };

export function SessionMenuButton({ session }: SessionMenuButtonProps): ReactNode {
  const { t } = useTranslation();
  const menu = useDisclosure();
  const confirmSheet = useDisclosure();
  const cancelSession = useBunkerSessionMutation((api) =>
    api.POST('/bunker-sessions/{id}/cancel', withId(session.id)),
  );
  const isPastBunkering = session.status === 'completed' && session.recorded_at !== null;
  const canCancel = session.status === 'active' || isPastBunkering;

  const editItem = {
    icon: Pencil,
    title: t('bunkering.note.edit'),
    requiresConnection: true,
    onPress: () => router.push(`/bunker-sessions/${session.id}/note`),
  };
  const cancelItem = {
    icon: Ban,
    tone: 'danger' as const,
    title: t('bunkering.cancel.action'),
    requiresConnection: true,
    onPress: confirmSheet.open,
  };

  return (
    <>
      <IconButton icon={Ellipsis} label={t('bunkering.menu')} onPress={menu.open} />
      {menu.isOpen && (
        <MenuSheet
          title={t('bunkering.title')}
          message={`${session.vessel_name} · ${session.port}`}
          items={canCancel ? [editItem, cancelItem] : [editItem]}
          onClose={menu.close}
        />
      )}
      {confirmSheet.isOpen && (
        <ConfirmSheet
          title={t('bunkering.cancel.title')}
          message={t('bunkering.cancel.message')}
          confirmLabel={t('bunkering.cancel.action')}
          cancelLabel={t('bunkering.cancel.keep')}
          onConfirm={cancelSession.mutateAsync}
          onClose={confirmSheet.close}
        />
      )}
    </>
  );
}
