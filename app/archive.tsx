export { ArchiveSheet as default } from '@/components/service-edit/archive-sheet';
