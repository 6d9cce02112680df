export { PaymentSheet as default } from '@/components/payments/payment-sheet';
