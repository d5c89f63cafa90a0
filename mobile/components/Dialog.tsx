import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { CuedScrollView } from './CuedScrollView';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface DialogProps {
  title: string;
  message?: string;
  onClose: () => void;
  children: ReactNode;
}

/** Mount it to show it. A tap outside does not close it, so typed text is not lost by a slip. */
export function Dialog({ title, message, onClose, children }: DialogProps): ReactElement {
  return (
    <Overlay label={title} className="items-center justify-center px-6" onClose={onClose}>
      <View className="max-h-[88%] w-full max-w-[320px] overflow-hidden rounded-card border border-line bg-card">
        <CuedScrollView ground="card">
          <View className="gap-2 p-5">
            <Text role="heading" aria-level={2} variant="lead" className="text-center">
              {title}
            </Text>
            {message && (
              <Text tone="secondary" className="text-center">
                {message}
              </Text>
            )}
            <View className="mt-2 gap-2">{children}</View>
          </View>
        </CuedScrollView>
      </View>
    </Overlay>
  );
}
