import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { useServices } from '@/services/services';
import { showErrorToast } from '@/utils/toasts';
import type { StatementContext } from './statementContext';
import { buildStatementHtml } from './statementHtml';

type ShareStatementButtonProps = Pick<StatementContext, 'session' | 'fetchedAtMs'>;

/** Needs no connection: the statement is made from the cached session and states its age. */
export function ShareStatementButton({
  session,
  fetchedAtMs,
}: ShareStatementButtonProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { fileSharing } = useServices();
  const shareStatement = useMutation({
    mutationFn() {
      const { date } = formatter.toWallClock(session.started_at);
      return fileSharing.sharePdf(
        `${t('bunkering.statement.title')} ${date} ${session.vessel_name}`,
        buildStatementHtml({ session, fetchedAtMs, formatter, t }),
      );
    },
    onError: () => showErrorToast(t('bunkering.statement.shareFailed')),
  });

  return (
    <Button
      label={t('bunkering.statement.share')}
      icon={Share}
      isLoading={shareStatement.isPending}
      onPress={shareStatement.mutate}
    />
  );
}
