export { PaymentHistoryScreen as default } from '@/components/payments/payment-history-screen';
