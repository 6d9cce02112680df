import { readSettingsForm } from '@/rules/forms/settings-form';
import type { Settings } from '@/rules/records';
import type { ActionContext } from './context';

export const saveSettings = async ({ repository }: ActionContext, form: Settings): Promise<void> =>
  repository.setSettings(readSettingsForm(form));
