import type { ReactNode, Ref } from 'react';
import { Platform, StyleSheet, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '@/constants/sizes';
import { usePalette } from '@/hooks/use-palette';
import { Divider } from './card';
import { goBack } from './go-back';
import { layout } from './layout';
import { Scroller } from './scroller';
import { Tappable } from './tappable';
import { Words } from './words';

type Props = {
  title: string;
  closeTitle?: string;
  confirm?: { title: string; onPress: () => void };
  /** Stays in view under the bar, however far the content is scrolled. */
  banner?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  contentRef?: Ref<View>;
  children: ReactNode;
};

export function Sheet({
  title,
  closeTitle = 'Close',
  confirm,
  banner,
  scrollRef,
  contentRef,
  children,
}: Props): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <View style={[layout.fill, { backgroundColor: palette.page }]}>
      {/* An iOS sheet starts below the status bar. */}
      <View style={{ backgroundColor: palette.card, paddingTop: Platform.OS === 'ios' ? 0 : insets.top }}>
        <View style={[layout.column, styles.bar]}>
          <Tappable onPress={goBack} style={styles.side}>
            <Words kind="bar" color="accent" maxFontSizeMultiplier={1.3} style={styles.close}>
              {closeTitle}
            </Words>
          </Tappable>
          <Words
            kind="bar"
            role="heading"
            maxFontSizeMultiplier={1.3}
            style={[layout.fill, layout.centreText]}
          >
            {title}
          </Words>
          {confirm ? (
            <Tappable onPress={confirm.onPress} style={[styles.side, styles.confirm]}>
              <Words kind="bar" color="accent" maxFontSizeMultiplier={1.3}>
                {confirm.title}
              </Words>
            </Tappable>
          ) : (
            <View style={styles.side} />
          )}
        </View>
        <Divider />
      </View>
      {banner && <View style={[layout.column, styles.banner]}>{banner}</View>}
      <Scroller ref={scrollRef} contentRef={contentRef} gap={GUTTER} top={GUTTER} bottom={32}>
        {children}
      </Scroller>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 6 },
  side: { minWidth: 64, justifyContent: 'center' },
  close: { fontWeight: '400' },
  confirm: { alignItems: 'flex-end' },
  banner: { paddingVertical: 8 },
});
