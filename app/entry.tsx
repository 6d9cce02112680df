export { EntrySheet as default } from '@/components/entries/entry-sheet';
