import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import logo from '@/assets/logo.png';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Panel } from '@/components/Panel';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { NeededDownload } from '@/features/card-data/components/NeededDownload';
import { useStores } from '@/state/contexts';
import { useLibrary, useSettings } from '@/state/hooks';
import { hasCardData } from '@/state/library/selectors';
import { cardDataStrings } from '@/strings/cardData';
import { commonStrings } from '@/strings/common';
import { firstLaunchStrings } from '@/strings/firstLaunch';
import { useIsTextLarge } from '@/theme/Look';

export function FirstLaunchScreen(): ReactNode {
  const isTextLarge = useIsTextLarge();

  return (
    <Screen>
      <ScrollView contentContainerClassName="grow">
        <View className="grow justify-center gap-4 p-4">
          <View className="items-center gap-2 py-6">
            <Image source={logo} accessibilityLabel="" style={{ width: 88, height: 88 }} />
            <Text
              role="heading"
              size={isTextLarge ? 'heading' : 'display'}
              weight="bold"
              className="mt-2"
            >
              {commonStrings.appName}
            </Text>
            <Text size="title" tone="muted" className="text-center">
              {commonStrings.tagline}
            </Text>
          </View>
          <Panel className="gap-2 p-4">
            <View className="flex-row items-center gap-2">
              <Icon meaning="fairPlay" size={18} />
              <Text role="heading" weight="bold">
                {commonStrings.fairPlayTitle}
              </Text>
            </View>
            <Text>{commonStrings.fairPlay}</Text>
          </Panel>
          <Text size="caption" tone="muted" className="px-1">
            {commonStrings.fanContent}
          </Text>
        </View>

        {isTextLarge && <DownloadAndAccept />}
      </ScrollView>
      {!isTextLarge && <DownloadAndAccept />}
    </Screen>
  );
}

function DownloadAndAccept(): ReactNode {
  const { settings } = useStores();
  const isAccepted = useSettings(({ noticeAccepted }) => noticeAccepted);
  const hasData = useLibrary(hasCardData);
  const hadData = useLibrary(({ index }) => index.revision > 0);
  return (
    <View className="gap-5 p-4">
      {hadData && !hasData && <Notice icon="problem" text={cardDataStrings.missingHelp} />}
      {hasData ? <Notice icon="chosen" text={firstLaunchStrings.ready} /> : <NeededDownload />}
      <Button
        label={isAccepted ? firstLaunchStrings.waiting : firstLaunchStrings.accept}
        disabled={isAccepted}
        onPress={() => settings.setState({ noticeAccepted: true })}
      />
    </View>
  );
}
