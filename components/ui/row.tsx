import type { ReactNode } from 'react';
import { View } from 'react-native';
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
      <View style={[layout.fill, layout.ledger]}>
        <View style={[layout.tight, layout.ledgerText]}>
          <Words kind="name">{title}</Words>
          {!!detail && (
            <Words kind="detail" color="muted">
              {detail}
            </Words>
          )}
          {status}
        </View>
        {end && <View style={layout.ledgerAmount}>{end}</View>}
      </View>
    </Tappable>
  );
}
