import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { layout } from './layout';
import { Words } from './words';

type Props = {
  icon: IconName;
  heading: string;
  hint: string;
  action?: { title: string; onPress: () => void };
};

export function EmptyState({ icon, heading, hint, action }: Props): ReactNode {
  return (
    <View style={[layout.centre, styles.empty]}>
      <Icon name={icon} size={40} color="muted" />
      <Words kind="heading" role="heading" style={layout.centreText}>
        {heading}
      </Words>
      <Words kind="hint" color="muted" style={layout.centreText}>
        {hint}
      </Words>
      {action && <Button {...action} look="solid" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, gap: 8, paddingHorizontal: 24, paddingVertical: 40 },
  action: { marginTop: 12, paddingHorizontal: 24 },
});
