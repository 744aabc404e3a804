import { useMemo, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';

import { Emblem, EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Panel, PanelRow } from '@/components/Panel';
import { Titled } from '@/components/Titled';
import { downloadedFirst } from '@/domain/sets/draftSet';
import { environmentOf, STANDARD } from '@/domain/sets/environment';
import { searchSets } from '@/domain/sets/searchSets';
import { EnvironmentRow } from '@/features/environments/components/EnvironmentRow';
import { SetListDownload } from '@/features/environments/components/SetListDownload';
import { SetSearch } from '@/features/environments/components/SetSearch';
import { useEnvironmentChoice } from '@/features/environments/hooks/useEnvironmentChoice';
import { useServices } from '@/state/contexts';
import { useIsOnline, useLibrary } from '@/state/hooks';
import { setsOnOffer } from '@/state/library/selectors';
import { environmentStrings as strings } from '@/strings/environments';

export function EnvironmentScreen(): ReactNode {
  const { clock } = useServices();
  const library = useLibrary((state) => state);
  const isOnline = useIsOnline();
  const { choose, attemptAt } = useEnvironmentChoice();
  const [typed, setTyped] = useState('');

  const sets = useMemo(() => setsOnOffer(library, clock.now()), [library, clock]);
  const matches = useMemo(
    () => searchSets(isOnline ? sets : downloadedFirst(sets), typed),
    [sets, isOnline, typed],
  );

  const header = (
    <View className="gap-4 pb-2">
      <Panel>
        <EnvironmentRow set={null} attempt={attemptAt(STANDARD)} onChoose={choose} />
      </Panel>
      <Titled title={strings.draftAndSealed}>
        <SetSearch typed={typed} onType={setTyped} />
        {!isOnline && (
          <View className="px-3.5 py-1">
            <Notice icon="offline" text={strings.offline} />
          </View>
        )}
        {isOnline && !library.index.setList && <SetListDownload />}
      </Titled>
      {sets.length > 0 && matches.length === 0 && (
        <EmptyState
          picture={<Emblem icon="search" />}
          title={strings.noMatch(typed)}
          help={strings.noMatchHelp}
        />
      )}
    </View>
  );

  return (
    <Page title={strings.title}>
      {/* Edge to edge, Android does not shrink the window for the keyboard either. */}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <List
          data={matches}
          ListHeaderComponent={header}
          keyboardShouldPersistTaps="handled"
          renderItem={({ item: set, index }) => (
            <PanelRow isFirst={index === 0} isLast={index === matches.length - 1}>
              <EnvironmentRow set={set} attempt={attemptAt(environmentOf(set))} onChoose={choose} />
            </PanelRow>
          )}
        />
      </KeyboardAvoidingView>
    </Page>
  );
}
