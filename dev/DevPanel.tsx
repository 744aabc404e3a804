import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { FileStore } from '@/domain/ports/Storage';

import { RECEIPTS_KEY } from './standIns/fakeBilling';
import { SWITCH_POSITIONS, switches } from './switches';

/** A strip under the app, so that it covers none of the app's own controls. */
export function DevPanel({ files }: { files: FileStore }): ReactNode {
  const positions = useStore(switches);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <SafeAreaView testID="dev-panel" edges={['bottom']} style={styles.panel}>
      <Pressable role="button" aria-label="Dev panel" onPress={() => setIsOpen(!isOpen)}>
        <Text style={[styles.text, styles.summary]}>
          DEV · downloads {positions.downloads} · purchases {positions.purchases}
        </Text>
      </Pressable>
      {isOpen && (
        <>
          {(['downloads', 'purchases'] as const).map((name) => (
            <View key={name} style={styles.row}>
              <Text style={[styles.text, styles.name]}>{name}</Text>
              {SWITCH_POSITIONS[name].map((position) => (
                <Key
                  key={position}
                  label={position}
                  isOn={positions[name] === position}
                  onPress={() => switches.setState({ [name]: position })}
                />
              ))}
            </View>
          ))}
          <View style={styles.row}>
            <Key label="reinstall the app" onPress={() => reinstall(files)} />
            <Key
              label="refund all purchases"
              onPress={() => AsyncStorage.removeItem(RECEIPTS_KEY)}
            />
          </View>
        </>
      )}
    </SafeAreaView>
  );
}

function Key({
  label,
  isOn,
  onPress,
}: {
  label: string;
  isOn?: boolean;
  onPress: () => void;
}): ReactNode {
  return (
    <Pressable role="button" onPress={onPress} style={[styles.key, isOn && styles.keyOn]}>
      <Text style={styles.text}>{label}</Text>
    </Pressable>
  );
}

/** Wipes what the app stored. The store's receipts stay, as they would on a phone. */
async function reinstall(files: FileStore): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => !key.startsWith('dev.')));
  for (const { name } of await files.list()) await files.remove(name);
  await reloadAppAsync();
}

const styles = StyleSheet.create({
  panel: { backgroundColor: '#26262B' },
  text: { color: '#FFFFFF', fontSize: 12 },
  summary: { padding: 6, textAlign: 'center' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingBottom: 6,
  },
  name: { width: 68 },
  key: {
    flex: 1,
    minHeight: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    backgroundColor: '#44444C',
  },
  keyOn: { backgroundColor: '#A14A00' },
});
