import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/theme/tokens';

type FormIntroProps = { icon: LucideIcon; tone?: Tone; message: string };

/** Says what a form does, above its fields. */
export function FormIntro({ icon, tone, message }: FormIntroProps): ReactNode {
  return (
    <Card>
      <View className="flex-row gap-3">
        <IconTile icon={icon} tone={tone} />
        <Text className="min-w-0 flex-1 self-center">{message}</Text>
      </View>
    </Card>
  );
}
