import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Page } from '@/components/layout/Page';
import { PageFrame } from '@/components/layout/PageFrame';
import { usePagePadding } from '@/components/layout/pageMetrics';
import { PageTitle } from '@/components/layout/PageTitle';
import { useIsLandscapePhone } from '@/components/layout/useIsLandscapePhone';
import { MicrophoneCard } from '@/components/MicrophoneCard';

import { InstrumentBar } from './InstrumentBar';
import { Meter } from './meter/Meter';
import { StringGrid } from './StringGrid';
import { TuningSheet } from './TuningSheet';
import { useTunerScreen } from './useTunerScreen';

const TITLE = 'Tuner';

interface LayoutProps {
  onPickTuning: () => void;
}

export function TunerScreen(): ReactElement {
  const { problem, retry, openSettings } = useTunerScreen();
  const [isPicking, setIsPicking] = useState(false);
  const Layout = useIsLandscapePhone() ? SideBySide : Stacked;
  return (
    <>
      {problem ? (
        <Page title={TITLE}>
          <MicrophoneCard problem={problem} onOpenSettings={openSettings} onRetry={retry} />
        </Page>
      ) : (
        <Layout onPickTuning={() => setIsPicking(true)} />
      )}
      {isPicking && <TuningSheet onClose={() => setIsPicking(false)} />}
    </>
  );
}

function Stacked({ onPickTuning }: LayoutProps): ReactElement {
  return (
    <Page title={TITLE}>
      <InstrumentBar onPickTuning={onPickTuning} />
      <Meter />
      <StringGrid />
    </Page>
  );
}

/** The title shares the controls' column, so that the meter has all the height there is. */
function SideBySide({ onPickTuning }: LayoutProps): ReactElement {
  const padding = usePagePadding();
  return (
    <PageFrame>
      <ScrollView contentContainerStyle={[padding, { flexGrow: 1 }]}>
        <View className="grow flex-row gap-3">
          <View className="min-w-[296px] flex-1 justify-between gap-1.5">
            <PageTitle title={TITLE} />
            <InstrumentBar onPickTuning={onPickTuning} />
            <StringGrid />
          </View>
          <View className="flex-1">
            <Meter isLow />
          </View>
        </View>
      </ScrollView>
    </PageFrame>
  );
}
