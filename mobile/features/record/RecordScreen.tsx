import type { ReactElement } from 'react';

import { Page } from '@/components/layout/Page';

export function RecordScreen(): ReactElement {
  return <Page title="Record">{null}</Page>;
}
