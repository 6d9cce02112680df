import type { ReactNode } from 'react';
import { cancelAway, setAway } from '@/actions/away';
import { useServicesAtOpening } from '@/hooks/use-services';
import { useToday } from '@/hooks/use-today';
import { sameSpan, type Span } from '@/libs/days';
import { toggled } from '@/libs/lists';
import type { AwayForm } from '@/rules/forms/span-forms';
import type { Service } from '@/rules/records';
import { useAskingAction } from '../feedback/use-asking-action';
import { SpanFields } from '../form/day-field';
import { Field } from '../form/field';
import { FormSheet } from '../form/form-sheet';
import { MissingSheet, SheetLoader } from '../form/sheet-loader';
import { useForm } from '../form/use-form';
import { useLinkParam } from '../shell/links';
import { Button } from '../ui/button';
import { AnyOf } from '../ui/choices';
import { Words } from '../ui/words';

const TITLE = 'Away';
const GONE = 'These away days no longer exist.';

/** A new range for any of `services`, or the `stored` range of the one service given. */
function AwayEditor({
  services,
  stored,
}: {
  services: Service[];
  stored: { service: Service; span: Span } | null;
}): ReactNode {
  const today = useToday();
  const actAsking = useAskingAction();
  const form = useForm<AwayForm>(() => ({
    ...(stored?.span ?? { from: today, to: today }),
    serviceIds: services.map((service) => service.id),
  }));
  const { values } = form;

  const save = (): void =>
    form.submit(() =>
      actAsking((context, answer) => setAway(context, values, stored?.span ?? null, answer), {
        title: 'Change days that are already logged?',
        accept: 'Save',
        severalServices: values.serviceIds.length > 1,
      }),
    );
  const cancel = (service: Service, span: Span): void =>
    form.submit(() =>
      actAsking((context, answer) => cancelAway(context, service.id, span, answer), {
        title: 'Remove these away days?',
        accept: 'Remove',
      }),
    );

  return (
    <FormSheet title={TITLE} form={form} onSave={save}>
      {stored && <Words kind="section">{stored.service.name}</Words>}
      <Words kind="hint" color="muted">
        These days are logged as skipped. Days that you changed by hand stay as they are, and a monthly rate
        is still charged.
      </Words>
      <SpanFields
        from={{
          label: 'First day away',
          ...form.field('from'),
          onChange: (from) => form.set(values.to === values.from ? { from, to: from } : { from }),
        }}
        to={{ label: 'Last day away', ...form.field('to') }}
      />
      {stored ? (
        <Button
          title="Remove away days"
          icon="trash-2"
          look="danger"
          onPress={() => cancel(stored.service, stored.span)}
        />
      ) : (
        <Field label="Services" problem={form.problems.serviceIds}>
          <AnyOf
            shape="box"
            options={services.map(({ id, name }) => ({ value: id, title: name }))}
            values={values.serviceIds}
            onToggle={(id, chosen) => form.set({ serviceIds: toggled(values.serviceIds, id, chosen) })}
          />
        </Field>
      )}
    </FormSheet>
  );
}

export function AwaySheet(): ReactNode {
  const serviceId = useLinkParam('serviceId');
  const span = { from: useLinkParam('from'), to: useLinkParam('to') };
  return (
    <SheetLoader title={TITLE} query={useServicesAtOpening()} missing={GONE}>
      {(services) => {
        if (!serviceId)
          return <AwayEditor services={services.filter((service) => !service.archived)} stored={null} />;
        const service = services.find(
          ({ id, away }) => id === serviceId && away.some((other) => sameSpan(other, span)),
        );
        return service ? (
          <AwayEditor services={[service]} stored={{ service, span }} />
        ) : (
          <MissingSheet title={TITLE} text={GONE} />
        );
      }}
    </SheetLoader>
  );
}
