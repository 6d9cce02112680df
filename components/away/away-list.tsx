import type { ReactNode } from 'react';
import { useFormats } from '@/hooks/use-preferences';
import { daysBetween } from '@/libs/days';
import { counted } from '@/libs/text';
import type { Service } from '@/rules/records';
import { openAway } from '../shell/links';
import { Card, Section } from '../ui/card';
import { Icon } from '../ui/icon';
import { Row } from '../ui/row';

/** A service's away ranges, latest first. Each opens to be shortened or cancelled. */
export function AwayList({ service }: { service: Service }): ReactNode {
  const formats = useFormats();
  return (
    <Section title="Away">
      <Card>
        {[...service.away].reverse().map((span) => (
          <Row
            key={span.from + span.to}
            icon="briefcase"
            title={formats.span(span)}
            detail={counted(daysBetween(span.from, span.to) + 1, 'day')}
            label={`Away ${formats.span(span)}`}
            onPress={() => openAway({ serviceId: service.id, ...span })}
            end={<Icon name="chevron-right" color="muted" />}
          />
        ))}
      </Card>
    </Section>
  );
}
