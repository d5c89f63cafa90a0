import type { ReactElement } from 'react';

import { Page } from '@/components/layout/Page';

export function HistoryScreen(): ReactElement {
  return <Page title="History">{null}</Page>;
}
