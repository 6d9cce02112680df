export { ServiceEditSheet as default } from '@/components/service-edit/service-edit-sheet';
