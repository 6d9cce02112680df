export { ServiceDetailScreen as default } from '@/components/service-detail/service-detail-screen';
