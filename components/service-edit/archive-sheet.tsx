import type { ReactNode } from 'react';
import { archiveService } from '@/actions/services';
import { useFormats } from '@/hooks/use-preferences';
import { useArchivePreview, useServiceAtOpening } from '@/hooks/use-services';
import { useToday } from '@/hooks/use-today';
import { firstOf, monthOf, shiftDay } from '@/libs/days';
import type { Question } from '@/rules/changes/question';
import { isFixed } from '@/rules/price';
import type { Service } from '@/rules/records';
import { Refusal } from '@/rules/refusal';
import { useAskingAction } from '../feedback/use-asking-action';
import { impactText, owedAfter } from '../feedback/question-text';
import { DayField } from '../form/day-field';
import { FormSheet } from '../form/form-sheet';
import { MissingSheet, SheetLoader } from '../form/sheet-loader';
import { useForm } from '../form/use-form';
import { SERVICE_GONE, useLinkParam } from '../shell/links';
import { OneOf } from '../ui/choices';
import { Loaded } from '../ui/loaded';
import { Notice } from '../ui/notice';
import { TotalsCard } from '../ui/totals-card';
import { Words } from '../ui/words';

const TITLE = 'Archive service';

function FinalAmount({ question }: { question: Question }): ReactNode {
  const formats = useFormats();
  const { impact } = question;
  return (
    <>
      <TotalsCard
        main={{ name: 'Final balance', value: formats.balance(owedAfter(question, impact) ?? 0) }}
      />
      {(impact.altersCost || impact.flagged > 0) && (
        <Notice tone="warning" text={impactText(impact, formats)} />
      )}
    </>
  );
}

/** The sheet is the question: Archive accepts the amounts on show, and asks only if they no longer hold. */
function ArchiveEditor({ service }: { service: Service }): ReactNode {
  const today = useToday();
  const actAsking = useAskingAction();
  const form = useForm(() => ({ lastDay: today }));
  const lastDay = form.field('lastDay');
  const preview = useArchivePreview(service.id, lastDay.value);
  const refusal = preview.error instanceof Refusal ? preview.error.message : undefined;
  const offers = [
    { value: today, title: 'Today' },
    { value: shiftDay(firstOf(monthOf(today)), -1), title: 'End of last month' },
  ];

  const archive = (): void =>
    form.submit(() =>
      actAsking(
        (context, answer) => archiveService(context, service.id, lastDay.value, answer),
        { title: `Archive ${service.name}?`, accept: 'Archive' },
        preview.data ? { question: preview.data, fillGap: false } : undefined,
      ),
    );

  return (
    <FormSheet title={TITLE} form={form} onSave={archive} saveTitle="Archive">
      <Words kind="section">{service.name}</Words>
      <Words kind="hint" color="muted">
        Nothing is logged or charged after its last day. Its history and anything owed stay, and you can
        restore it later.
      </Words>
      <DayField label="Last day" {...lastDay} problem={lastDay.problem ?? refusal} />
      {isFixed(service) && <OneOf label="Usual last days" options={offers} {...lastDay} />}
      {!refusal && <Loaded query={preview}>{(question) => <FinalAmount question={question} />}</Loaded>}
    </FormSheet>
  );
}

export function ArchiveSheet(): ReactNode {
  return (
    <SheetLoader title={TITLE} query={useServiceAtOpening(useLinkParam('id'))} missing={SERVICE_GONE}>
      {({ service }) =>
        service.archived ? (
          <MissingSheet title={TITLE} text="This service is archived already." />
        ) : (
          <ArchiveEditor service={service} />
        )
      }
    </SheetLoader>
  );
}
