import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MatchesScreen } from '@/features/history/MatchesScreen';

export default function MatchesRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MatchesScreen id={id} />;
}
