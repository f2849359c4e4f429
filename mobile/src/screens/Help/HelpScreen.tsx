import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { HELP_LINES, type HelpLine } from '@/domain/helpLines';
import type { StackScreenProps } from '@/navigation/routes';

import { HelpLineCard } from './HelpLineCard';
import { OverdoseCard } from './OverdoseCard';

const URGENT_KEYS: HelpLine['key'][] = ['emergency', 'crisis'];

function renderLine(line: HelpLine): ReactElement {
  return <HelpLineCard key={line.key} line={line} />;
}

export function HelpScreen({ navigation }: StackScreenProps<'Help'>): ReactElement {
  const { t } = useTranslation('help');

  // When the profile finishes loading, the navigator removes the screen beneath this one.
  function closeScreen(): void {
    const [firstRouteName] = navigation.getState().routeNames;
    if (navigation.canGoBack()) navigation.goBack();
    else if (firstRouteName) navigation.reset({ routes: [{ name: firstRouteName }] });
  }

  return (
    <Screen title={t('title')} onBack={closeScreen}>
      {HELP_LINES.filter(({ key }) => URGENT_KEYS.includes(key)).map(renderLine)}
      <OverdoseCard />
      <SectionHeader title={t('talkHeading')} />
      {HELP_LINES.filter(({ key }) => !URGENT_KEYS.includes(key)).map(renderLine)}
    </Screen>
  );
}
