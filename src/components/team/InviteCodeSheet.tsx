import Copy from 'lucide-react-native/icons/copy';
import ShareIcon from 'lucide-react-native/icons/share';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Share, View } from 'react-native';
import type { Schema } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/account/useAccount';
import { copyToClipboard } from '@/utils/clipboard';
import { showErrorToast } from '@/utils/toasts';

type InviteCodeSheetProps = { invite: Schema<'IssuedInvite'>; onClose: () => void };

export function InviteCodeSheet({
  invite: { email, invite_code: code, invite_url: url },
  onClose,
}: InviteCodeSheetProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount().data;
  const delivery = account?.is_email_available ? 'emailed' : 'notEmailed';

  function shareInvite(): void {
    // The text ends with `url`, so that the server finds the code when all of it is pasted.
    const message = t('team.code.shareText', { company: account?.company?.name, code, url });
    Share.share({ message }).catch(() => showErrorToast(t('team.code.shareFailed')));
  }

  return (
    <Sheet
      icon={<IconTile icon={UserPlus} tone="success" />}
      title={t(`team.code.${delivery}.title`)}
      message={t(`team.code.${delivery}.message`, { email })}
      isDismissible={false}
      onClose={onClose}
    >
      <View className="rounded-control bg-inset px-2 py-4">
        <Text selectable variant="figure" className="text-center">
          {code}
        </Text>
      </View>
      <Button label={t('team.code.share')} icon={ShareIcon} onPress={shareInvite} />
      <Button
        label={t('team.code.copy')}
        variant="secondary"
        icon={Copy}
        onPress={() => copyToClipboard(code, t('team.code.copied'))}
      />
      <Button label={t('common.done')} variant="plain" onPress={onClose} />
    </Sheet>
  );
}
