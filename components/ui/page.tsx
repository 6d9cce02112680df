import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, TARGET } from '@/constants/sizes';
import { problemText } from '@/hooks/problems';
import { useAutoLogState } from '@/hooks/use-auto-log';
import { usePalette } from '@/hooks/use-palette';
import { Button } from './button';
import { goBack } from './go-back';
import { layout } from './layout';
import { RetryNotice } from './loaded';
import { Scroller } from './scroller';
import { Words } from './words';

type Props = {
  title: string;
  subtitle?: string;
  /** Pushed on the stack, with a way back, rather than a tab. */
  pushed?: boolean;
  action?: ReactNode;
  /** Floats over the bottom right; the content leaves room to scroll clear of it. */
  floating?: ReactNode;
  /** For content that scrolls itself. */
  fixed?: boolean;
  children: ReactNode;
};

/** While auto-log is behind, every amount may be too low, so each page says so. */
function AutoLogFailure(): ReactNode {
  const { error, retry } = useAutoLogState();
  return error !== null && <RetryNotice text={problemText(error, 'write')} onRetry={retry} />;
}

export function Page({ title, subtitle, pushed, action, floating, fixed, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const palette = usePalette();
  const content = (
    <>
      <View style={styles.heading}>
        <View style={[layout.row, styles.titleLine]}>
          <Words kind="title" role="heading" maxFontSizeMultiplier={1.4} style={layout.fill}>
            {title}
          </Words>
          {!pushed && action}
        </View>
        {!!subtitle && (
          <Words kind="hint" color="muted">
            {subtitle}
          </Words>
        )}
      </View>
      <AutoLogFailure />
      {children}
    </>
  );
  return (
    <View style={[layout.fill, { backgroundColor: palette.page, paddingTop: insets.top }]}>
      {pushed && (
        <View style={[layout.column, styles.bar]}>
          <Button title="Back" icon="chevron-left" look="plain" onPress={goBack} />
          {action}
        </View>
      )}
      {fixed ? (
        <View style={[layout.fill, layout.column, layout.stack]}>{content}</View>
      ) : (
        <Scroller gap={GAP} top={pushed ? 0 : 12} bottom={floating ? 92 : 24}>
          {content}
        </Scroller>
      )}
      {floating}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: 4 },
  titleLine: { minHeight: TARGET },
  bar: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: 0, paddingTop: 4 },
});
