import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { Text } from './Text';

export function Separator(): ReactElement {
  return <View className="ml-4 bg-line" style={{ height: StyleSheet.hairlineWidth }} />;
}

interface GroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** Rows joined into one inset card. */
export function Group({ title, footnote, children }: GroupProps): ReactElement {
  return (
    <View className="gap-2">
      {title && (
        <Text role="heading" aria-level={2} variant="section" tone="faint" className="px-4 pt-3">
          {title}
        </Text>
      )}
      <Card flush>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={(row as ReactElement).key}>
            {index > 0 && <Separator />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote && (
        <Text variant="detail" tone="faint" className="px-4">
          {footnote}
        </Text>
      )}
    </View>
  );
}
