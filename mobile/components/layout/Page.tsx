import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';

import { PageFrame } from './PageFrame';
import { usePagePadding } from './pageMetrics';
import { PageTitle, type PageTitleProps } from './PageTitle';

interface PageProps extends PageTitleProps {
  children: ReactNode;
}

/** A titled page that scrolls, in a column of readable width. */
export function Page({ title, subtitle, children }: PageProps): ReactElement {
  const padding = usePagePadding();
  return (
    <PageFrame>
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[padding, { flexGrow: 1 }]}
        >
          <View className="w-full max-w-[640px] grow gap-3 self-center">
            <PageTitle title={title} subtitle={subtitle} />
            {children}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </PageFrame>
  );
}
