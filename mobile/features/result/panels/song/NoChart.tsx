import { MAX_ANALYZED_SEC } from '@key-and-tempo/contract';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Text } from '@/components/Text';
import { useTheme } from '@/theme/ThemeScope';

import { AnalyzeAgain } from '../../summary/AnalyzeAgain';
import type { Result } from '../../useResult';

const MINUTES = MAX_ANALYZED_SEC / 60;

const REASONS = {
  oldAnalyzer: [
    'No chart for this result',
    'It was analyzed before the app could hear chords. Analyze it again to get one.',
  ],
  tooLong: [
    'Too long for a chart',
    `Audio over ${MINUTES} minutes is heard in excerpts. Cut out the song that you want and analyze that.`,
  ],
  drums: ['No chords heard', 'There is a beat but no harmony, as in drums or percussion alone.'],
  speech: [
    'No chords heard',
    'This sounds like speech or noise, with no chords and no steady beat.',
  ],
  melody: ['No chords heard', 'There are notes but no chords under them, as in a melody alone.'],
  offline: [
    'The chart is in your account',
    'Connect once to bring it here. It then works offline.',
  ],
  signedOut: ['The chart is in your account', 'Sign in to bring it to this device.'],
  notUploaded: [
    'The chart is on another device',
    'It comes here once the device that analyzed this audio has synced.',
  ],
  failed: ['Couldn’t load the chart', 'The key, the tempo and the other panels are not affected.'],
};

/** Why the Song panel has no chart, and what would give it one. */
export function NoChart({ result }: { result: Result }): ReactElement {
  const { analysis, timeline, again } = result;
  const { colors } = useTheme();
  if (timeline.status === 'loading') {
    return (
      <View className="items-center gap-2 py-8">
        <ActivityIndicator aria-hidden color={colors.accent} />
        <Text tone="faint">Loading the chart…</Text>
      </View>
    );
  }

  const heard = analysis.keyTonic !== null ? 'melody' : analysis.bpm !== null ? 'drums' : 'speech';
  const cause = timeline.status === 'elsewhere' ? timeline.reason : timeline.status;
  const [title, message] = REASONS[cause === 'ready' ? heard : cause];
  return (
    <Card flush>
      <EmptyState icon="chart" title={title} message={message}>
        {timeline.status === 'failed' && <Button label="Try again" onPress={timeline.retry} />}
      </EmptyState>
      {cause === 'oldAnalyzer' && <AnalyzeAgain again={again} />}
    </Card>
  );
}
