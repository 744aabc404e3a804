import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useRef, type PropsWithChildren, type ReactNode, type Ref } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';

import { commonStrings } from '@/strings/common';
import { ColourScope } from '@/theme/Look';

import { RoundButton } from './RoundButton';
import { Title } from './Title';

type Props = PropsWithChildren<{ title: string; onClose: () => void }>;

/** Leaves some backdrop to tap above the tallest sheet. */
const TOP_GAP = 44;

/**
 * The app's one bottom sheet, open for as long as it is rendered. The modal around it keeps a
 * screen reader's focus inside, and hears Android's back button.
 */
export function Sheet({ title, onClose, children }: Props): ReactNode {
  const sheet = useRef<BottomSheet>(null);
  const slideAway = (): void => sheet.current?.close();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={slideAway}
    >
      {/* A modal is a window of its own, with its own gestures and insets. */}
      <GestureHandlerRootView collapsable={false} onAccessibilityEscape={slideAway}>
        <SafeAreaProvider>
          <ColourScope>
            <SlidingPanel ref={sheet} onClose={onClose}>
              <View className="flex-row items-center gap-3">
                <Title text={title} />
                <RoundButton icon="close" label={commonStrings.close} onPress={slideAway} />
              </View>
              {children}
            </SlidingPanel>
          </ColourScope>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}

function SlidingPanel({
  ref,
  onClose,
  children,
}: Omit<Props, 'title'> & { ref: Ref<BottomSheet> }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <BottomSheet
      ref={ref}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enablePanDownToClose
      topInset={insets.top + TOP_GAP}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onClose={onClose}
    >
      <BottomSheetScrollView>
        <View className="gap-3 px-4" style={{ paddingBottom: insets.bottom + 20 }}>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
    />
  );
}

function Background(): ReactNode {
  return (
    <View className="absolute inset-0 rounded-t-3xl border border-b-0 border-line bg-canvas" />
  );
}

function Handle(): ReactNode {
  return (
    <View className="items-center py-2">
      <View className="h-1 w-10 rounded-full bg-muted/40" />
    </View>
  );
}
