import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Group } from '@/components/Group';
import { Page } from '@/components/layout/Page';
import { tellUser } from '@/components/Prompts';
import { Row } from '@/components/Row';
import { Selector } from '@/components/Selector';
import { openPrivacyPage } from '@/features/account/api';
import { explainUnsaved } from '@/features/analyses/analysisActions';

import { AccountGroup } from './AccountGroup';
import { setTheme, type ThemeChoice, useSettings } from './settingsStore';
import { StorageGroup } from './StorageGroup';

const THEMES = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

function chooseTheme(theme: ThemeChoice): void {
  setTheme(theme).catch((error) => tellUser('Not saved', explainUnsaved(error)));
}

export function SettingsScreen(): ReactElement {
  const theme = useSettings((settings) => settings.theme);
  return (
    <Page title="Settings">
      <Group title="Theme">
        <View className="p-3">
          <Selector label="Theme" options={THEMES} value={theme} onChange={chooseTheme} />
        </View>
      </Group>
      <AccountGroup />
      <StorageGroup />
      <Group title="About">
        <Row icon="tuner" title="Tuner reference" value="A4 = 440 Hz" />
        <Row
          icon="lock"
          title="Privacy"
          detail="What is stored, and for how long"
          onPress={openPrivacyPage}
        />
        <Row icon="info" title="Version" value={Constants.expoConfig?.version} />
      </Group>
    </Page>
  );
}
