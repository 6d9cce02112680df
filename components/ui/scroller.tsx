import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from './layout';

type Props = {
  children: ReactNode;
  gap: number;
  top: number;
  bottom: number;
  ref?: Ref<ScrollView>;
  contentRef?: Ref<View>;
};

/** A scrolling column that stays clear of the keyboard and the home bar. */
export function Scroller({ children, gap, top, bottom, ref, contentRef }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    // iOS insets the scroll view itself. Android draws edge to edge and does not resize the window.
    <KeyboardAvoidingView behavior={Platform.OS === 'android' ? 'padding' : undefined} style={layout.fill}>
      <ScrollView
        ref={ref}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View
          ref={contentRef}
          collapsable={false}
          style={[
            layout.column,
            { flexGrow: 1, gap, paddingTop: top, paddingBottom: bottom + insets.bottom },
          ]}
        >
          {children}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
