import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';

/** Buttons side by side, which stack when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row flex-wrap gap-3`}>
      {Children.map(
        children,
        (child) => child && <View style={tw`min-w-[40%] max-w-full grow`}>{child}</View>,
      )}
    </View>
  );
}
