import type { ReactNode } from 'react';
import { View } from 'react-native';
import { saveService } from '@/actions/services';
import { useFormats } from '@/hooks/use-preferences';
import { useServiceAtOpening, type StoredService } from '@/hooks/use-services';
import { useReading } from '@/hooks/use-today';
import { isDay } from '@/libs/days';
import { newId } from '@/libs/ids';
import { blankServiceForm, serviceFormOf } from '@/rules/forms/service-form';
import type { Category } from '@/rules/records';
import { useAskingAction } from '../feedback/use-asking-action';
import { Field, TextField } from '../form/field';
import { FormSheet } from '../form/form-sheet';
import { SheetLoader } from '../form/sheet-loader';
import { useForm } from '../form/use-form';
import { useDeleteService } from '../services/use-delete-service';
import {
  replaceWithArchive,
  replaceWithService,
  returnToServices,
  SERVICE_GONE,
  useLinkParam,
} from '../shell/links';
import { Button } from '../ui/button';
import { Divider } from '../ui/card';
import { OneOf, type Option } from '../ui/choices';
import { layout } from '../ui/layout';
import { SwitchRow } from '../ui/switch-row';
import { DateFields } from './date-fields';
import { NextDates } from './next-dates';
import { PriceFields } from './price-fields';
import { ScheduleFields } from './schedule-fields';
import { SubtaskFields } from './subtask-fields';

const EDIT_TITLE = 'Edit service';
const CATEGORY_OPTIONS: Option<Category>[] = [
  { value: 'delivery', title: 'Delivery' },
  { value: 'help', title: 'Domestic help' },
];

function ServiceEditor({ stored }: { stored: StoredService | null }): ReactNode {
  const reading = useReading();
  const formats = useFormats();
  const actAsking = useAskingAction();
  const deleteAsking = useDeleteService();
  const form = useForm(() =>
    stored ? serviceFormOf(stored.service, stored.subtasks, reading) : blankServiceForm(newId(), reading),
  );
  const { values } = form;
  const service = stored?.service ?? null;

  function save(): void {
    const newStart = values.startDate !== service?.startDate && isDay(values.startDate);
    const wording = {
      title: newStart ? `Start on ${formats.day(values.startDate)}?` : 'Change the cost?',
      accept: 'Save',
    };
    form.submit(
      () => actAsking((context, answer) => saveService(context, values, answer), wording),
      service ? undefined : () => replaceWithService(values.id),
    );
  }

  return (
    <FormSheet title={service ? EDIT_TITLE : 'New service'} form={form} onSave={save}>
      <TextField
        label="Name"
        placeholder="Milk, Maid, Newspaper"
        autoCapitalize="words"
        {...form.field('name')}
      />
      <Field label="Category">
        <OneOf label="Category" options={CATEGORY_OPTIONS} {...form.field('category')} />
      </Field>
      <PriceFields form={form} stored={service} />
      <ScheduleFields form={form} stored={service} />
      <DateFields form={form} stored={service} />
      <NextDates values={values} stored={stored} />
      <SwitchRow label="Auto-log" hint="Scheduled days log themselves as done" {...form.field('autoLog')} />
      <SubtaskFields form={form} />
      {service && (
        <>
          <Divider />
          <View style={layout.stack}>
            <Button
              title="Archive service"
              icon="archive"
              look="card"
              onPress={() => replaceWithArchive(service.id)}
            />
            <Button
              title="Delete service"
              icon="trash-2"
              look="danger"
              onPress={() => form.submit(() => deleteAsking(service), returnToServices)}
            />
          </View>
        </>
      )}
    </FormSheet>
  );
}

function StoredServiceEditor({ id }: { id: string }): ReactNode {
  return (
    <SheetLoader title={EDIT_TITLE} query={useServiceAtOpening(id)} missing={SERVICE_GONE}>
      {(stored) => <ServiceEditor stored={stored} />}
    </SheetLoader>
  );
}

export function ServiceEditSheet(): ReactNode {
  const id = useLinkParam('id');
  return id ? <StoredServiceEditor id={id} /> : <ServiceEditor stored={null} />;
}
