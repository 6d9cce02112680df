import type { ReactNode } from 'react';
import { usePreferences } from '@/hooks/use-preferences';
import type { Money } from '@/libs/money';
import type { Service } from '@/rules/records';
import { openService } from '../shell/links';
import { Card } from '../ui/card';
import { Row } from '../ui/row';
import { Words } from '../ui/words';
import { CATEGORY_ICON, scheduleText } from './service-text';

export function ServiceCard({ service, owed }: { service: Service; owed: Money }): ReactNode {
  const preferences = usePreferences();
  const { formats } = preferences;
  const schedule = scheduleText(service, preferences);
  return (
    <Card>
      <Row
        icon={CATEGORY_ICON[service.category]}
        title={service.name}
        detail={schedule}
        label={`${service.name}, ${schedule}, ${formats.balance(owed)}`}
        onPress={() => openService(service.id)}
        end={
          owed === 0 ? (
            <Words kind="control" color="success">
              Settled
            </Words>
          ) : (
            <>
              <Words kind="amount">{formats.money(Math.abs(owed))}</Words>
              <Words kind="status" color={owed > 0 ? 'warning' : 'success'}>
                {owed > 0 ? 'due' : 'advance'}
              </Words>
            </>
          )
        }
      />
    </Card>
  );
}
