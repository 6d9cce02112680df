export { TabShell as default } from '@/components/shell/tab-shell';
