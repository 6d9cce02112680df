import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconDisc, type IconName } from './icon';
import { layout } from './layout';
import { Tappable } from './tappable';
import { Words } from './words';

type Props = {
  icon: IconName;
  title: string;
  detail?: string;
  /** What a screen reader says for the whole row. */
  label: string;
  onPress: () => void;
  status?: ReactNode;
  end?: ReactNode;
};

/** The tappable head of a card: icon, title, detail and status, with an amount at the end. */
export function Row({ icon, title, detail, label, onPress, status, end }: Props): ReactNode {
  return (
    <Tappable aria-label={label} onPress={onPress} style={layout.row}>
      <IconDisc name={icon} />
      <View style={styles.columns}>
        <View style={[layout.tight, styles.body]}>
          <Words kind="name">{title}</Words>
          {!!detail && (
            <Words kind="detail" color="muted">
              {detail}
            </Words>
          )}
          {status}
        </View>
        {end && <View style={styles.end}>{end}</View>}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  // An amount too wide to share the line moves below it, whole.
  columns: {
    ...layout.fill,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    rowGap: 4,
  },
  body: { flexGrow: 1, flexBasis: 96, minWidth: 0 },
  end: { marginStart: 'auto', alignItems: 'flex-end', gap: 2 },
});
