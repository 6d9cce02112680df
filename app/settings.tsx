export { SettingsSheet as default } from '@/components/settings/settings-sheet';
