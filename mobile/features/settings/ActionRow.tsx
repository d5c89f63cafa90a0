import { type ComponentProps, type ReactElement, useRef, useState } from 'react';

import { Row } from '@/components/Row';

type ActionRowProps = Omit<ComponentProps<typeof Row>, 'onPress'> & { action: () => Promise<void> };

/** A row whose action may wait for the server. It is dimmed meanwhile, and takes no second tap. */
export function ActionRow({ action, disabled, ...row }: ActionRowProps): ReactElement {
  const [isBusy, setIsBusy] = useState(false);
  // Two taps can come before the next render.
  const isRunning = useRef(false);

  async function run(): Promise<void> {
    if (isRunning.current) return;
    setIsBusy((isRunning.current = true));
    await action().finally(() => setIsBusy((isRunning.current = false)));
  }

  return <Row {...row} disabled={disabled || isBusy} onPress={run} />;
}
