import type { ReactElement } from 'react';

import { Page } from '@/components/layout/Page';

export function TunerScreen(): ReactElement {
  return <Page title="Tuner">{null}</Page>;
}
