import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ResultScreen } from '@/features/result/ResultScreen';

export default function ResultRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ResultScreen id={id} />;
}
