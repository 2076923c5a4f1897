export { Workflows as default } from '@/components/workflows/Workflows';
