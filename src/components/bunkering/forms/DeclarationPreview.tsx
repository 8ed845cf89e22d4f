import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { withId } from '@/api/client';
import type { BunkerForm } from '@/hooks/bunkering/useBunkerForm';
import { useDeclaration } from '@/hooks/bunkering/useDeclaration';
import { usePreviewQuery } from '@/hooks/query/usePreviewQuery';
import { ConversionBanner } from './ConversionBanner';
import { FitBanner } from './FitBanner';

type DeclarationPreviewProps = {
  form: BunkerForm;
  vesselId: string;
  /** The tanks whose present free space the quantity must fit. */
  tankIds?: string[];
};

/** The converted volume of a new session's quantity, and whether it fits. */
export function DeclarationPreview({
  form,
  vesselId,
  tankIds,
}: DeclarationPreviewProps): ReactNode {
  const declaration = useDeclaration(form);
  const previewQuery = usePreviewQuery({
    queryKey: ['bunkerPreview', vesselId],
    body: declaration && { ...declaration, tank_ids: tankIds },
    request: (api, body) =>
      api.POST('/vessels/{id}/bunker-sessions/preview', { ...withId(vesselId), body }),
  });
  const { data: preview, isPlaceholderData } = previewQuery;

  return (
    <>
      {Boolean(declaration?.declared_t) && <ConversionBanner previewQuery={previewQuery} />}
      {preview?.fit && (
        <View className={clsx(isPlaceholderData && 'opacity-40')}>
          <FitBanner preview={preview} />
        </View>
      )}
    </>
  );
}
