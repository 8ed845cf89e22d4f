import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

const MIN_FIELD_WIDTH = 132;

/** Fields side by side, or stacked when large text leaves too little room. */
export function FieldRow({ children }: PropsWithChildren): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-4">
      {Children.map(children, (field) => (
        <View className="grow" style={{ flexBasis: MIN_FIELD_WIDTH * fontScale }}>
          {field}
        </View>
      ))}
    </View>
  );
}
