import type { ReactNode } from 'react';
import { View } from 'react-native';
import { restoreService } from '@/actions/services';
import { useFormats } from '@/hooks/use-preferences';
import { shiftDay } from '@/libs/days';
import { breakSinceArchiving } from '@/rules/changes/archive';
import type { Service } from '@/rules/records';
import { useAskingAction } from '../feedback/use-asking-action';
import { showFailure } from '../feedback/toasts';
import { useDeleteService } from '../services/use-delete-service';
import { returnToServices } from '../shell/links';
import { Button } from '../ui/button';
import { layout } from '../ui/layout';
import { Notice } from '../ui/notice';

export function ArchivedNotice({ service }: { service: Service }): ReactNode {
  const formats = useFormats();
  const actAsking = useAskingAction();
  const deleteAsking = useDeleteService();
  const stopped = breakSinceArchiving(service);
  const lastDay = stopped ? ` Its last day was ${formats.day(shiftDay(stopped.from, -1))}.` : '';

  function restore(): void {
    const wording = { title: `Restore ${service.name}?`, accept: 'Restore' };
    actAsking((context, answer) => restoreService(context, service.id, answer), wording).catch(showFailure);
  }
  function remove(): void {
    deleteAsking(service).then((deleted) => deleted && returnToServices(), showFailure);
  }

  return (
    <Notice tone="info" text={`Archived.${lastDay} Restore it to edit it, or to log days again.`}>
      <View style={layout.wrap}>
        <Button title="Restore" icon="rotate-ccw" onPress={restore} />
        <Button title="Delete service" icon="trash-2" look="danger" onPress={remove} />
      </View>
    </Notice>
  );
}
